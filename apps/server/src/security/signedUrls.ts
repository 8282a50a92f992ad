import { idSchema } from '@trail-camera/contract/fields';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { createSignature, isSameSecret } from './signatures';

const URL_LIFETIME_MS = 15 * 60_000;

export const signedQuerySchema = z.object({
  userId: idSchema,
  /** Milliseconds since the epoch. */
  expires: z.coerce.number().int(),
  signature: z.string(),
});

export type UrlDependencies = Dependencies<'settings' | 'clock'>;

/** Returns a URL of `path` that stands in for the Bearer header of `userId` until `expiresAt`. */
export function createSignedUrl(
  { settings, clock }: UrlDependencies,
  userId: string,
  path: string,
  lifetimeMs = URL_LIFETIME_MS,
): { url: string; expiresAt: string } {
  const expires = clock.now().getTime() + lifetimeMs;
  const signature = createSignature(settings.signingSecret, ['signedUrl', path, userId, expires]);
  return {
    url: `${settings.publicUrl}${path}?userId=${userId}&expires=${expires}&signature=${signature}`,
    expiresAt: new Date(expires).toISOString(),
  };
}

/** Returns the user that the request's URL was signed for. The caller still checks that user's permission. */
export function verifySignedUrl(
  { settings, clock }: UrlDependencies,
  request: { url: string; query: z.infer<typeof signedQuerySchema> },
): string {
  const { userId, expires, signature } = request.query;
  const [path = ''] = request.url.split('?');
  if (
    !isSameSecret(signature, createSignature(settings.signingSecret, ['signedUrl', path, userId, expires]))
  ) {
    throw new ApiError('forbidden', 'signature does not match the URL');
  }
  if (expires <= clock.now().getTime()) {
    throw new ApiError('forbidden', `URL expired at ${new Date(expires).toISOString()}`);
  }
  return userId;
}
