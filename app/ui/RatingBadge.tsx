import type {Rating} from '@lopin/domain/energy';
import {ENERGY_COLORS, GHG_COLORS} from '@lopin/domain/palette';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {fonts, radius, space} from '../styles/tokens';
import Text from './Text';

export const SWATCHES = {energy: ENERGY_COLORS, ghg: GHG_COLORS};

type Props = {scale: keyof typeof SWATCHES; rating: Rating};

const RatingBadge = ({scale, rating}: Props) => {
  const {t} = useTranslation();
  const {fill, text} = SWATCHES[scale][rating];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`${scale}Class`, {rating})}
      style={[styles.badge, {backgroundColor: fill}]}>
      <Text variant="caption" style={{color: text}}>
        {t(`scaleMarks.${scale}`)}
      </Text>
      <Text variant="label" style={[styles.letter, {color: text}]}>
        {rating}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  letter: {fontFamily: fonts.bold},
});

export default RatingBadge;
