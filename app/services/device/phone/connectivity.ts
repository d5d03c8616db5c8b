import type NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Connectivity} from '../Device';

export const createConnectivity = (netInfo: typeof NetInfo): Connectivity => {
  // Its reachability test calls a Google address, and the app talks only to its own server.
  netInfo.configure({reachabilityShouldRun: () => false});
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener(
    'change',
    state => state === 'active' && netInfo.refresh(),
  );
  return {
    // Null means "not known yet", which must not show the offline banner.
    subscribe: listener =>
      netInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
};
