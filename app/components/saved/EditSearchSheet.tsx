import {MAX_SEARCH_NAME_LENGTH} from '@lopin/domain/limits';
import {searchNameSchema, type SavedSearch} from '@lopin/domain/saved';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {savedApi} from '../../services/api/savedApi';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import TextField from '../../ui/TextField';
import {useSavedChange} from './useSavedChange';

type Props = {
  search: SavedSearch;
  isVisible: boolean;
  onClose: () => void;
  onDelete: () => void;
};

const EditSearchSheet = ({search, isVisible, onClose, onDelete}: Props) => {
  const {t} = useTranslation('saved');
  const {attempt, isBusy, error} = useSavedChange();
  const [renameSearch] = savedApi.useRenameSearchMutation();
  const [draft, setDraft] = useState<string>();
  const name = draft ?? search.name;
  const fault = searchNameSchema.safeParse(name).success
    ? null
    : t('searches.badName', {max: MAX_SEARCH_NAME_LENGTH});

  const handleRename = async () => {
    if (!fault && (await attempt(renameSearch({id: search.id, name})))) {
      setDraft(undefined);
      onClose();
    }
  };

  return (
    <BottomSheet
      title={t('searches.editTitle')}
      isVisible={isVisible}
      onClose={onClose}>
      <TextField
        label={t('searches.name')}
        value={name}
        onChangeText={setDraft}
        onSubmitEditing={handleRename}
        error={fault ?? error ?? undefined}
      />
      <Button
        label={t('searches.rename')}
        isBusy={isBusy}
        disabled={!!fault}
        onPress={handleRename}
      />
      <Button
        variant="plain"
        icon="trash-can-outline"
        label={t('delete')}
        onPress={onDelete}
      />
    </BottomSheet>
  );
};

export default EditSearchSheet;
