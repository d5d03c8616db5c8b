import {AREA_MODES} from '@lopin/domain/search';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, TIGHT_TEXT_SCALE} from '../../../styles/tokens';
import Icon from '../../../ui/Icon';
import Tap from '../../../ui/Tap';
import Text from '../../../ui/Text';
import {AREA_ICONS} from '../icons';
import ProLock from './ProLock';
import type {SearchForm} from './useSearchForm';

type Props = {form: SearchForm};

const AreaModes = ({form}: Props) => {
  const {t} = useTranslation('search');
  return (
    <View role="radiogroup" aria-label={t('where.title')} style={styles.row}>
      {AREA_MODES.map(areaMode => {
        const isSelected = areaMode === form.draft.areaMode;
        const isLocked = areaMode !== 'municipalities' && !form.isPro;
        const color = isSelected ? 'accentText' : 'text';
        return (
          <Tap
            key={areaMode}
            role="radio"
            aria-checked={isSelected}
            onPress={() =>
              form.withPro(isLocked ? 'zones' : null, () =>
                form.change({areaMode}),
              )
            }
            style={[styles.tile, isSelected && styles.selected]}>
            <Icon name={AREA_ICONS[areaMode]} size={24} color={color} />
            <Text
              variant="badge"
              color={color}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              style={styles.label}>
              {t(`where.${areaMode}`)}
            </Text>
            {isLocked && <ProLock style={styles.lock} />}
          </Tap>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSoft},
  label: {textAlign: 'center'},
  lock: {position: 'absolute', top: -space.md},
});

export default AreaModes;
