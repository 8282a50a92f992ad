import { useCallback } from 'react';
import { useStoreDependencies } from '../store/hooks';
import type { Cache } from './cache/Cache';
import { useCacheSelector } from './cache/useCacheSelector';

/** Like `useState` for a small JSON value that survives restarts. It is per account and erased on sign-out. */
export function useStoredValue<Value>(key: string, defaultValue: Value): [Value, (value: Value) => void] {
  const { cache } = useStoreDependencies();
  const storedValue = useCacheSelector(
    useCallback(({ storedValues }: Cache) => storedValues.find(key), [key]),
  );
  const setValue = useCallback(
    (value: Value) => cache.write(() => cache.storedValues.upsert(key, value)),
    [cache, key],
  );
  return [storedValue === undefined ? defaultValue : (storedValue as Value), setValue];
}
