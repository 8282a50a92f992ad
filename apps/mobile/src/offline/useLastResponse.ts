import { useEffect } from 'react';
import { getLoadState, type LoadState } from './loadState';
import { useStoredValue } from './useStoredValue';

type QueryResult = Parameters<typeof getLoadState>[1] & { currentData?: unknown };

/** Returns the query's data, or until it arrives the response that was last stored under `key`. */
export function useLastResponse<Query extends QueryResult>(
  key: string,
  query: Query,
): LoadState & { data: Query['currentData'] | undefined } {
  const { currentData } = query;
  // The wrapper tells a stored null from a missing value.
  const [stored, setStored] = useStoredValue<{ data: unknown } | undefined>(key, undefined);
  useEffect(() => {
    // A write makes every cache selector run again, and many rows can mount with the same query.
    if (currentData !== undefined && JSON.stringify(currentData) !== JSON.stringify(stored?.data)) {
      setStored({ data: currentData });
    }
  }, [currentData, stored, setStored]);

  const data = currentData === undefined ? stored?.data : currentData;
  return { data, ...getLoadState(data !== undefined, query) };
}
