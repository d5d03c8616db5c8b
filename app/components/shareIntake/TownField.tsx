import {MAX_QUERY_LENGTH} from '@lopin/domain/limits';
import type {Place} from '@lopin/domain/places';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PlaceSuggestions from '../../common/PlaceSuggestions';
import {usePlaceSuggestions} from '../../common/usePlaceSuggestions';
import {space} from '../../styles/tokens';
import TextField from '../../ui/TextField';
import type {FactsDraft} from './factsDraft';

type Props = {
  town: string;
  error?: string;
  onChange: (changes: Pick<FactsDraft, 'town' | 'communeCode'>) => void;
};

const TownField = ({town, error, onChange}: Props) => {
  const {t} = useTranslation(['listing', 'common']);
  const [typed, setTyped] = useState('');
  // A town filled in by the server needs no suggestions.
  const suggestions = usePlaceSuggestions(typed === town ? typed : '', {
    kind: 'municipality',
  });

  const handleType = (text: string) => {
    setTyped(text);
    onChange({town: text, communeCode: undefined});
  };
  const handlePick = ({label, communeCode}: Place) => {
    setTyped('');
    onChange({town: label, communeCode});
  };

  return (
    <View style={styles.field}>
      <TextField
        label={t('form.town')}
        placeholder={t('common:places.townHint')}
        value={town}
        error={error}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        onChangeText={handleType}
      />
      <PlaceSuggestions suggestions={suggestions} onPick={handlePick} />
    </View>
  );
};

const styles = StyleSheet.create({field: {gap: space.xs}});

export default TownField;
