import { useIsFocused } from '@react-navigation/native';
import type { Activity, ActivityQuery } from '@trail-camera/contract/activity';
import { api } from '../../api/api';
import { useLastResponse } from '../cameras/useLastResponse';

interface ActivityState {
  /** The server's answer to the query, else its last answer to the same query. */
  activity: Activity | undefined;
  error: unknown;
  refresh: () => PromiseLike<unknown>;
}

const { useGetActivityQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getActivity: build.query<Activity, ActivityQuery>({
      query: (query) => ({ url: '/activity', query }),
      providesTags: ['activity'],
    }),
  }),
});

export function useActivity(query: ActivityQuery): ActivityState {
  // The tab stays mounted, and would otherwise reload behind other screens for every new picture.
  const { currentData, error, refetch } = useGetActivityQuery(query, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  const activity = useLastResponse(`activity.${JSON.stringify(query)}`, currentData);
  return { activity, error, refresh: refetch };
}
