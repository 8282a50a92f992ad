import type { PictureFilter } from '@trail-camera/contract/gallery';
import type { Picture } from '@trail-camera/contract/pictures';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { usePictureList } from '../../offline/usePictureList';
import { comparePictures, insertPicture } from './pictureOrder';

const PRELOAD_DISTANCE = 5;

/**
 * Returns the pictures to swipe through: those of `filter`, or without one those of the same camera.
 * `picture` stays among them when a star or a correction takes it out of the filter.
 */
export function usePages(picture: Picture, filter: Partial<PictureFilter> | undefined): Picture[] {
  const { pictures, hasMore, loadMore } = usePictureList(filter ?? { cameraId: picture.cameraId });
  // A live arrival would shift every index and thereby reset the zoom, so it waits for the next visit.
  const [newestPicture] = useState(pictures[0]);
  const pages = useMemo(
    () =>
      insertPicture(
        pictures.filter((candidate) => !newestPicture || comparePictures(candidate, newestPicture) >= 0),
        picture,
      ),
    [pictures, newestPicture, picture],
  );

  // A picture from a link can lie far beyond the loaded pages, which must not all be requested for it.
  const index = pictures.indexOf(picture);
  const isNearEnd = index >= 0 && index >= pictures.length - PRELOAD_DISTANCE;
  const loadNextPage = useEffectEvent(loadMore);
  useEffect(() => {
    if (hasMore && isNearEnd) {
      loadNextPage();
    }
  }, [hasMore, isNearEnd, index]);

  return pages;
}
