import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {colors, radius, space} from '../../styles/tokens';
import Banner from '../../ui/Banner';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';

const ACTION_WIDTH = 120;

export type DeleteAction = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

type Props = {
  onDelete: () => Promise<unknown>;
  disabled: boolean;
  error: string | null;
  /** Gets the props that offer the same deletion to a screen reader. */
  children: (action: DeleteAction) => ReactNode;
};

const SwipeToDelete = ({onDelete, disabled, error, children}: Props) => {
  const {t} = useTranslation('saved');
  const row = useRef<SwipeableMethods>(null);

  const handleDelete = async () => {
    await onDelete();
    // Still there only if the deletion failed.
    row.current?.close();
  };
  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-can-outline" color="surface" />
      <Text variant="badge" color="surface">
        {t('delete')}
      </Text>
    </View>
  );

  return (
    <View style={styles.item}>
      <Swipeable
        ref={row}
        enabled={!disabled}
        rightThreshold={ACTION_WIDTH * 0.8}
        overshootRight={false}
        renderRightActions={renderAction}
        onSwipeableWillOpen={handleDelete}
        containerStyle={styles.row}>
        {children({
          accessibilityActions: disabled
            ? []
            : [{name: 'delete', label: t('delete')}],
          onAccessibilityAction: ({nativeEvent}) =>
            nativeEvent.actionName === 'delete' && handleDelete(),
        })}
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
