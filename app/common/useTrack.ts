import type {UsageEventName} from '@lopin/domain/usage';
import {useCallback} from 'react';
import {useAppDispatch} from '../redux/hooks';
import type {AppThunk} from '../redux/store';

const count =
  (name: UsageEventName): AppThunk =>
  (_dispatch, getState, {http}) => {
    if (getState().consent.record?.analytics) {
      http.post('/events', {name}, {isAnonymous: true}).catch(() => {});
    }
  };

/** With consent, sends an event's name and nothing else. Nothing is ever queued. */
export const useTrack = () => {
  const dispatch = useAppDispatch();
  return useCallback(
    (name: UsageEventName) => dispatch(count(name)),
    [dispatch],
  );
};
