import {MAX_QUERY_LENGTH} from '@lopin/domain/limits';
import type {Suggestion} from '@lopin/domain/places';
import {MAX_MUNICIPALITIES} from '@lopin/domain/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PlaceSuggestions from '../../../common/PlaceSuggestions';
import {usePlaceSuggestions} from '../../../common/usePlaceSuggestions';
import {space} from '../../../styles/tokens';
import Chip from '../../../ui/Chip';
import TextField from '../../../ui/TextField';
import ChipRow from './ChipRow';
import type {SearchForm} from './useSearchForm';

type Props = {form: SearchForm};

const MunicipalityPicker = ({form}: Props) => {
  const {t} = useTranslation(['search', 'common']);
  const [text, setText] = useState('');
  const chosen = form.draft.municipalities;
  const {free, pro} = MAX_MUNICIPALITIES;
  const isFull = chosen.length >= pro;
  const suggestions = usePlaceSuggestions(isFull ? '' : text, {
    kind: 'municipality',
  });
  const without = (code: string) => chosen.filter(one => one.code !== code);

  const handlePick = ({communeCode: code, label: name}: Suggestion) => {
    const others = without(code);
    form.withPro(others.length >= free ? 'municipalities' : null, () => {
      form.change({municipalities: [...others, {code, name}]});
      setText('');
    });
  };

  const handleSubmit = () => {
    const [only, namesake] = suggestions.places;
    if (only && !namesake && !suggestions.isSearching) {
      handlePick(only);
    }
  };

  return (
    <View style={styles.picker}>
      <TextField
        label={t('where.add')}
        placeholder={t('common:places.townHint')}
        hint={form.isPro || text ? undefined : t('where.allowance', {max: pro})}
        error={
          isFull && text
            ? t('faults.tooManyMunicipalities', {towns: pro})
            : form.faultOf('communeCodes')
        }
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <PlaceSuggestions suggestions={suggestions} onPick={handlePick} />
      {chosen.length > 0 && (
        <ChipRow>
          {chosen.map(({code, name}) => (
            <Chip
              key={code}
              label={name}
              aria-label={t('where.remove', {name})}
              trailingIcon="close"
              isSelected
              onPress={() => form.change({municipalities: without(code)})}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({picker: {gap: space.sm}});

export default MunicipalityPicker;
