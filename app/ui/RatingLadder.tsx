import {RATINGS, type Rating} from '@lopin/domain/energy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, TOUCH_TARGET} from '../styles/tokens';
import {SWATCHES} from './RatingBadge';
import Tap from './Tap';
import Text from './Text';

type Props = {
  scale: keyof typeof SWATCHES;
  selected: (Rating | undefined)[];
  onTap: (rating: Rating) => void;
};

/** The classes from A to G, to choose among. */
const RatingLadder = ({scale, selected, onTap}: Props) => {
  const {t} = useTranslation();
  return (
    <View style={styles.ladder}>
      {RATINGS.map(rating => {
        const isSelected = selected.includes(rating);
        const {fill, text} = SWATCHES[scale][rating];
        return (
          <Tap
            key={rating}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t(`${scale}Class`, {rating})}
            onPress={() => onTap(rating)}
            style={styles.target}>
            <View style={[styles.step, isSelected && {backgroundColor: fill}]}>
              <Text variant="strong" style={isSelected && {color: text}}>
                {rating}
              </Text>
              <View style={[styles.stripe, {backgroundColor: fill}]} />
            </View>
          </Tap>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  // On the narrowest phones it reaches into the margins, to keep its targets whole.
  ladder: {
    width: '100%',
    minWidth: RATINGS.length * TOUCH_TARGET,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  target: {flex: 1, paddingHorizontal: 2},
  step: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: colors.fill,
  },
  stripe: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 5},
});

export default RatingLadder;
