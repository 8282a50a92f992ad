import type { PictureFilter } from '@trail-camera/contract/gallery';
import type { Picture } from '@trail-camera/contract/pictures';
import { groupIntoSequences } from '@trail-camera/contract/sequences';
import { addHours, startOfHour } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import { PAGE_SIZE, usePictureList } from '../../offline/usePictureList';
import { insertPicture } from './insertPicture';

const MARGIN_HOURS = 3;

/** The range starts on a full hour, so that neighbouring pictures share one request. */
function getSurroundingFilter({ cameraId, effectiveCapturedAt }: Picture): Partial<PictureFilter> {
  const hour = startOfHour(effectiveCapturedAt);
  return {
    cameraId,
    from: addHours(hour, -MARGIN_HOURS).toISOString(),
    to: addHours(hour, MARGIN_HOURS + 1).toISOString(),
  };
}

/** Returns the sequence of `picture`, newest first, as far as it lies within `MARGIN_HOURS` of it. */
export function useSequence(picture: Picture): Picture[] {
  const { pictures, hasMore, loadMore } = usePictureList(getSurroundingFilter(picture));
  const loadNextPage = useEffectEvent(loadMore);

  useEffect(() => {
    if (hasMore && pictures.length >= PAGE_SIZE) {
      loadNextPage();
    }
  }, [hasMore, pictures.length]);

  return (
    groupIntoSequences(insertPicture(pictures, picture)).find((group) => group.includes(picture)) ?? [picture]
  );
}
