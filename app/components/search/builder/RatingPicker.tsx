import type {Rating} from '@lopin/domain/energy';
import {isNarrowed, ratingsBetween} from '@lopin/domain/search';
import {useTranslation} from 'react-i18next';
import Field from '../../../ui/Field';
import RatingLadder from '../../../ui/RatingLadder';
import Text from '../../../ui/Text';
import {useSearchSummary} from '../useSearchSummary';
import {rangeAfterTap} from './ratingRange';
import type {SearchForm} from './useSearchForm';

type Props = {form: SearchForm; scale: 'energy' | 'ghg'};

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
      label={t(`common:scales.${scale}`)}
      aside={
        <Text variant="small" color="muted">
          {isNarrowed(min, max) ? summary.ratings(min, max) : t('any')}
        </Text>
      }>
      <RatingLadder scale={scale} selected={range} onTap={handleTap} />
    </Field>
  );
};

export default RatingPicker;
