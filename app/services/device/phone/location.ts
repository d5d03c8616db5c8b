import type Geolocation from '@react-native-community/geolocation';
import {Linking} from 'react-native';
import type {Locator} from '../Device';

// Plots are small, so it takes a fresh and precise fix to stand on the right one.
const FIX = {enableHighAccuracy: true, maximumAge: 10_000, timeout: 15_000};

export const createLocator = (geolocation: typeof Geolocation): Locator => {
  geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The default reads GPS alone, which finds nothing indoors.
    locationProvider: 'playServices',
  });
  return {
    locate: () =>
      new Promise(resolve =>
        geolocation.getCurrentPosition(
          ({coords}) =>
            resolve({
              status: 'found',
              point: {lat: coords.latitude, lon: coords.longitude},
            }),
          ({code, PERMISSION_DENIED}) =>
            resolve({
              status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
            }),
          FIX,
        ),
      ),
    openSettings: () => Linking.openSettings(),
  };
};
