import type {Entry} from '@lopin/domain/wording/parts';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import Badge from '../../../ui/Badge';
import LinkText from '../../../ui/LinkText';
import Text from '../../../ui/Text';

type Props = {entry: Entry; leading?: ReactNode; trailing?: ReactNode};

const isWorded = (tag: Entry['tag']) => !!tag && /\D/.test(tag.label);

/** A title with its figure or tag, over grey lines and a link. */
const EntryRow = ({
  entry: {title, value, tag, lines, link},
  leading,
  trailing,
}: Props) => (
  <View style={styles.row}>
    {leading}
    <View style={styles.body}>
      <View style={styles.head}>
        <Text
          variant="label"
          style={[styles.title, !isWorded(tag) && !trailing && styles.beside]}>
          {title}
        </Text>
        {!!value && <Text variant="strong">{value}</Text>}
        {tag && <Badge label={tag.label} tone={tag.concern} />}
        {trailing}
      </View>
      {lines.map((line, index) => (
        <Text key={index} variant="small" color="muted">
          {line}
        </Text>
      ))}
      {link && (
        <View style={styles.link}>
          <LinkText {...link} />
        </View>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  body: {flex: 1, gap: 2},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  title: {flexGrow: 1, flexShrink: 1},
  // A long title wraps beside a figure, but pushes badges to the next line.
  beside: {flexBasis: '36%'},
  // The link's tall touch target would leave a gap.
  link: {marginVertical: -space.sm},
});

export default EntryRow;
