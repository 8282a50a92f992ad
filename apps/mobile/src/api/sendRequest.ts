import { ofetch, type FetchOptions } from 'ofetch';
import { createNetworkError, createResponseError, type ApiError } from './apiError';

export const DEFAULT_TIMEOUT_MS = 10_000;

export type ApiRequest = Pick<FetchOptions, 'body' | 'query' | 'headers'> & {
  /** Relative to `/api`, for example `/locations`. */
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  timeoutMs?: number;
};

export type ApiResult<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

type RequestContext = { serverUrl: string; token: string | undefined; signal?: AbortSignal };

/** On Android, Expo's `fetch` never settles the read of a body that is aborted or cut off. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The request was aborted'))),
  );
}

/** Never rejects. `data` is null for a response without a body. */
export async function sendRequest(
  { url, timeoutMs = DEFAULT_TIMEOUT_MS, headers, ...options }: ApiRequest,
  { serverUrl, token, signal }: RequestContext,
): Promise<ApiResult<unknown>> {
  const requestHeaders = new Headers(headers);
  if (token) {
    requestHeaders.set('authorization', `Bearer ${token}`);
  }
  // The `timeout` option of ofetch ends with the response headers; on a weak signal the body stalls too.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  signal?.addEventListener('abort', () => controller.abort());
  try {
    const pendingResponse = ofetch.raw<unknown>(`${serverUrl}/api${url}`, {
      ...options,
      headers: requestHeaders,
      signal: controller.signal,
      retry: false,
      ignoreResponseError: true,
    });
    const response = await Promise.race([pendingResponse, rejectOnAbort(controller.signal)]);
    // A captive portal answers 200 with its HTML page.
    const isApiResponse = response.ok && !response.headers.get('content-type')?.includes('text/html');
    return isApiResponse
      ? { data: response._data ?? null }
      : { error: createResponseError(response.status, response._data) };
  } catch (error) {
    return {
      error: controller.signal.aborted
        ? createNetworkError('timeout', `${url} did not answer within timeoutMs=${timeoutMs}`)
        : createNetworkError('unreachable', String(error)),
    };
  } finally {
    clearTimeout(timer);
  }
}
