import { startOfToday } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { subscribeToClock } from '../../i18n/useNow';

/** Re-renders after midnight: hunters leave the app open overnight, and "Today" must move with the date. */
export function useTodayStartMs(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
}
