import {runsAt} from '@lopin/domain/entitlement';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import {useCallback, useSyncExternalStore} from 'react';
import {useAppSelector} from '../redux/hooks';
import {useDevice} from '../services/device/useDevice';

/** The end of the subscription or pass, on the phone's clock. Null once it is over. */
export const useRunningUntil = (name: 'proUntil' | 'passUntil') => {
  const {clock} = useDevice();
  const until = useAppSelector(({account: {user, clockLeadMs}}) =>
    user?.[name]
      ? addMilliseconds(user[name], clockLeadMs).toISOString()
      : null,
  );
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
