import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProFeature} from '../../navigation/routes';
import {colors, radius, space} from '../../styles/tokens';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import {FEATURE_ICONS, PRO_LIMITS} from './ProFeatures';

type Props = {feature?: ProFeature};

/** Leads with what the user reached for. */
const Pitch = ({feature}: Props) => {
  const {t} = useTranslation('paywall');
  const key = feature ? (`features.${feature}` as const) : 'everything';
  return (
    <View style={styles.pitch}>
      <View style={styles.heading}>
        <View style={styles.tile}>
          <Icon
            name={feature ? FEATURE_ICONS[feature] : 'star-four-points'}
            size={26}
            color="surface"
          />
        </View>
        <Text variant="title" role="heading" style={styles.title}>
          {t(`${key}.title`, PRO_LIMITS)}
        </Text>
      </View>
      <Text color="muted">{t(`${key}.pitch`, PRO_LIMITS)}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pitch: {gap: space.md, marginVertical: space.xs},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  tile: {
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.accent,
  },
  title: {flex: 1},
});

export default Pitch;
