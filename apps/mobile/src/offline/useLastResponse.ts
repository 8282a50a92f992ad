import { useEffect } from 'react';
import { getLoadState, type LoadState } from './loadState';
import { useStoredValue } from './useStoredValue';

type Query<Data> = Parameters<typeof getLoadState>[1] & { currentData?: Data };

/** Returns the query's data, or until it arrives the response that was last stored under `key`. */
export function useLastResponse<Data>(
  key: string,
  query: Query<Data>,
): LoadState & { data: Data | undefined } {
  const { currentData } = query;
  // The wrapper tells a stored null from a missing value.
  const [stored, setStored] = useStoredValue<{ data: Data } | undefined>(key, undefined);
  useEffect(() => {
    if (currentData !== undefined) {
      setStored({ data: currentData });
    }
  }, [currentData, setStored]);

  const data = currentData === undefined ? stored?.data : currentData;
  return { data, ...getLoadState(data !== undefined, query) };
}
