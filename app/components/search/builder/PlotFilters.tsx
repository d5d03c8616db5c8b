import {ZONE_TYPES, type ZoneType} from '@lopin/domain/planning';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import Chip from '../../../ui/Chip';
import Field from '../../../ui/Field';
import Segments from '../../../ui/Segments';
import ChipRow from './ChipRow';
import FormSection from './FormSection';
import NumberField from './NumberField';
import ProLock from './ProLock';
import type {SearchForm} from './useSearchForm';

type Props = {form: SearchForm};

const PlotFilters = ({form}: Props) => {
  const {t} = useTranslation(['search', 'map']);
  const zoneTypes = form.draft.zoneTypes ?? [];

  // A zone left over from a pass can still be taken off.
  const handleZone = (tapped: ZoneType) =>
    form.withPro(zoneTypes.includes(tapped) ? null : 'zoneType', () =>
      form.change({
        zoneTypes: ZONE_TYPES.filter(
          type => zoneTypes.includes(type) !== (type === tapped),
        ),
      }),
    );

  return (
    <FormSection title={t('plot.title')} onLayout={form.handleFiltersLayout}>
      <View style={styles.pair}>
        {(['areaMin', 'areaMax'] as const).map(name => (
          <NumberField
            key={name}
            form={form}
            name={name}
            label={t(`plot.${name}`)}
            sharesRow
          />
        ))}
      </View>
      <NumberField
        form={form}
        name="unbuiltAreaMin"
        label={t('plot.unbuiltAreaMin')}
        hint={t('plot.unbuiltHint')}
      />
      {(['hasBuilding', 'hasPool'] as const).map(name => (
        <Field key={name} label={t(`plot.${name}`)}>
          <Segments
            label={t(`plot.${name}`)}
            options={[
              {value: undefined, label: t('any')},
              {value: true, label: t('with')},
              {value: false, label: t('without')},
            ]}
            value={form.draft[name]}
            onChange={value => form.change({[name]: value})}
          />
        </Field>
      ))}
      <Field
        label={t('plot.zoneTypes')}
        aside={!form.isPro && <ProLock />}
        hint={t('plot.zoneHint')}>
        <ChipRow role="group" aria-label={t('plot.zoneTypes')}>
          {ZONE_TYPES.map(type => (
            <Chip
              key={type}
              role="checkbox"
              label={t(`map:legend.${type}`)}
              isSelected={zoneTypes.includes(type)}
              onPress={() => handleZone(type)}
            />
          ))}
        </ChipRow>
      </Field>
    </FormSection>
  );
};

const styles = StyleSheet.create({pair: {flexDirection: 'row', gap: space.md}});

export default PlotFilters;
