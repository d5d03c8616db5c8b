import {useTranslation} from 'react-i18next';
import Chip from '../../../ui/Chip';
import Field from '../../../ui/Field';
import Segments from '../../../ui/Segments';
import ChipRow from './ChipRow';
import FormSection from './FormSection';
import RatingPicker from './RatingPicker';
import type {SearchForm} from './useSearchForm';

type Props = {form: SearchForm};

const AGES_IN_MONTHS = [undefined, 1, 3, 6, 12, 24];

const CertificateFilters = ({form}: Props) => {
  const {t} = useTranslation(['search', 'common']);
  return (
    <FormSection title={t('common:certificate')} about={t('certificate.about')}>
      <RatingPicker form={form} scale="energy" />
      <RatingPicker form={form} scale="ghg" />
      <Field label={t('certificate.dwellingType')}>
        <Segments
          label={t('certificate.dwellingType')}
          options={[
            {value: undefined, label: t('all')},
            {value: 'house', label: t('dwellings.house')},
            {value: 'flat', label: t('dwellings.flat')},
          ]}
          value={form.draft.dwellingType}
          onChange={dwellingType => form.change({dwellingType})}
        />
      </Field>
      <Field label={t('certificate.issued')}>
        <ChipRow role="radiogroup" aria-label={t('certificate.issued')}>
          {AGES_IN_MONTHS.map(count => (
            <Chip
              key={count ?? 0}
              role="radio"
              label={
                count
                  ? t('certificate.months', {count})
                  : t('certificate.anyDate')
              }
              isSelected={form.draft.issuedWithinMonths === count}
              onPress={() => form.change({issuedWithinMonths: count})}
            />
          ))}
        </ChipRow>
      </Field>
    </FormSection>
  );
};

export default CertificateFilters;
