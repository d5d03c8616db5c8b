import type {ImageryCoverage, Incoming} from '../../app/services/device/Device';

/** How the stand-in phone behaves. The side panel sets it. */
export type PhoneState = {
  allowsLocation: boolean;
  isOnline: boolean;
  imagery: ImageryCoverage;
};

export type PhoneEvent =
  | {type: 'state'}
  | {type: 'clock'; clockLeadMs: number}
  | {type: 'incoming'; incoming: Incoming};

const STATE_KEY = 'preview/phone';
const channel = new BroadcastChannel('lopin-preview');

export const sendToPhone = (event: PhoneEvent) => channel.postMessage(event);

export const onPhoneEvent = <Type extends PhoneEvent['type']>(
  type: Type,
  listener: (event: Extract<PhoneEvent, {type: Type}>) => void,
) => {
  const handle = ({data}: MessageEvent) => data.type === type && listener(data);
  channel.addEventListener('message', handle);
  return () => channel.removeEventListener('message', handle);
};

export const readPhoneState = (): PhoneState => ({
  allowsLocation: true,
  isOnline: true,
  imagery: 'available',
  ...JSON.parse(sessionStorage.getItem(STATE_KEY) ?? '{}'),
});

export const writePhoneState = (state: PhoneState) => {
  sessionStorage.setItem(STATE_KEY, JSON.stringify(state));
  sendToPhone({type: 'state'});
};
