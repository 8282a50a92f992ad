import type { Picture } from '@trail-camera/contract/pictures';

/** The gallery's order: newest first, then by descending id. */
export function comparePictures(first: Picture, second: Picture): number {
  const timeDifference = Date.parse(second.effectiveCapturedAt) - Date.parse(first.effectiveCapturedAt);
  return timeDifference || Number(second.id > first.id) - Number(second.id < first.id);
}

/** Returns the sorted `pictures` with `picture` at its position, whether or not they held it. */
export function insertPicture(pictures: Picture[], picture: Picture): Picture[] {
  return [...pictures.filter(({ id }) => id !== picture.id), picture].sort(comparePictures);
}
