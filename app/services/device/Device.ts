import type {Point} from '@lopin/domain/geo';
import type {ComponentType} from 'react';
import type {Metrics} from 'react-native-safe-area-context';
import type {Billing} from './Billing';
import type {MapViewProps} from './MapView';

export type KeyValueStore = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};

export type Storage = KeyValueStore & {keys: () => Promise<string[]>};

export type LocationResult =
  {status: 'found'; point: Point} | {status: 'denied' | 'unavailable'};

export type Locator = {
  /** Asks for permission if it has not been decided yet. */
  locate: () => Promise<LocationResult>;
  openSettings: () => void;
};

type Unsubscribe = () => void;

export type Connectivity = {
  /** Reports the current state, then each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type Clock = {
  now: () => Date;
  /** Calls back once, when `instant` has passed. */
  at: (instant: Date, callback: () => void) => Unsubscribe;
};

export type SharedFile = {name: string; mimeType: string; bytes: Uint8Array};

/** A share resolves when its sheet closes, also when the user cancels. */
export type Sharing = {
  shareFile: (file: SharedFile) => Promise<void>;
  /** Removes the copies that sharing files has left on the phone. */
  forgetFiles: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
};

export type ImageryCoverage = 'available' | 'none' | 'unknown';

export type StreetImagery = {
  coverageAt: (point: Point) => Promise<ImageryCoverage>;
  /** The platform's own viewer when its imagery is known to be there, else Google's. */
  linkTo: (point: Point, coverage: ImageryCoverage) => string;
};

export type SharedListing = {url?: string; text?: string; html?: string};

/** A `lopin://` link, or what another app shared. */
export type Incoming =
  {kind: 'link'; url: string} | {kind: 'share'; listing: SharedListing};

export type Inbox = {
  /** Delivers each item once, starting with the one that launched the app. */
  subscribe: (listener: (incoming: Incoming) => void) => Unsubscribe;
};

/** All that the app needs from the phone. An entry point hands it in. */
export type Device = {
  apiUrl: string;
  localeTag: string;
  screenMetrics: Metrics | null;
  MapView: ComponentType<MapViewProps>;
  location: Locator;
  billing: Billing;
  storage: Storage;
  secureStorage: KeyValueStore;
  connectivity: Connectivity;
  clock: Clock;
  sharing: Sharing;
  streetImagery: StreetImagery;
  inbox: Inbox;
  openUrl: (url: string) => Promise<void>;
};
