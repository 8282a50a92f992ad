import type { Location } from '@trail-camera/contract/locations';
import { useCallback } from 'react';
import type { Cache } from './cache/Cache';
import { useCacheSelector } from './cache/useCacheSelector';
import { cacheApi, HAS_LOADED_LOCATIONS_KEY } from './cacheEndpoints';
import { getLoadState, type LoadState } from './loadState';
import { sortByName } from './sortByName';
import { useStoredValue } from './useStoredValue';

function selectLocations(cache: Cache): Location[] {
  return sortByName(cache.locations.list());
}

/** Sorted by name. An empty list without `isLoading` or `error` means that the account has no location. */
export function useLocations(): LoadState & { locations: Location[] } {
  const query = cacheApi.useLoadLocationsQuery();
  const locations = useCacheSelector(selectLocations);
  const [hasLoaded] = useStoredValue(HAS_LOADED_LOCATIONS_KEY, false);
  return { locations, ...getLoadState(hasLoaded || locations.length > 0, query) };
}

/** `location` is undefined without `isLoading` or `error` if it was deleted or the membership ended. */
export function useLocation(locationId: string | undefined): LoadState & { location: Location | undefined } {
  const { locations, ...loadState } = useLocations();
  return { location: locations.find((location) => location.id === locationId), ...loadState };
}

/** For list items: it re-renders on a rename only, not on each new `latestPicture`. */
export function useLocationName(locationId = ''): string | undefined {
  return useCacheSelector(
    useCallback((cache: Cache) => cache.locations.find(locationId)?.name, [locationId]),
  );
}
