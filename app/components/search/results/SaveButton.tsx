import {MAX_SEARCH_NAME_LENGTH} from '@lopin/domain/limits';
import {searchNameSchema} from '@lopin/domain/saved';
import type {SearchRequest} from '@lopin/domain/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../../ui/Banner';
import BottomSheet from '../../../ui/BottomSheet';
import Button from '../../../ui/Button';
import IconButton from '../../../ui/IconButton';
import TextField from '../../../ui/TextField';
import {useSaveSearch} from '../../saved/useSaveSearch';
import {useSearchSummary} from '../useSearchSummary';

type Props = {request: SearchRequest};

const SaveButton = ({request}: Props) => {
  const {t} = useTranslation('search', {keyPrefix: 'save'});
  const summary = useSearchSummary();
  const {signIn, save, isBusy, blockedReason, error} = useSaveSearch();
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState(() =>
    summary.where(request).slice(0, MAX_SEARCH_NAME_LENGTH),
  );
  const validName = searchNameSchema.safeParse(name).data;
  const failure = blockedReason ?? error;

  const handleOpen = async () => setIsOpen(!!blockedReason || (await signIn()));

  const handleSave = async () => {
    if (validName && !blockedReason && (await save(validName, request))) {
      setIsOpen(false);
    }
  };

  return (
    <>
      <IconButton
        icon="bookmark-plus-outline"
        label={t('title')}
        onPress={handleOpen}
      />
      <BottomSheet
        title={t('title')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}>
        <TextField
          label={t('name')}
          error={
            validName ? undefined : t('badName', {max: MAX_SEARCH_NAME_LENGTH})
          }
          hint={summary.what(request)}
          enterKeyHint="done"
          selectTextOnFocus
          value={name}
          onChangeText={setName}
          onSubmitEditing={handleSave}
        />
        {!!failure && <Banner tone="danger" message={failure} />}
        <Button
          label={t('confirm')}
          isBusy={isBusy}
          disabled={!validName || !!blockedReason}
          onPress={handleSave}
        />
      </BottomSheet>
    </>
  );
};

export default SaveButton;
