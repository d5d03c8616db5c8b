import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** The base of every control: a role, and a look for pressed and disabled. */
const Tap = ({style, role = 'button', ...props}: Props) => (
  <Pressable
    {...props}
    role={role}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

export default Tap;
