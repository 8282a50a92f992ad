import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** Returns 128 bits as lower-case hex. `parts` starts with a purpose, so that a signature has one use. */
export function createSignature(secret: string, parts: (string | number)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

/** Compares in constant time. Hashing first gives both sides the same length. */
export function isSameSecret(received: string, expected: string): boolean {
  const receivedHash = createHash('sha256').update(received).digest();
  const expectedHash = createHash('sha256').update(expected).digest();
  return timingSafeEqual(receivedHash, expectedHash);
}
