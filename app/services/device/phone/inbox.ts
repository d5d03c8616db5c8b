import {AppState} from 'react-native';
import type {Inbox, Incoming} from '../Device';
import type {NativeInboxItem, Spec} from './specs/NativeLopinInbox';

// When iOS declines to open the app, a share waits. Days later it would only puzzle.
const MAX_AGE_MS = 24 * 3_600_000;

const toIncoming = ({link, url, text, html}: NativeInboxItem): Incoming =>
  link
    ? {kind: 'link', url: link}
    : {kind: 'share', listing: {url, text, html}};

export const createInbox = (native: Spec): Inbox => ({
  subscribe: listener => {
    const deliver = async () =>
      (await native.take())
        .filter(item => Date.now() - item.receivedAt < MAX_AGE_MS)
        .sort((first, second) => first.receivedAt - second.receivedAt)
        .forEach(item => listener(toIncoming(item)));

    const subscriptions = [
      native.onArrival(deliver),
      AppState.addEventListener(
        'change',
        state => state === 'active' && deliver(),
      ),
    ];
    deliver();
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
});
