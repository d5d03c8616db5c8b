import {isProAt} from '@lopin/domain/entitlement';
import type {Product} from '@lopin/domain/products';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useRunningUntil} from '../../auth/useIsPro';
import {useSignInGate} from '../../auth/useSignInGate';
import {useUser} from '../../auth/useUser';
import {useLeaveWhen} from '../../navigation/useLeaveWhen';
import {selectUser} from '../../redux/accountSlice';
import {useAppDispatch} from '../../redux/hooks';
import type {RootState} from '../../redux/store';
import type {StorePurchase} from '../../services/device/Billing';
import {useDevice} from '../../services/device/useDevice';
import {showToast} from '../../ui/Toasts';
import {deliverPurchases, type Delivery} from './deliverPurchases';

/** Of several receipts' outcomes, the first of these is the one to tell. */
const TOLD_FIRST = ['unrecorded', 'active', 'pending', 'taken'] as const;

export type Notice = (typeof TOLD_FIRST)[number] | 'nothing' | 'storeDown';
type Outcome = Notice | 'refused' | 'timeout' | 'cancelled';

const noticeOf = (deliveries: Delivery[]): Notice =>
  TOLD_FIRST.find(told => deliveries.includes(told)) ??
  (deliveries.includes('rejected') ? 'unrecorded' : 'nothing');

/** True once Pro starts or lasts longer: by a purchase, a late confirmation or a sign-in. */
const useHasGainedPro = () => {
  const ends = [useRunningUntil('proUntil'), useRunningUntil('passUntil')];
  const [endsAtFirst] = useState(ends);
  return ends.some((end, index) => (end ?? '') > (endsAtFirst[index] ?? ''));
};

export const usePaywall = () => {
  const {t} = useTranslation('paywall');
  const {billing, clock} = useDevice();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const {requireSignIn} = useSignInGate();
  const isGuest = useUser() === null;
  const hasGainedPro = useHasGainedPro();
  const [isBusy, setIsBusy] = useState(false);
  const [notice, setNotice] = useState<Notice>();
  const [failure, setFailure] = useState<'refused' | 'timeout'>();
  const lastSent = useRef<StorePurchase[]>([]);

  const farewell = hasGainedPro ? 'unlocked' : failure;
  useLeaveWhen(!!farewell);
  useEffect(() => {
    if (farewell) {
      showToast(t(`farewells.${farewell}`));
    }
  }, [farewell, t]);

  const send = (purchases: StorePurchase[]) => {
    lastSent.current = purchases;
    return dispatch(deliverPurchases(purchases));
  };
  const deliver = (purchases: StorePurchase[]) =>
    send(purchases).then(noticeOf);

  const onceSignedIn = async (act: (userId: string) => Promise<Outcome>) => {
    await requireSignIn('purchase');
    const user = selectUser(store.getState());
    // A guest whose account turns out to have Pro already must not pay again.
    if (!user || (isGuest && isProAt(user, clock.now()))) {
      return;
    }
    setNotice(undefined);
    setIsBusy(true);
    const outcome = await act(user.id).catch(() => 'storeDown' as const);
    setIsBusy(false);
    if (outcome === 'refused' || outcome === 'timeout') {
      setFailure(outcome);
    } else if (outcome !== 'cancelled') {
      setNotice(outcome);
    }
  };

  return {
    isGuest,
    isBusy,
    notice,
    buy: (product: Product) =>
      onceSignedIn(async userId => {
        // A payment from an earlier visit may be waiting, and must not be made twice.
        const earlier = await billing.unfinished().then(send);
        if (earlier.includes('active') || earlier.includes('unrecorded')) {
          return noticeOf(earlier);
        }
        const result = await billing.purchase(product, userId);
        if (result.status === 'active') {
          return deliver([result.purchase]);
        }
        return result.status === 'failed' ? result.reason : 'pending';
      }),
    restore: () => onceSignedIn(() => billing.restore().then(deliver)),
    sendAgain: () => onceSignedIn(() => deliver(lastSent.current)),
  };
};
