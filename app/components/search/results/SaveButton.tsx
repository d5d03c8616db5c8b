import {MAX_SEARCH_NAME_LENGTH} from '@lopin/domain/limits';
import type {SearchRequest} from '@lopin/domain/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../../ui/IconButton';
import SearchNameSheet from '../../saved/SearchNameSheet';
import {useSaveSearch} from '../../saved/useSaveSearch';
import {useSearchSummary} from '../useSearchSummary';

type Props = {request: SearchRequest};

const SaveButton = ({request}: Props) => {
  const {t} = useTranslation('search', {keyPrefix: 'save'});
  const summary = useSearchSummary();
  const {signIn, save, ...change} = useSaveSearch();
  const [isOpen, setIsOpen] = useState(false);

  const handleOpen = async () =>
    setIsOpen(!!change.blockedReason || (await signIn()));

  return (
    <>
      <IconButton
        icon="bookmark-plus-outline"
        label={t('title')}
        onPress={handleOpen}
      />
      <SearchNameSheet
        title={t('title')}
        confirmLabel={t('confirm')}
        name={summary.where(request).slice(0, MAX_SEARCH_NAME_LENGTH)}
        hint={summary.what(request)}
        change={change}
        isVisible={isOpen}
        onConfirm={name => save(name, request)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default SaveButton;
