import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radius, shadows, space} from '../styles/tokens';

const Card = ({style, ...props}: ViewProps) => (
  <View {...props} style={[styles.card, style]} />
);

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});

export default Card;
