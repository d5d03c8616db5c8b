import {AppState} from 'react-native';
import type {Clock} from './Device';

// Timers stop while the phone sleeps and overflow after 24 days, so the time is read again.
const RECHECK_MS = 60_000;

type Subscribe = (listener: () => void) => () => void;

const onWake: Subscribe = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** `onJump` reports when the time may have moved without the timers. */
export const createClock = (
  now = () => new Date(),
  onJump = onWake,
): Clock => ({
  now,
  at: (instant, callback) => {
    const check = () => {
      clearTimeout(timer);
      const remainingMs = instant.getTime() - now().getTime();
      if (remainingMs > 0) {
        timer = setTimeout(check, Math.min(remainingMs, RECHECK_MS));
      } else {
        stopListening();
        callback();
      }
    };
    let timer = setTimeout(check, 0);
    const stopListening = onJump(check);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  },
});
