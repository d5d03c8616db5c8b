import type {User} from '@lopin/domain/account';
import {useEffect, useRef} from 'react';
import {deliverPurchases} from '../components/paywall/deliverPurchases';
import {useAppDispatch, useAppSelector, useIsOnline} from '../redux/hooks';
import {accountApi} from '../services/api/accountApi';
import {api} from '../services/api/api';
import {savedApi} from '../services/api/savedApi';
import {useDevice} from '../services/device/useDevice';
import {useRunningUntil} from './useIsPro';
import {useUser, useWhileSignedIn} from './useUser';

const useEntitlementSync = (user: User | null) => {
  const dispatch = useAppDispatch();
  const hasLapsed = useRunningUntil('proUntil') === null && !!user?.proUntil;
  const ends = [user?.proUntil, user?.passUntil].join();
  const knownEnds = useRef(ends);

  useEffect(() => {
    if (ends !== knownEnds.current) {
      knownEnds.current = ends;
      dispatch(api.util.invalidateTags(['Entitlement']));
    }
  }, [dispatch, ends]);

  // By the end of a month, the store has usually told the server of the next.
  useEffect(() => {
    if (hasLapsed) {
      dispatch(api.util.invalidateTags(['Me']));
    }
  }, [dispatch, hasLapsed]);
};

const useConsentSync = (user: User | null) => {
  const isOnline = useIsOnline();
  const record = useAppSelector(state => state.consent.record);
  const [recordConsent] = accountApi.useRecordConsentMutation();
  const differs = !!user && user.consent?.analytics !== record?.analytics;

  useEffect(() => {
    if (record && differs && isOnline) {
      recordConsent(record);
    }
  }, [differs, isOnline, record, recordConsent]);
};

/** Sends again what was paid but not recorded, at each launch, return and reconnection. */
const usePurchaseSync = (userId: string | undefined) => {
  const dispatch = useAppDispatch();
  const {billing} = useDevice();
  const isActive = useAppSelector(
    ({api: {config}}) => config.online && config.focused,
  );

  useEffect(() => {
    if (userId && isActive) {
      billing.unfinished().then(
        purchases => dispatch(deliverPurchases(purchases)),
        // The store is out of reach; it keeps them until next time.
        () => {},
      );
      return billing.onPurchase(paid => dispatch(deliverPurchases([paid])));
    }
  }, [billing, dispatch, isActive, userId]);
};

/** Keeps the phone and the server in step while someone is signed in. */
export const useAccountSync = () => {
  const user = useUser();
  const whileSignedIn = useWhileSignedIn();
  savedApi.useSavedPlotsQuery(undefined, whileSignedIn);
  savedApi.useSavedSearchesQuery(undefined, whileSignedIn);
  useEntitlementSync(user);
  useConsentSync(user);
  usePurchaseSync(user?.id);
};
