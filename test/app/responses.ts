import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@trail-camera/contract/errors';

export function jsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });
}

export function errorResponse(code: ErrorCode): Response {
  return jsonResponse({ code, message: `Fake server error "${code}"` }, HTTP_STATUS_BY_ERROR_CODE[code]);
}

/** A route handler that leaves its request outstanding. */
export function neverRespond(): Promise<never> {
  return new Promise(() => undefined);
}
