import Text from '../../../ui/Text';

type Props = {notes: string[]};

const Notes = ({notes}: Props) =>
  notes.map(note => (
    <Text key={note} variant="caption" color="muted">
      {note}
    </Text>
  ));

export default Notes;
