import { api, type API_TAGS } from '../api/api';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that reloads the queries with `tags`, and resolves once their requests have ended. */
export function useRefreshTags(tags: (typeof API_TAGS)[number][]): () => Promise<unknown> {
  const dispatch = useAppDispatch();

  return () => {
    dispatch(api.util.invalidateTags(tags));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
