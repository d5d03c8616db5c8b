import {StyleSheet} from 'react-native';
import {
  colors,
  radius,
  shadows,
  TOUCH_TARGET,
  type ColorName,
} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Tap from './Tap';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** A round white button, for use over a map. */
  isFloating?: boolean;
  disabled?: boolean;
};

const IconButton = ({
  icon,
  label,
  onPress,
  color,
  isFloating,
  disabled,
}: Props) => (
  <Tap
    onPress={() => onPress()}
    disabled={disabled}
    aria-label={label}
    style={[styles.button, isFloating && styles.floating]}>
    <Icon name={icon} size={24} color={color} />
  </Tap>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: {
    width: 48,
    height: 48,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});

export default IconButton;
