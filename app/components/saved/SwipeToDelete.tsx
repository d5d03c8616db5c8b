import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {type SharedValue} from 'react-native-reanimated';
import {colors, radius, space} from '../../styles/tokens';
import Banner from '../../ui/Banner';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';

const ACTION_WIDTH = 120;

export type DeleteAction = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

type RowTools = {
  /** Offers the same deletion to a screen reader. */
  deleteAction: DeleteAction;
  /** The row follows the pointer, so the end of a swipe can look like a press. */
  unlessSwiping: (onPress: () => void) => () => void;
};

type Props = {
  onDelete: () => Promise<unknown>;
  disabled: boolean;
  error: string | null;
  children: (tools: RowTools) => ReactNode;
};

const SwipeToDelete = ({onDelete, disabled, error, children}: Props) => {
  const {t} = useTranslation('saved');
  const row = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  const handleDelete = async () => {
    await onDelete();
    // Still there only if the deletion failed.
    row.current?.close();
  };
  const tools: RowTools = {
    deleteAction: {
      accessibilityActions: disabled
        ? []
        : [{name: 'delete', label: t('delete')}],
      onAccessibilityAction: ({nativeEvent}) =>
        nativeEvent.actionName === 'delete' && handleDelete(),
    },
    unlessSwiping: onPress => () => isSwiping.current || onPress(),
  };
  const renderAction = (opacity: SharedValue<number>) => (
    <Animated.View aria-hidden style={[styles.action, {opacity}]}>
      <Icon name="trash-can-outline" color="surface" />
      <Text variant="badge" color="surface">
        {t('delete')}
      </Text>
    </Animated.View>
  );

  return (
    <View style={styles.item}>
      <Swipeable
        ref={row}
        enabled={!disabled}
        rightThreshold={ACTION_WIDTH * 0.8}
        overshootRight={false}
        renderRightActions={renderAction}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableClose={() => (isSwiping.current = false)}
        onSwipeableWillOpen={direction =>
          direction === SwipeDirection.LEFT && handleDelete()
        }
        containerStyle={styles.row}>
        {children(tools)}
      </Swipeable>
      {!!error && <Banner tone="danger" message={error} />}
    </View>
  );
};

const styles = StyleSheet.create({
  item: {gap: space.sm},
  row: {overflow: 'visible'},
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginLeft: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
});

export default SwipeToDelete;
