import {runsAt} from '@lopin/domain/entitlement';
import {useCallback, useSyncExternalStore} from 'react';
import {useAppSelector} from '../redux/hooks';
import {useDevice} from '../services/device/useDevice';

/** The end of the subscription or of the pass while it runs, and null from then on. */
export const useRunningUntil = (name: 'proUntil' | 'passUntil') => {
  const {clock} = useDevice();
  const until = useAppSelector(state => state.account.user?.[name] ?? null);
  const subscribe = useCallback(
    (onEnd: () => void) =>
      until ? clock.at(new Date(until), onEnd) : () => {},
    [clock, until],
  );
  return useSyncExternalStore(subscribe, () =>
    runsAt(until, clock.now()) ? until : null,
  );
};

/** Turns false by the phone's clock: with no request, and offline too. */
export const useIsPro = (): boolean => {
  const proUntil = useRunningUntil('proUntil');
  const passUntil = useRunningUntil('passUntil');
  return proUntil !== null || passUntil !== null;
};
