import { useEffect } from 'react';
import { useStoredValue } from '../../offline/useStoredValue';

/** Returns a query's `data`, or until it arrives the one that was last stored under `key`. */
export function useLastResponse<Data>(key: string, data: Data | undefined): Data | undefined {
  const [stored, setStored] = useStoredValue<{ data: Data } | undefined>(key, undefined);
  useEffect(() => {
    if (data !== undefined) {
      setStored({ data });
    }
  }, [data, setStored]);
  return data === undefined ? stored?.data : data;
}
