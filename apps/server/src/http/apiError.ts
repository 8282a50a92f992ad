import type { ErrorCode } from '@trail-camera/contract/errors';

/** A refusal that reaches the client with its `code` and `message`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** One answer for a missing resource and for one outside the user's memberships, so that neither is revealed. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'the requested id matches nothing that this user can access');
}
