import {StyleSheet, View} from 'react-native';
import {radius, space, tones, type Tone} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Text from './Text';

type Props = {label: string; tone?: Tone; icon?: IconName};

/** A small pill that states something. For one that can be tapped, see Chip. */
const Badge = ({label, tone = 'neutral', icon}: Props) => {
  const {color, ground} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: ground}]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1},
});

export default Badge;
