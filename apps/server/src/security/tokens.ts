import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits, safe in a URL. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are stored only as this hash. They are random, so a fast hash suffices. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
