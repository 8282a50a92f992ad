import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  already_member: 409,
  device_taken: 409,
  camera_offline: 409,
  unsupported_camera: 409,
  link_invalid: 410,
  invite_invalid: 410,
  payload_too_large: 413,
  range_not_satisfiable: 416,
  device_unknown: 422,
  image_invalid: 422,
  rate_limited: 429,
  internal_error: 500,
  device_backend_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  /** Technical English for developers. The app shows its own text for `code`. */
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
