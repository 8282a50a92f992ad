import { startOfToday } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Re-renders after midnight: hunters leave the app open overnight, and "Today" must move with the date. */
export function useTodayStartMs(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
}
