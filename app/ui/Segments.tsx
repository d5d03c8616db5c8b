import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows, space, TOUCH_TARGET} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Tap from './Tap';
import Text from './Text';

type Props<Value> = {
  label: string;
  options: {value: Value; label: string; icon?: IconName}[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice among a few, side by side. */
const Segments = <const Value,>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      const color = isSelected ? 'accentText' : 'muted';
      return (
        <Tap
          key={option.label}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selected]}>
          {option.icon && <Icon name={option.icon} size={18} color={color} />}
          <Text variant="label" color={color} style={styles.label}>
            {option.label}
          </Text>
        </Tap>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.field,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.card,
  },
  selected: {backgroundColor: colors.surface, boxShadow: shadows.card},
  label: {flexShrink: 1, textAlign: 'center'},
});

export default Segments;
