import type { Picture } from '@trail-camera/contract/pictures';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { PictureList } from '../../../offline/usePictureList';

/** What the list held when the hold began. */
type Snapshot = { newestReceivedAtMs: number; oldestCapturedAtMs: number };

export function getNewestReceivedAtMs(pictures: Picture[]): number {
  return pictures.reduce((newest, picture) => Math.max(newest, Date.parse(picture.receivedAt)), 0);
}

function takeSnapshot(pictures: Picture[]): Snapshot {
  const oldestPicture = pictures.at(-1);
  return {
    newestReceivedAtMs: getNewestReceivedAtMs(pictures),
    oldestCapturedAtMs: oldestPicture ? Date.parse(oldestPicture.effectiveCapturedAt) : Infinity,
  };
}

/** Pages that load below the snapshot move nothing, so they are not arrivals. */
function isArrival(picture: Picture, snapshot: Snapshot): boolean {
  return (
    Date.parse(picture.receivedAt) > snapshot.newestReceivedAtMs &&
    Date.parse(picture.effectiveCapturedAt) >= snapshot.oldestCapturedAtMs
  );
}

/**
 * Leaves out the pictures that arrive while `isHolding`. In a grid, scroll anchoring is not enough:
 * one insertion moves every later tile of its day to the other column.
 */
export function useHeldArrivals(
  { pictures, retainRows }: PictureList,
  isHolding: boolean,
): { shownPictures: Picture[]; heldCount: number } {
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  if (isHolding !== (snapshot !== null)) {
    setSnapshot(isHolding ? takeSnapshot(pictures) : null);
  }
  // Many arrivals would otherwise push the rows on screen out of the loaded pages.
  const retainCurrentRows = useEffectEvent(retainRows);
  const lastPictureId = pictures.at(-1)?.id;
  useEffect(() => {
    if (isHolding) {
      retainCurrentRows();
    }
  }, [isHolding, lastPictureId]);

  const shownPictures = useMemo(
    () => (snapshot ? pictures.filter((picture) => !isArrival(picture, snapshot)) : pictures),
    [pictures, snapshot],
  );
  return { shownPictures, heldCount: pictures.length - shownPictures.length };
}
