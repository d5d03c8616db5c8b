import {StyleSheet, type PressableProps} from 'react-native';
import {colors, radius, space, TOUCH_TARGET} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Tap from './Tap';
import Text from './Text';

type Props = Pick<PressableProps, 'aria-label' | 'disabled'> & {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
};

const Chip = ({
  label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  ...props
}: Props) => {
  const color = isSelected ? 'accentText' : 'text';
  return (
    <Tap
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Tap>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg - 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSoft},
  label: {flexShrink: 1},
});

export default Chip;
