import { BYTES_PER_MEGABYTE } from '@trail-camera/contract/limits';

/** Rounds up, so that a size just past a limit does not read as the limit itself. */
export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}
