import type { Picture } from '@trail-camera/contract/pictures';

/** A position in the order of the gallery. */
export type Cursor = Pick<Picture, 'effectiveCapturedAt' | 'id'>;

export function toCursor({ effectiveCapturedAt, id }: Cursor): Cursor {
  return { effectiveCapturedAt, id };
}

export function isOlder(cursor: Cursor, otherCursor: Cursor): boolean {
  const differenceMs = Date.parse(cursor.effectiveCapturedAt) - Date.parse(otherCursor.effectiveCapturedAt);
  return differenceMs < 0 || (differenceMs === 0 && cursor.id < otherCursor.id);
}
