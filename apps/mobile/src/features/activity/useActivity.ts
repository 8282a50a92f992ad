import { useIsFocused } from '@react-navigation/native';
import type { Activity, ActivityQuery } from '@trail-camera/contract/activity';
import { api } from '../../api/api';
import type { LoadState } from '../../offline/loadState';
import { useLastResponse } from '../../offline/useLastResponse';

type ActivityState = {
  /** The server's answer to the query, else its last answer to the same query. */
  activity: Activity | undefined;
  /** The latest request failed, so `activity` may be out of date. */
  isStale: boolean;
} & LoadState;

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
  const request = useGetActivityQuery(query, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  const { data: activity, ...loadState } = useLastResponse(`activity:${JSON.stringify(query)}`, request);
  return { activity, isStale: request.error !== undefined, ...loadState };
}
