import {StyleSheet, View} from 'react-native';
import {radius, space, tones, TOUCH_TARGET, type Tone} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Tap from './Tap';
import Text from './Text';

export type Action = {label: string; onPress: () => void};

type Props = {message: string; tone?: Tone; icon?: IconName; action?: Action};

/** A message shown in place: an error, a caution, the offline notice. */
const Banner = ({message, tone = 'neutral', icon, action}: Props) => {
  const {color, ground} = tones[tone];
  const isError = tone === 'danger';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, {backgroundColor: ground}]}>
      <Icon
        name={
          icon ?? (isError ? 'alert-circle-outline' : 'information-outline')
        }
        size={20}
        color={color}
      />
      <View style={styles.body}>
        <Text variant="small" color={color}>
          {message}
        </Text>
        {action && (
          <Tap onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
  body: {flex: 1},
  action: {
    minHeight: TOUCH_TARGET,
    paddingVertical: space.md,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  actionLabel: {textDecorationLine: 'underline'},
});

export default Banner;
