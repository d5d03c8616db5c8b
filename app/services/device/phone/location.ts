import type Geolocation from '@react-native-community/geolocation';
import type {GeolocationOptions} from '@react-native-community/geolocation';
import {Linking} from 'react-native';
import type {LocationResult, Locator} from '../Device';

// Plots are small, so it takes a fresh and precise fix to stand on the right one.
const PRECISE = {enableHighAccuracy: true, maximumAge: 10_000, timeout: 6000};
// On Android a precise fix is GPS alone: none indoors, or with approximate permission.
const ROUGH = {enableHighAccuracy: false, maximumAge: 60_000, timeout: 12_000};

export const createLocator = (geolocation: typeof Geolocation): Locator => {
  geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play Services provider ignores the timeout, and crashes when requests overlap.
    locationProvider: 'android',
  });

  const fix = (options: GeolocationOptions) =>
    new Promise<LocationResult>(resolve =>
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
        options,
      ),
    );

  return {
    locate: async () => {
      const precise = await fix(PRECISE);
      return precise.status === 'unavailable' ? fix(ROUGH) : precise;
    },
    openSettings: () => Linking.openSettings(),
  };
};
