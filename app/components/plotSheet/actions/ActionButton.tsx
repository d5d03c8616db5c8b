import {StyleSheet, View} from 'react-native';
import {TIGHT_TEXT_SCALE, TOUCH_TARGET} from '../../../styles/tokens';
import Icon, {type IconName} from '../../../ui/Icon';
import Spinner from '../../../ui/Spinner';
import Tap from '../../../ui/Tap';
import Text from '../../../ui/Text';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isLocked?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
};

const ActionButton = ({
  icon,
  label,
  onPress,
  isActive,
  isLocked,
  isBusy,
  disabled,
}: Props) => {
  const color = isActive ? 'accentText' : 'text';
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={styles.button}>
      <View style={styles.icon}>
        {isBusy ? <Spinner /> : <Icon name={icon} size={24} color={color} />}
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock" size={12} color="accent" />
          </View>
        )}
      </View>
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Text>
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', gap: 2},
  icon: {height: 26, justifyContent: 'center'},
  lock: {position: 'absolute', top: 0, right: -11},
});

export default ActionButton;
