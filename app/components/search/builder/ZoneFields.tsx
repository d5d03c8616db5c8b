import {TRAVEL_MODES} from '@lopin/domain/search';
import {readTypedNumber} from '@lopin/domain/typedNumber';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../../navigation/routes';
import {colors, radius, space} from '../../../styles/tokens';
import Field from '../../../ui/Field';
import ListRow from '../../../ui/ListRow';
import Segments from '../../../ui/Segments';
import {TRAVEL_ICONS} from '../icons';
import NumberField from './NumberField';
import {TYPED_FIELDS} from './readDraft';
import type {SearchForm} from './useSearchForm';

type Props = {form: SearchForm};

const PRESETS = {
  minutes: [5, 10, 15, 30, 45, 60],
  distanceKm: [1, 2, 5, 10, 25, 50],
};

const ZoneFields = ({form}: Props) => {
  const {t} = useTranslation('search');
  const navigation = useAppNavigation();
  const {areaMode, origin, travelMode, typed} = form.draft;
  const reach = areaMode === 'isochrone' ? 'minutes' : 'distanceKm';
  const {unit} = TYPED_FIELDS[reach];
  const originFault = form.faultOf('origin');

  return (
    <>
      <Field label={t('origin.title')} error={originFault}>
        <View style={[styles.origin, !!originFault && styles.invalid]}>
          <ListRow
            icon="map-marker-outline"
            label={
              origin?.kind === 'place'
                ? origin.label
                : t(`origin.${origin?.kind ?? 'choose'}`)
            }
            onPress={() => navigation.navigate('OriginPicker')}
            isLast
          />
        </View>
      </Field>
      <Field label={t('where.travelMode')}>
        <Segments
          label={t('where.travelMode')}
          options={TRAVEL_MODES.map(value => ({
            value,
            label: t(`travel.${value}`),
            icon: TRAVEL_ICONS[value],
          }))}
          value={travelMode}
          onChange={value => form.change({travelMode: value})}
        />
      </Field>
      <View style={styles.reach}>
        <NumberField form={form} name={reach} label={t(`where.${reach}`)} />
        <Segments<number | undefined>
          label={t('where.presets', {unit})}
          options={PRESETS[reach].map(value => ({value, label: String(value)}))}
          value={readTypedNumber(typed[reach], unit).value}
          onChange={value => form.type(reach, String(value))}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  origin: {
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  invalid: {borderColor: colors.danger},
  reach: {gap: space.sm},
});

export default ZoneFields;
