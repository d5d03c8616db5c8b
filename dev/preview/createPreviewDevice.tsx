import {createClock} from '../../app/services/device/createClock';
import type {
  Connectivity,
  Device,
  Inbox,
  Sharing,
  Storage,
} from '../../app/services/device/Device';
import {googleStreetViewUrl} from '../../app/services/device/streetViewLinks';
import {showToast} from '../../app/ui/Toasts';
import {createStandInBilling} from '../phone/standInBilling';
import type {DevInfo} from '../tour';
import {API_URL} from './devApi';
import PreviewMap from './map/PreviewMap';
import {onPhoneEvent, readPhoneState} from './remote';

const browserStorage = (prefix: string): Storage => ({
  get: async key => localStorage.getItem(prefix + key),
  set: async (key, value) => localStorage.setItem(prefix + key, value),
  remove: async key => localStorage.removeItem(prefix + key),
  keys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
});

const connectivity: Connectivity = {
  subscribe: listener => {
    const report = () => {
      const {isOnline} = readPhoneState();
      // The preview's proxy drops the app's requests while this cookie says so.
      document.cookie = `airplaneMode=${!isOnline}`;
      listener(isOnline && navigator.onLine);
    };
    const listening = new AbortController();
    window.addEventListener('online', report, listening);
    window.addEventListener('offline', report, listening);
    listening.signal.onabort = onPhoneEvent('state', report);
    report();
    return () => listening.abort();
  },
};

/** `?open=lopin://…` plays a cold start from a link. */
const inbox: Inbox = {
  subscribe: listener => {
    const url = new URLSearchParams(window.location.search).get('open');
    if (url) {
      window.history.replaceState(null, '', '/');
      listener({kind: 'link', url});
    }
    return onPhoneEvent('incoming', ({incoming}) => listener(incoming));
  },
};

const sharing: Sharing = {
  copyText: text => navigator.clipboard.writeText(text),
  shareText: async text => {
    await navigator.clipboard.writeText(text);
    showToast('The preview has no share sheet: the text is on the clipboard.');
  },
  // The browser downloads a file, and keeps no other copy.
  forgetFiles: async () => {},
  shareFile: async ({name, mimeType, bytes}) => {
    const file = new Blob([new Uint8Array(bytes)], {type: mimeType});
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(file),
      download: name,
    }).click();
  },
};

export const createPreviewDevice = (info: DevInfo): Device => {
  let {clockLeadMs} = info;
  onPhoneEvent('clock', event => (clockLeadMs = event.clockLeadMs));
  return {
    apiUrl: API_URL,
    localeTag: navigator.language,
    screenMetrics: null,
    MapView: props => <PreviewMap {...props} info={info} />,
    location: {
      locate: async () =>
        readPhoneState().allowsLocation
          ? {status: 'found', point: info.home}
          : {status: 'denied'},
      openSettings: () => showToast('Allow location in the side panel.'),
    },
    billing: createStandInBilling(API_URL),
    // One store for each data set, as on the server.
    storage: browserStorage(`${info.data}/plain/`),
    secureStorage: browserStorage(`${info.data}/secure/`),
    connectivity,
    clock: createClock(
      () => new Date(Date.now() + clockLeadMs),
      listener => onPhoneEvent('clock', listener),
    ),
    sharing,
    streetImagery: {
      coverageAt: async () => readPhoneState().imagery,
      linkTo: googleStreetViewUrl,
    },
    inbox,
    openUrl: async url => {
      window.open(url, '_blank', 'noopener');
    },
  };
};
