import {MAX_NOTE_LENGTH} from '@lopin/domain/limits';
import {noteSchema} from '@lopin/domain/saved';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import TextField from '../../ui/TextField';
import {useSavedPlot} from './useSavedPlot';

type Props = {cadastralRef: string; isVisible: boolean; onClose: () => void};

const NoteSheet = ({cadastralRef, isVisible, onClose}: Props) => {
  const {t} = useTranslation('saved');
  const {note, saveNote, isBusy, error, blockedReason} =
    useSavedPlot(cadastralRef);
  const [draft, setDraft] = useState<string>();
  const [offersDiscard, setOffersDiscard] = useState(false);
  const text = draft ?? note;
  const length = `${[...text.trim()].length} / ${MAX_NOTE_LENGTH}`;
  const obstacle = noteSchema.safeParse(text).success
    ? blockedReason
    : t('note.tooLong', {length});

  const close = () => {
    setDraft(undefined);
    setOffersDiscard(false);
    onClose();
  };
  const handleClose = () => (text === note ? close() : setOffersDiscard(true));
  const handleSave = async () => {
    if (await saveNote(text)) {
      close();
    }
  };

  return (
    <BottomSheet
      title={t(offersDiscard ? 'note.unsaved' : 'note.title')}
      isVisible={isVisible}
      onClose={handleClose}>
      <TextField
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        value={text}
        onChangeText={setDraft}
        hint={length}
        error={obstacle ?? error ?? undefined}
        multiline
        autoFocus
      />
      <Button
        label={t('note.save')}
        isBusy={isBusy}
        disabled={!!obstacle}
        onPress={handleSave}
      />
      {offersDiscard && (
        <Button variant="secondary" label={t('note.discard')} onPress={close} />
      )}
    </BottomSheet>
  );
};

export default NoteSheet;
