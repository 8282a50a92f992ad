import type { Picture } from '@trail-camera/contract/pictures';
import { isOlder } from '../../offline/cache/cursor';

/** Returns `pictures`, sorted newest first, with `picture` at its position, whether or not they held it. */
export function insertPicture(pictures: Picture[], picture: Picture): Picture[] {
  return [
    ...pictures.filter((candidate) => isOlder(picture, candidate)),
    picture,
    ...pictures.filter((candidate) => isOlder(candidate, picture)),
  ];
}
