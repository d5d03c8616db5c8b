import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import ListRow from '../../ui/ListRow';
import NoteSheet from '../saved/NoteSheet';

type Props = {cadastralRef: string};

const SavedNote = ({cadastralRef}: Props) => {
  const {t} = useTranslation(['sheet', 'saved']);
  const [isEditing, setIsEditing] = useState(false);
  const saved = useAppSelector(state =>
    state.saved.plots.find(({plotRef}) => plotRef === cadastralRef),
  );
  return (
    saved && (
      <>
        <ListRow
          icon="note-edit-outline"
          label={t(saved.note ? 'note' : 'saved:note.add')}
          detail={saved.note}
          onPress={() => setIsEditing(true)}
          isLast
        />
        <NoteSheet
          cadastralRef={cadastralRef}
          isVisible={isEditing}
          onClose={() => setIsEditing(false)}
        />
      </>
    )
  );
};

export default SavedNote;
