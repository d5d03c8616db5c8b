import type {SavedSearch} from '@lopin/domain/saved';
import {useTranslation} from 'react-i18next';
import {savedApi} from '../../services/api/savedApi';
import Button from '../../ui/Button';
import SearchNameSheet from './SearchNameSheet';
import {useSavedChange} from './useSavedChange';

type Props = {
  search: SavedSearch;
  isVisible: boolean;
  onClose: () => void;
  onDelete: () => void;
};

const EditSearchSheet = ({search, isVisible, onClose, onDelete}: Props) => {
  const {t} = useTranslation('saved');
  const change = useSavedChange();
  const [renameSearch] = savedApi.useRenameSearchMutation();

  return (
    <SearchNameSheet
      title={t('searches.editTitle')}
      confirmLabel={t('searches.rename')}
      name={search.name}
      change={change}
      isVisible={isVisible}
      onConfirm={name => change.attempt(renameSearch({id: search.id, name}))}
      onClose={onClose}>
      <Button
        variant="plain"
        icon="trash-can-outline"
        label={t('delete')}
        onPress={onDelete}
      />
    </SearchNameSheet>
  );
};

export default EditSearchSheet;
