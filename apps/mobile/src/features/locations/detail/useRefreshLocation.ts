import { api } from '../../../api/api';
import { useAppDispatch } from '../../../store/hooks';

/** Returns a function that reloads every section, and resolves once their requests have ended. */
export function useRefreshLocation(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags(['locations', 'cameras', 'pictures', 'members', 'invites']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
