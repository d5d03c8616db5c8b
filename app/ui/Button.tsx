import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radius, space} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Spinner from './Spinner';
import Tap from './Tap';
import Text from './Text';

const VARIANTS = {
  primary: {color: 'surface', backgroundColor: colors.accent},
  secondary: {color: 'accentText', backgroundColor: colors.accentSoft},
  plain: {color: 'accentText', backgroundColor: undefined},
  danger: {color: 'surface', backgroundColor: colors.danger},
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style,
}: Props) => {
  const {color, backgroundColor} = VARIANTS[variant];
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, {backgroundColor}, style]}>
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});

export default Button;
