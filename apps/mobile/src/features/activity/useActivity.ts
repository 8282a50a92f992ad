import { useIsFocused } from '@react-navigation/native';
import type { Activity, ActivityQuery } from '@trail-camera/contract/activity';
import { useEffect } from 'react';
import { api } from '../../api/api';
import { useStoredValue } from '../../offline/useStoredValue';

type StoredResult = { queryKey: string; activity: Activity };

interface ActivityState {
  /** The server's answer to the query, else the stored last result if it is for the same query. */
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
  const queryKey = JSON.stringify(query);
  const [storedResult, storeResult] = useStoredValue<StoredResult | null>('activity.lastResult', null);
  // The tab stays mounted, and would otherwise reload behind other screens for every new picture.
  const { currentData, error, refetch } = useGetActivityQuery(query, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });

  useEffect(() => {
    if (currentData) {
      storeResult({ queryKey, activity: currentData });
    }
  }, [currentData, queryKey, storeResult]);

  const storedActivity = storedResult?.queryKey === queryKey ? storedResult.activity : undefined;
  return { activity: currentData ?? storedActivity, error, refresh: refetch };
}
