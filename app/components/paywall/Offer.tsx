import type {Product} from '@lopin/domain/products';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../styles/tokens';
import Icon from '../../ui/Icon';
import Tap from '../../ui/Tap';
import Text from '../../ui/Text';

type Props = {
  product: Product;
  price: string;
  isChosen: boolean;
  onChoose: () => void;
};

const Offer = ({product, price, isChosen, onChoose}: Props) => {
  const {t} = useTranslation('paywall');
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      onPress={onChoose}
      style={[styles.offer, isChosen && styles.chosen]}>
      <Icon
        name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={isChosen ? 'accent' : 'border'}
      />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="strong">{t(`offers.${product}.name`)}</Text>
          <Text variant="strong">{t(`offers.${product}.price`, {price})}</Text>
        </View>
        <Text variant="small" color="muted">
          {t(`offers.${product}.detail`)}
        </Text>
      </View>
    </Tap>
  );
};

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  chosen: {borderColor: colors.accent, backgroundColor: colors.accentSoft},
  texts: {flex: 1, gap: 2},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});

export default Offer;
