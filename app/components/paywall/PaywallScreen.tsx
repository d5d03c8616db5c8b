import {productSchema, type Product} from '@lopin/domain/products';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRunningUntil} from '../../auth/useIsPro';
import Screen from '../../common/Screen';
import {useTrack} from '../../common/useTrack';
import {useFormat} from '../../i18n/useLanguage';
import type {ScreenProps} from '../../navigation/routes';
import {useIsOnline} from '../../redux/hooks';
import {pricesApi} from '../../services/api/pricesApi';
import {space, type Tone} from '../../styles/tokens';
import Banner from '../../ui/Banner';
import Button from '../../ui/Button';
import SkeletonCards from '../../ui/SkeletonCards';
import Text from '../../ui/Text';
import LegalLinks from '../settings/LegalLinks';
import Offer from './Offer';
import Pitch from './Pitch';
import ProFeatures from './ProFeatures';
import {usePaywall, type Notice} from './usePaywall';

const NOTICE_TONES: Record<Notice, Tone> = {
  active: 'success',
  pending: 'info',
  nothing: 'neutral',
  taken: 'warning',
  unrecorded: 'warning',
  storeDown: 'danger',
};

const PaywallScreen = ({route: {params}}: ScreenProps<'Paywall'>) => {
  const {t} = useTranslation(['paywall', 'common']);
  const format = useFormat();
  const track = useTrack();
  const isOnline = useIsOnline();
  const isSubscriber = useRunningUntil('proUntil') !== null;
  const passUntil = useRunningUntil('passUntil');
  const prices = pricesApi.usePricesQuery();
  const {isGuest, isBusy, notice, buy, restore, sendAgain} = usePaywall();
  const [wanted, setWanted] = useState<Product>('pass_24h');

  useEffect(() => track('paywall_shown'), [track]);

  const offers = productSchema.options.flatMap(product => {
    const price = prices.data?.[product];
    return price && !isSubscriber ? [{product, price}] : [];
  });
  const chosen = offers.find(offer => offer.product === wanted) ?? offers[0];

  const renderOffers = () => {
    if (isSubscriber) {
      return <Banner tone="success" message={t('notices.active')} />;
    }
    if (chosen) {
      return (
        <View role="radiogroup" aria-label={t('choose')} style={styles.offers}>
          {offers.map(offer => (
            <Offer
              key={offer.product}
              {...offer}
              isChosen={offer === chosen}
              onChoose={() => setWanted(offer.product)}
            />
          ))}
        </View>
      );
    }
    return prices.isFetching ? (
      <SkeletonCards count={2} />
    ) : (
      <Banner
        tone="danger"
        message={t('notices.storeDown')}
        action={{label: t('common:retry'), onPress: prices.refetch}}
      />
    );
  };

  // Whoever has paid is offered to send the receipt again, never to pay again.
  const hasPaid = notice === 'unrecorded';
  const footer = (chosen || notice) && (
    <>
      {notice && (
        <Banner tone={NOTICE_TONES[notice]} message={t(`notices.${notice}`)} />
      )}
      {!isOnline && !notice && (
        <Banner
          icon="cloud-off-outline"
          message={t('common:failure.offline')}
        />
      )}
      {chosen && (
        <Button
          label={t(hasPaid ? 'sendAgain' : `offers.${chosen.product}.buy`)}
          isBusy={isBusy}
          disabled={!isOnline || notice === 'pending'}
          onPress={hasPaid ? sendAgain : () => buy(chosen.product)}
        />
      )}
      {isGuest && (
        <Text variant="caption" color="muted" style={styles.centred}>
          {t('signInFirst')}
        </Text>
      )}
    </>
  );

  return (
    <Screen title={t('title')} isModal scrolls footer={footer}>
      <Pitch feature={params.feature} />
      {!!passUntil && !isSubscriber && (
        <Banner
          tone="success"
          icon="timer-outline"
          message={t('passRuns', {date: format.dateTime(passUntil)})}
        />
      )}
      {renderOffers()}
      <ProFeatures except={params.feature} />
      <Button
        variant="secondary"
        label={t('restore')}
        disabled={isBusy || !isOnline}
        onPress={restore}
      />
      <View>
        <Text variant="caption" color="muted">
          {t('renewalTerms')}
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  offers: {gap: space.sm},
  centred: {textAlign: 'center'},
});

export default PaywallScreen;
