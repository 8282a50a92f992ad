import { hash, verify } from '@node-rs/argon2';

// Keyboards encode an umlaut as one code point or as two. NFKC makes both the same password.

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
