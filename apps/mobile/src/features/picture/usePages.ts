import type { PictureFilter } from '@trail-camera/contract/gallery';
import type { Picture } from '@trail-camera/contract/pictures';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { isOlder } from '../../offline/cache/cursor';
import { usePictureList } from '../../offline/usePictureList';
import { isEmptyPicture } from '../gallery/grid/galleryItems';
import { useViewOptions } from '../gallery/useViewOptions';
import { insertPicture } from './insertPicture';

const PRELOAD_DISTANCE = 5;

/**
 * Returns the pictures to swipe through: those of `filter`, or without one those of the same camera.
 * `picture` stays among them when a star or a correction takes it out of the filter.
 */
export function usePages(picture: Picture, filter: Partial<PictureFilter> | undefined): Picture[] {
  const { pictures, hasMore, loadMore } = usePictureList(filter ?? { cameraId: picture.cameraId });
  const [{ hidesEmptyPictures }] = useViewOptions();
  // A user who opens an empty picture is looking through those too.
  const [skipsEmptyPictures] = useState(hidesEmptyPictures && !isEmptyPicture(picture));
  // A live arrival would shift every index and thereby reset the zoom, so it waits for the next visit.
  const [newestPicture] = useState(pictures[0]);
  const pages = useMemo(
    () =>
      insertPicture(
        pictures
          .filter((candidate) => !(newestPicture && isOlder(newestPicture, candidate)))
          .filter((candidate) => !(skipsEmptyPictures && isEmptyPicture(candidate))),
        picture,
      ),
    [pictures, newestPicture, skipsEmptyPictures, picture],
  );

  // A picture from a link can lie far beyond the loaded pages, which must not all be requested for it.
  const index = pages.indexOf(picture);
  const isNearEnd = pictures.includes(picture) && index >= pages.length - PRELOAD_DISTANCE;
  const loadNextPage = useEffectEvent(loadMore);
  useEffect(() => {
    if (hasMore && isNearEnd) {
      loadNextPage();
    }
  }, [hasMore, isNearEnd, index, pictures.length]);

  return pages;
}
