import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@trail-camera/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './apiError';

function createErrorResponse(error: FastifyError | ApiError, request: FastifyRequest): ErrorResponse {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message };
  }
  if (error.statusCode === 413) {
    const receivedSize = request.headers['content-length'] ?? 'more';
    const message = `body must be at most ${request.routeOptions.bodyLimit} bytes, received ${receivedSize}`;
    return { code: 'payload_too_large', message };
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return { code: 'invalid_request', message: error.message };
  }
  request.log.error({ err: error }, 'request failed');
  return { code: 'internal_error', message: `request ${request.id} failed` };
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = createErrorResponse(error, request);
  reply.code(HTTP_STATUS_BY_ERROR_CODE[response.code]).type('application/json').send(response);
}
