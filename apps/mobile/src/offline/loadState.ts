import { toApiError, type ApiError } from '../api/apiError';

/** The state of the request behind cached data. The data is usable whatever it says. */
export type LoadState = {
  /** Nothing is cached and the request is outstanding: show a skeleton. */
  isLoading: boolean;
  /** Nothing is cached and the request failed: show the error with a retry. */
  error: ApiError | null;
  /** Resolves when the request has ended; never rejects. */
  refresh: () => Promise<void>;
};

type QueryStatus = { error?: unknown; isFetching: boolean; refetch: () => Promise<unknown> };

export function getLoadState(hasData: boolean, { error, isFetching, refetch }: QueryStatus): LoadState {
  // While the server is unreachable, automatic retries leave the error in place instead of flashing a skeleton.
  const apiError = !hasData && error ? toApiError(error) : null;
  const isRetrying = isFetching && apiError?.kind === 'response';
  return {
    isLoading: !hasData && (!apiError || isRetrying),
    error: isRetrying ? null : apiError,
    refresh: async () => void (await refetch()),
  };
}
