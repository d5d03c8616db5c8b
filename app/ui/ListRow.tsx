import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Tap from './Tap';
import Text from './Text';

export type ListRowProps = {
  label: string;
  icon?: IconName;
  detail?: string;
  value?: string;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isLast?: boolean;
  disabled?: boolean;
};

/** Icon, label, value and chevron over a hairline. */
const ListRow = ({
  label,
  icon,
  detail,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="muted" />,
  isDestructive,
  isLast,
  disabled,
}: ListRowProps) => {
  const style = [styles.row, !isLast && styles.ruled];
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="small" color="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()} disabled={disabled} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm + 2,
  },
  ruled: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%', textAlign: 'right'},
});

export default ListRow;
