import {ENERGY_COLORS} from '@lopin/domain/palette';
import type {SectionName, Sections} from '@lopin/domain/sheet';
import {wordGlance, type Glance} from '@lopin/domain/wording/glance';
import {present} from '@lopin/domain/wording/parts';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLanguage} from '../../i18n/useLanguage';
import {fonts, radius, space, tones} from '../../styles/tokens';
import Tap from '../../ui/Tap';
import Text from '../../ui/Text';

/** In points at the default text size: three chips, then two, fit a 320-point screen. */
const MIN_WIDTHS = {
  sales: 100,
  energy: 84,
  planning: 92,
  risks: 170,
  noise: 96,
};
// A price in millions must not break across lines.
const LONG_PRICE = {characters: 10, width: 130};

const minWidthOf = ({section, value, isUnknown}: Glance) =>
  section === 'sales' && !isUnknown && value.length >= LONG_PRICE.characters
    ? LONG_PRICE.width
    : MIN_WIDTHS[section];

const renderValue = ({
  value,
  ratings,
  isUnknown,
  concern = 'neutral',
}: Glance) => {
  if (!ratings) {
    return isUnknown ? (
      <Text variant="caption" style={styles.unknown}>
        {value}
      </Text>
    ) : (
      <Text variant="label" color={tones[concern].color} style={styles.value}>
        {value}
      </Text>
    );
  }
  return (
    <View style={styles.ratings}>
      {ratings.map((rating, index) => {
        const {fill, text} = ENERGY_COLORS[rating];
        return (
          <Fragment key={rating}>
            {index > 0 && <Text variant="caption">–</Text>}
            <Text
              variant="label"
              style={[styles.rating, {backgroundColor: fill, color: text}]}>
              {rating}
            </Text>
          </Fragment>
        );
      })}
    </View>
  );
};

type Props = {sections: Sections; onJump: (name: SectionName) => void};

/** Five chips that keep their place while their sections load. */
const GlanceChips = ({sections, onJump}: Props) => {
  const {t} = useTranslation('sheet');
  const {fontScale} = useWindowDimensions();
  const glances = wordGlance(sections, useLanguage());
  return (
    <View role="navigation" aria-label={t('glance')} style={styles.chips}>
      {glances.map(glance => {
        const {section, label, value, detail, concern = 'neutral'} = glance;
        const {ground} = tones[concern];
        return (
          <Tap
            key={section}
            aria-label={present(label, value, detail).join(', ')}
            onPress={() => onJump(section)}
            style={[
              styles.chip,
              {
                backgroundColor: ground,
                flexBasis: minWidthOf(glance) * fontScale,
              },
            ]}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            {renderValue(glance)}
            {!!detail && (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {detail}
              </Text>
            )}
          </Tap>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {
    flexGrow: 1,
    minHeight: 68,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  unknown: {marginTop: 2},
  value: {fontFamily: fonts.semibold},
  ratings: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  rating: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: radius.badge,
    fontFamily: fonts.bold,
  },
});

export default GlanceChips;
