import type {Ladder as LadderWords} from '@lopin/domain/wording/energy';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../../styles/tokens';
import Icon from '../../../ui/Icon';
import Text from '../../../ui/Text';

type Props = {ladder: LadderWords};

/** The official A to G ladder, marking one class or counting each. */
const Ladder = ({ladder: {title, steps, isSpread}}: Props) => {
  const spoken = steps
    .filter(({count}) => count > 0)
    .map(({rating, count}) => (isSpread ? `${count} ${rating}` : rating));
  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...spoken].join(', ')}
      style={styles.ladder}>
      <Text variant="badge" color="muted" style={styles.title}>
        {title}
      </Text>
      {steps.map(({rating, swatch, count, length}) => (
        <View key={rating} style={styles.step}>
          <View
            style={[
              styles.bar,
              {width: `${20 + length * 56}%`, backgroundColor: swatch.fill},
              count > 0 && !isSpread && styles.marked,
            ]}>
            <Text
              variant={count > 0 && !isSpread ? 'heading' : 'badge'}
              style={{color: swatch.text}}>
              {rating}
            </Text>
          </View>
          {count > 0 && isSpread && <Text variant="badge">{count}</Text>}
          {count > 0 && !isSpread && <Icon name="arrow-left-bold" size={18} />}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  ladder: {flex: 1, gap: 2},
  title: {flexGrow: 1, marginBottom: space.xs},
  step: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  bar: {
    paddingLeft: 6,
    borderTopRightRadius: radius.pill,
    borderBottomRightRadius: radius.pill,
  },
  marked: {borderWidth: 2, borderColor: colors.text},
});

export default Ladder;
