import type {EntryGroup} from '@lopin/domain/wording/parts';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/tokens';
import Text from '../../../ui/Text';
import EntryRow from './EntryRow';

type Props = Partial<EntryGroup> & {children?: ReactNode};

/** A part of a card, under a hairline. */
const Group = ({heading, entries, caveat, children}: Props) => (
  <View style={styles.group}>
    {!!heading && (
      <Text variant="badge" color="muted" role="heading" style={styles.heading}>
        {heading}
      </Text>
    )}
    {entries?.map((entry, index) => (
      <EntryRow key={index} entry={entry} />
    ))}
    {children}
    {!!caveat && (
      <Text variant="caption" color="muted">
        {caveat}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  group: {
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  heading: {textTransform: 'uppercase', letterSpacing: 0.4},
});

export default Group;
