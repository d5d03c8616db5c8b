import {RATINGS, type Rating} from '@lopin/domain/energy';
import {ENERGY_COLORS, GHG_COLORS} from '@lopin/domain/palette';
import {isNarrowed, ratingsBetween} from '@lopin/domain/search';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, TOUCH_TARGET} from '../../../styles/tokens';
import Tap from '../../../ui/Tap';
import Text from '../../../ui/Text';
import {useSearchSummary} from '../useSearchSummary';
import Field from './Field';
import {rangeAfterTap} from './ratingRange';
import type {SearchForm} from './useSearchForm';

const SWATCHES = {energy: ENERGY_COLORS, ghg: GHG_COLORS};

type Props = {form: SearchForm; scale: keyof typeof SWATCHES};

/** The ladder from A to G, on which a range is tapped out; it cannot be reversed. */
const RatingPicker = ({form, scale}: Props) => {
  const {t} = useTranslation(['search', 'common']);
  const summary = useSearchSummary();
  const [min, max] = [form.draft[`${scale}Min`], form.draft[`${scale}Max`]];
  const range = min ? ratingsBetween(min, max) : [];

  const handleTap = (rating: Rating) => {
    const next = rangeAfterTap(range, rating);
    form.change({[`${scale}Min`]: next[0], [`${scale}Max`]: next.at(-1)});
  };

  return (
    <Field
      label={t(`certificate.${scale}`)}
      aside={
        <Text variant="small" color="muted">
          {isNarrowed(min, max) ? summary.ratings(min, max) : t('any')}
        </Text>
      }>
      <View style={styles.ladder}>
        {RATINGS.map(rating => {
          const isSelected = range.includes(rating);
          const {fill, text} = SWATCHES[scale][rating];
          return (
            <Tap
              key={rating}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={t(`common:${scale}Class`, {rating})}
              onPress={() => handleTap(rating)}
              style={styles.target}>
              <View
                style={[styles.step, isSelected && {backgroundColor: fill}]}>
                <Text variant="strong" style={isSelected && {color: text}}>
                  {rating}
                </Text>
                <View style={[styles.stripe, {backgroundColor: fill}]} />
              </View>
            </Tap>
          );
        })}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  // On the narrowest phones it reaches into the margins, to keep its targets whole.
  ladder: {
    width: '100%',
    minWidth: RATINGS.length * TOUCH_TARGET,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  target: {flex: 1, paddingHorizontal: 2},
  step: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: colors.fill,
  },
  stripe: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 5},
});

export default RatingPicker;
