import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import {Linking, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import * as Keychain from 'react-native-keychain';
import MapView, {Marker, Polygon, UrlTile} from 'react-native-maps';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import Share from 'react-native-share';
import {createClock} from '../createClock';
import type {Device} from '../Device';
import {createBilling} from './billing';
import {createConnectivity} from './connectivity';
import {createInbox} from './inbox';
import {createLocator} from './location';
import {createMapView} from './mapView';
import {createSharing} from './sharing';
import NativeLopinBilling from './specs/NativeLopinBilling';
import NativeLopinImagery from './specs/NativeLopinImagery';
import NativeLopinInbox from './specs/NativeLopinInbox';
import {createSecureStorage, createStorage} from './storage';
import {createStreetImagery} from './streetImagery';

/** The only file that loads native libraries; each service receives the one it wraps. */
export const createPhoneDevice = (apiUrl: string): Device => ({
  apiUrl,
  localeTag: Intl.DateTimeFormat().resolvedOptions().locale,
  screenMetrics: initialWindowMetrics,
  MapView: createMapView({MapView, Marker, Polygon, UrlTile}),
  location: createLocator(Geolocation),
  billing: createBilling(
    NativeLopinBilling,
    Platform.OS === 'ios' ? 'apple' : 'google',
  ),
  storage: createStorage(createAsyncStorage('lopin')),
  secureStorage: createSecureStorage(Keychain),
  connectivity: createConnectivity(NetInfo),
  clock: createClock(),
  sharing: createSharing(Share, BlobUtil.fs, Clipboard),
  streetImagery: createStreetImagery(NativeLopinImagery, Platform),
  inbox: createInbox(NativeLopinInbox),
  openUrl: url => Linking.openURL(url),
});
