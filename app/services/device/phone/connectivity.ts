import type NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../Device';

export const createConnectivity = (netInfo: typeof NetInfo): Connectivity => {
  // Its reachability test calls a Google address, and the app talks only to its own server.
  netInfo.configure({reachabilityShouldRun: () => false});
  return {
    // Null means "not known yet", which must not show the offline banner.
    subscribe: listener =>
      netInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
};
