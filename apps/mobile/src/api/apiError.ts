import { errorResponseSchema, type ErrorCode } from '@trail-camera/contract/errors';

/** `isRetryable` says whether the same request can succeed later. */
export type ApiError =
  | { kind: 'network'; code: 'unreachable' | 'timeout'; message: string; isRetryable: true }
  | { kind: 'response'; code: ErrorCode; message: string; isRetryable: boolean };

export function createNetworkError(code: 'unreachable' | 'timeout', message: string): ApiError {
  return { kind: 'network', code, message, isRetryable: true };
}

/** A body that is not an `ErrorResponse` comes from a proxy or a captive portal, not from the API. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { data } = errorResponseSchema.safeParse(body);
  if (data) {
    return { kind: 'response', ...data, isRetryable: status === 429 || status >= 500 };
  }
  const message = `HTTP status ${status} without an ErrorResponse body`;
  return status === 413
    ? { kind: 'response', code: 'payload_too_large', message, isRetryable: false }
    : createNetworkError('unreachable', message);
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error && 'isRetryable' in error;
}

/** Narrows a caught value or the `error` of an RTK Query result. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error)
    ? error
    : { kind: 'response', code: 'internal_error', message: String(error), isRetryable: true };
}
