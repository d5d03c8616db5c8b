import {StyleSheet} from 'react-native';
import type {TypedField} from '../../../redux/searchDraftSlice';
import TextField from '../../../ui/TextField';
import {TYPED_FIELDS} from './readDraft';
import type {SearchForm} from './useSearchForm';

type Props = {
  form: SearchForm;
  name: TypedField;
  label: string;
  hint?: string;
  sharesRow?: boolean;
};

const NumberField = ({form, name, sharesRow, ...texts}: Props) => (
  <TextField
    {...texts}
    unit={TYPED_FIELDS[name].unit}
    error={form.faultOf(TYPED_FIELDS[name].field)}
    inputMode={name === 'minutes' ? 'numeric' : 'decimal'}
    enterKeyHint="done"
    selectTextOnFocus
    value={form.draft.typed[name]}
    onChangeText={text => form.type(name, text)}
    style={sharesRow && styles.shared}
  />
);

const styles = StyleSheet.create({shared: {flex: 1}});

export default NumberField;
