import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Calls `onChange` each minute, and when the app returns from the background, where timers stand still. */
export function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the minute's last millisecond, so that "5 minutes ago" is never rounded down to 4. */
function getEndOfMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS + MINUTE_MS - 1;
}

/** Returns the time in epoch milliseconds, and renders again each minute so that relative times stay true. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getEndOfMinute);
}
