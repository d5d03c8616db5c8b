import {StyleSheet, View} from 'react-native';
import type {MapPin} from '../../services/device/MapView';
import {colors, radius, space} from '../../styles/tokens';
import Text from '../../ui/Text';

const GROUNDS = {
  accent: colors.accent,
  cluster: colors.text,
  muted: colors.muted,
};

type Props = Pick<MapPin, 'text' | 'tone'>;

/** What a map draws at a pin's point, centred on it. */
const PinMark = ({text, tone}: Props) => (
  <View
    style={[
      styles.dot,
      !!text && styles.disc,
      {backgroundColor: GROUNDS[tone]},
    ]}>
    {!!text && (
      <Text variant="badge" color="surface" allowFontScaling={false}>
        {text}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  dot: {
    minWidth: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: colors.surface,
  },
  disc: {
    minWidth: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});

export default PinMark;
