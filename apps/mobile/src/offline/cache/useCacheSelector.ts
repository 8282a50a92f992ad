import { useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { useStoreDependencies } from '../../store/hooks';
import type { Cache } from './Cache';

function createSnapshotReader<Result>(
  cache: Cache,
  select: (cache: Cache) => Result,
  isEqual: (first: Result, second: Result) => boolean,
): () => Result {
  let revision = cache.getRevision();
  let result = select(cache);
  return () => {
    if (revision !== cache.getRevision()) {
      revision = cache.getRevision();
      const nextResult = select(cache);
      result = isEqual(result, nextResult) ? result : nextResult;
    }
    return result;
  };
}

/** Re-runs `select`, which must be memoized, after each cache write, and re-renders if its result differs. */
export function useCacheSelector<Result>(
  select: (cache: Cache) => Result,
  isEqual: (first: Result, second: Result) => boolean = shallowEqual,
): Result {
  const { cache } = useStoreDependencies();
  const getSnapshot = useMemo(() => createSnapshotReader(cache, select, isEqual), [cache, select, isEqual]);
  return useSyncExternalStore(cache.subscribe, getSnapshot);
}
