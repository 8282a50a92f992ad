import { getPictureSpeciesCodes } from '@trail-camera/contract/detections';
import type { Picture } from '@trail-camera/contract/pictures';
import { groupIntoSequences } from '@trail-camera/contract/sequences';
import { EMPTY_SPECIES_CODE } from '@trail-camera/contract/species';
import { startOfDay } from 'date-fns';
import { shallowEqual } from 'react-redux';

export type DayHeaderItem = {
  type: 'dayHeader';
  key: string;
  dayStartMs: number;
  pictureCount: number;
  newCount: number;
  /** The next page may hold more pictures of this day. */
  isIncomplete: boolean;
};

/** `picture` is shown for `members`: itself, or its whole sequence. */
type TileItem = { type: 'tile'; key: string; picture: Picture; members: Picture[]; isNew: boolean };

export type EmptyCountItem = {
  type: 'emptyCount';
  key: string;
  dayStartMs: number;
  emptyCount: number;
  isExpanded: boolean;
};

export type GalleryItem = DayHeaderItem | TileItem | EmptyCountItem;

type GalleryItemOptions = {
  stacksSequences: boolean;
  hidesEmptyPictures: boolean;
  /** The days whose empty pictures the user has revealed. */
  expandedDayStartsMs: number[];
  /** Pictures received after this time are new. */
  lastVisitMs: number;
  hasMore: boolean;
};

export function isEmptyPicture(picture: Picture): boolean {
  return getPictureSpeciesCodes(picture).includes(EMPTY_SPECIES_CODE);
}

/** Grows with the size of the animals in the frame and the model's confidence. */
function getSubjectScore({ detections }: Picture): number {
  return detections.reduce(
    (sum, { box, confidence }) => sum + (box ? box.w * box.h * (confidence ?? 0) : 0),
    0,
  );
}

/** A favourite wins, then the clearest view of the animals. */
export function selectBestPicture(pictures: Picture[]): Picture {
  return pictures.reduce((best, picture) => {
    const difference =
      Number(picture.isFavourite) - Number(best.isFavourite) ||
      getSubjectScore(picture) - getSubjectScore(best);
    return difference > 0 ? picture : best;
  });
}

function buildDayItems(
  dayStartMs: number,
  groups: Picture[][],
  isIncomplete: boolean,
  options: GalleryItemOptions,
): GalleryItem[] {
  const isNew = (picture: Picture): boolean =>
    picture.source !== 'import' && Date.parse(picture.receivedAt) > options.lastVisitMs;
  const tiles = groups.map((members): TileItem => {
    const picture = selectBestPicture(members);
    return { type: 'tile', key: picture.id, picture, members, isNew: members.some(isNew) };
  });
  const isHidden = (tile: TileItem): boolean => options.hidesEmptyPictures && isEmptyPicture(tile.picture);
  const shownTiles = tiles.filter((tile) => !isHidden(tile));
  const hiddenTiles = tiles.filter(isHidden);

  const items: GalleryItem[] = [
    {
      type: 'dayHeader',
      key: `dayHeader-${dayStartMs}`,
      dayStartMs,
      pictureCount: groups.flat().length,
      newCount: shownTiles.flatMap((tile) => tile.members).filter(isNew).length,
      isIncomplete,
    },
    ...shownTiles,
  ];
  if (hiddenTiles.length === 0) {
    return items;
  }
  const isExpanded = options.expandedDayStartsMs.includes(dayStartMs);
  return [
    ...items,
    {
      type: 'emptyCount',
      key: `emptyCount-${dayStartMs}`,
      dayStartMs,
      emptyCount: hiddenTiles.length,
      isExpanded,
    },
    ...(isExpanded ? hiddenTiles : []),
  ];
}

/** Turns `pictures`, sorted newest first, into list items. A stack belongs to the day of its newest picture. */
export function buildGalleryItems(pictures: Picture[], options: GalleryItemOptions): GalleryItem[] {
  const groups = options.stacksSequences
    ? groupIntoSequences(pictures)
    : pictures.map((picture) => [picture]);
  const days: { dayStartMs: number; groups: Picture[][] }[] = [];
  for (const group of groups) {
    const capturedAtMs = Math.max(...group.map((picture) => Date.parse(picture.effectiveCapturedAt)));
    const day = days.at(-1);
    if (day && capturedAtMs >= day.dayStartMs) {
      day.groups.push(group);
    } else {
      days.push({ dayStartMs: startOfDay(capturedAtMs).getTime(), groups: [group] });
    }
  }
  return days.flatMap((day) =>
    buildDayItems(day.dayStartMs, day.groups, options.hasMore && day === days.at(-1), options),
  );
}

/** Items are rebuilt after each change; the list re-renders only those that differ. */
export function areItemsEqual(first: GalleryItem, second: GalleryItem): boolean {
  return first.type === 'tile' && second.type === 'tile'
    ? first.isNew === second.isNew && shallowEqual(first.members, second.members)
    : shallowEqual(first, second);
}
