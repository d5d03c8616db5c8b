import {CREDITS} from '@lopin/domain/credits';
import type {Layer} from '@lopin/domain/layers';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../styles/tokens';
import LinkText from '../../ui/LinkText';
import SwitchRow from '../../ui/SwitchRow';
import Legend from './Legend';

const ICONS = {
  registry: 'vector-polygon',
  energy: 'home-lightning-bolt-outline',
  risks: 'home-flood',
  planning: 'city-variant-outline',
} as const;

type Props = {layer: Layer; isOn: boolean; onToggle: () => void};

const LayerRow = ({layer, isOn, onToggle}: Props) => {
  const {t} = useTranslation('map');
  const {name, url} = CREDITS[layer];
  return (
    <View style={styles.layer}>
      <SwitchRow
        icon={ICONS[layer]}
        label={t(`layers.${layer}`)}
        detail={t(`about.${layer}`)}
        isOn={isOn}
        onChange={onToggle}
        isLast
      />
      {isOn && (
        <View style={styles.key}>
          <Legend layer={layer} />
          <LinkText label={t('layers.source', {name})} url={url} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  // In line with the row's label.
  key: {marginLeft: 34},
});

export default LayerRow;
