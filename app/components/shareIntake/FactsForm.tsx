import {PROPERTY_TYPES} from '@lopin/domain/listing';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import Field from '../../ui/Field';
import Intro from '../../ui/Intro';
import RatingLadder from '../../ui/RatingLadder';
import Segments from '../../ui/Segments';
import TextField from '../../ui/TextField';
import {
  UNITS,
  type FactsDraft,
  type Faults,
  type FieldName,
  type FigureName,
} from './factsDraft';
import TownField from './TownField';

const MODES = ['paste', 'type'] as const;

type Props = {
  draft: FactsDraft;
  faults: Faults;
  onChange: (changes: Partial<FactsDraft>) => void;
};

const FactsForm = ({draft, faults, onChange}: Props) => {
  const {t} = useTranslation(['listing', 'common']);
  const {mode, propertyType} = draft;

  const errorOf = (name: FieldName) => {
    const fault = faults[name];
    return fault && t(`faults.${fault}`);
  };
  const bind = (name: FieldName) => ({
    label: t(`form.${name}`),
    value: draft[name],
    error: errorOf(name),
    onChangeText: (text: string) => onChange({[name]: text}),
  });
  const figure = (name: FigureName) => (
    <TextField
      {...bind(name)}
      unit={UNITS[name]}
      inputMode="decimal"
      style={styles.half}
    />
  );

  const ladder = (scale: 'energy' | 'ghg') => {
    const name = `${scale}Class` as const;
    return (
      <Field label={t(`common:scales.${scale}`)}>
        <RatingLadder
          scale={scale}
          selected={[draft[name]]}
          onTap={rating =>
            onChange({[name]: rating === draft[name] ? undefined : rating})
          }
        />
      </Field>
    );
  };

  const certificate = (
    <>
      <Intro
        title={t('common:certificate')}
        message={t('form.certificateHint')}
      />
      <View style={styles.row}>
        <TextField
          {...bind('certificateDate')}
          placeholder={t('form.datePlaceholder')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          style={styles.half}
        />
        {figure('consumptionKwhM2Year')}
      </View>
      <View style={styles.row}>
        {figure('yearlyCostMinEur')}
        {figure('yearlyCostMaxEur')}
      </View>
      {ladder('energy')}
      {ladder('ghg')}
    </>
  );

  return (
    <>
      <TownField
        town={draft.town}
        error={errorOf('town')}
        onChange={onChange}
      />
      <Segments
        label={t('form.mode')}
        options={MODES.map(value => ({value, label: t(`form.${value}`)}))}
        value={mode}
        onChange={value => onChange({mode: value})}
      />
      {mode === 'paste' ? (
        <TextField
          {...bind('description')}
          hint={t('form.descriptionHint')}
          multiline
          autoCorrect={false}
        />
      ) : (
        <>
          <Segments
            label={t('form.propertyType')}
            options={PROPERTY_TYPES.map(value => ({
              value,
              label: t(`form.types.${value}`),
            }))}
            value={propertyType}
            onChange={value => onChange({propertyType: value})}
          />
          <View style={styles.row}>
            {propertyType !== 'land' && figure('livingAreaM2')}
            {propertyType !== 'flat' && figure('landAreaM2')}
          </View>
          {propertyType !== 'land' && certificate}
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  half: {flex: 1},
});

export default FactsForm;
