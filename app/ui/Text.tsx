import {Text as NativeText, type TextProps} from 'react-native';
import {colors, typography, type ColorName} from '../styles/tokens';

type Props = TextProps & {variant?: keyof typeof typography; color?: ColorName};

const Text = ({variant = 'body', color = 'text', style, ...props}: Props) => (
  <NativeText
    {...props}
    style={[typography[variant], {color: colors[color]}, style]}
  />
);

export default Text;
