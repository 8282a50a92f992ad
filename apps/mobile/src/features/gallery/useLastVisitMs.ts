import { useIsFocused } from '@react-navigation/native';
import type { Picture } from '@trail-camera/contract/pictures';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStoredValue } from '../../offline/useStoredValue';
import { getNewestReceivedAtMs } from './grid/useHeldArrivals';

/**
 * Returns the receive time of the newest picture that the user saw on the previous visit. A visit lasts
 * until the app goes to the background, so the marks survive opening a picture.
 */
export function useLastVisitMs(pictures: Picture[], isFiltered: boolean): number {
  const [seenUntilMs, setSeenUntilMs] = useStoredValue<number | null>('gallery.seenUntilMs', null);
  const [lastVisitMs, setLastVisitMs] = useState(() => seenUntilMs ?? Date.now());
  const isFocused = useIsFocused();

  useEffect(() => {
    const newestReceivedAtMs = getNewestReceivedAtMs(pictures);
    const isVisible = isFocused && AppState.currentState !== 'background';
    // A filtered list hides other arrivals, which therefore stay unseen.
    if (isVisible && !isFiltered && newestReceivedAtMs > (seenUntilMs ?? 0)) {
      setSeenUntilMs(newestReceivedAtMs);
    }
  }, [pictures, isFocused, isFiltered, seenUntilMs, setSeenUntilMs]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && seenUntilMs !== null) {
        setLastVisitMs(seenUntilMs);
      }
    });
    return () => subscription.remove();
  }, [seenUntilMs]);

  return lastVisitMs;
}
