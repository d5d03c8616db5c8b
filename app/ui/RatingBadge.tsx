import type {Rating} from '@lopin/domain/energy';
import {ENERGY_COLORS, GHG_COLORS} from '@lopin/domain/palette';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {fonts, radius, space} from '../styles/tokens';
import Text from './Text';

const SCALES = {
  energy: {swatches: ENERGY_COLORS, label: 'energyClass', prefix: 'DPE'},
  ghg: {swatches: GHG_COLORS, label: 'ghgClass', prefix: 'CO₂'},
} as const;

type Props = {scale: keyof typeof SCALES; rating: Rating};

const RatingBadge = ({scale, rating}: Props) => {
  const {t} = useTranslation();
  const {swatches, label, prefix} = SCALES[scale];
  const {fill, text} = swatches[rating];
  return (
    <View
      accessible
      role="img"
      aria-label={t(label, {rating})}
      style={[styles.badge, {backgroundColor: fill}]}>
      <Text variant="caption" style={{color: text}}>
        {prefix}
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
