import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAccountSync} from '../auth/useAccountSync';
import {useSheetCacheSync} from '../components/plotSheet/useSheetCacheSync';
import {openIncoming} from '../navigation/openIncoming';
import {useAppDispatch} from '../redux/hooks';
import type {AppThunk} from '../redux/store';
import {api} from '../services/api/api';
import {useDevice} from '../services/device/useDevice';

const {onFocus, onFocusLost, onOffline, onOnline} = api.internalActions;

// A move from Wi-Fi to mobile data is reported too, and must refetch nothing.
const connectivityReported =
  (isOnline: boolean): AppThunk =>
  (dispatch, getState) => {
    if (isOnline !== getState().api.config.online) {
      dispatch(isOnline ? onOnline() : onOffline());
    }
  };

/** Draws nothing: ties the phone's events to the store and the navigator. */
const BackgroundWork = () => {
  const {connectivity, inbox} = useDevice();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      connectivity.subscribe(state => dispatch(connectivityReported(state))),
    [connectivity, dispatch],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    return () => subscription.remove();
  }, [dispatch]);
  useEffect(() => inbox.subscribe(openIncoming), [inbox]);
  useAccountSync();
  useSheetCacheSync();

  return null;
};

export default BackgroundWork;
