import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {colors, radius, space} from '../styles/tokens';
import Card from './Card';
import {THUMBNAIL_SIZE} from './PlotShape';

const LINE_WIDTHS = ['45%', '85%', '60%'] as const;

const PULSE = {
  animationName: {to: {opacity: 0.5}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type Props = {count?: number};

const SkeletonCards = ({count = 4}: Props) => {
  const {t} = useTranslation();
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, PULSE]}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.line, {width}]} />
            ))}
          </View>
        </Card>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.md},
  card: {flexDirection: 'row', padding: space.md},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.card,
    backgroundColor: colors.hairline,
  },
  lines: {flex: 1, justifyContent: 'space-evenly'},
  line: {
    height: 12,
    borderRadius: radius.badge,
    backgroundColor: colors.hairline,
  },
});

export default SkeletonCards;
