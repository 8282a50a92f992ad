import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { resourceSchema } from '@trail-camera/contract/liveEvents';
import { serverReachabilityChanged } from '../store/connectionSlice';
import type { StoreDependencies } from '../store/dependencies';
import { sessionExpired, type SessionState } from '../store/sessionSlice';
import { createNetworkError, type ApiError } from './apiError';
import { sendRequest, type ApiRequest, type ApiResult } from './sendRequest';

/** The contract's resources, and the lists that are mirrored in SQLite. */
export const API_TAGS = [
  ...resourceSchema.options,
  'locations',
  'cameras',
  'pictures',
  'pictureCounts',
] as const;

type QueryContext = Pick<BaseQueryApi, 'dispatch' | 'getState' | 'extra'> & { signal?: AbortSignal };

/** Sends `request` in the current session, and records what its outcome says about session and connection. */
export async function requestApi<Data>(
  request: ApiRequest,
  { dispatch, getState, extra, signal }: QueryContext,
): Promise<ApiResult<Data>> {
  const getToken = (): string | undefined => (getState() as { session: SessionState }).session.current?.token;
  const token = getToken();
  const { serverUrl } = extra as StoreDependencies;
  const result = await sendRequest(request, { serverUrl, token, signal });
  // A late response must not reach the cache of the next account.
  if (signal?.aborted || getToken() !== token) {
    return { error: createNetworkError('unreachable', `${request.url} was aborted or its session ended`) };
  }
  dispatch(serverReachabilityChanged(result.error?.kind !== 'network'));
  if (token && result.error?.code === 'unauthenticated') {
    dispatch(sessionExpired());
  }
  return result as ApiResult<Data>;
}

const baseQuery: BaseQueryFn<string | ApiRequest, unknown, ApiError> = (request, queryApi) =>
  requestApi(typeof request === 'string' ? { url: request } : request, queryApi);

/** Features add their endpoints with `api.injectEndpoints`. */
export const api = createApi({ baseQuery, tagTypes: API_TAGS, endpoints: () => ({}) });
