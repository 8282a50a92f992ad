const INVALID_SEGMENTS = ['', '.', '..'];

/** Throws for a key that could name the whole store or a path outside it. */
export function validateFileKey(key: string): string {
  if (key.split('/').some((segment) => INVALID_SEGMENTS.includes(segment))) {
    throw new Error(`file key must not have an empty, "." or ".." segment, received "${key}"`);
  }
  return key;
}
