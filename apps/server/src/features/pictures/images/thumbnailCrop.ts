import type { Box } from '@trail-camera/contract/detections';
import type { Region } from 'sharp';

export const THUMBNAIL_ASPECT_RATIO = 4 / 3;

/** The crop's size in multiples of the subjects' size. */
const PADDING_FACTOR = 1.5;
/** A narrower crop would lose the surroundings and show the preview's pixels. */
const MIN_WIDTH_FRACTION = 0.36;

type Span = { center: number; length: number };

function getSpan(starts: number[], ends: number[], frameLength: number): Span {
  const start = Math.min(...starts) * frameLength;
  const end = Math.max(...ends) * frameLength;
  return { center: (start + end) / 2, length: end - start };
}

function getOffset(center: number, length: number, frameLength: number): number {
  return Math.min(Math.max(Math.round(center - length / 2), 0), frameLength - length);
}

/** In a wide frame, a crop centred between two distant animals would show neither, so the largest is chosen. */
function chooseSubjects(boxes: Box[], maxWidthFraction: number): Box[] {
  if (boxes.length === 0) {
    return [{ x: 0, y: 0, w: 1, h: 1 }];
  }
  const spanFraction =
    Math.max(...boxes.map((box) => box.x + box.w)) - Math.min(...boxes.map((box) => box.x));
  const largestFirst = boxes.toSorted((first, second) => second.w * second.h - first.w * first.h);
  return spanFraction > maxWidthFraction ? largestFirst.slice(0, 1) : boxes;
}

/** Returns a 4:3 region of `frame`, in pixels, around `boxes`. Without a box it is the largest such region. */
export function getThumbnailCrop(frame: { width: number; height: number }, boxes: Box[]): Region {
  const maxWidth = Math.min(frame.width, frame.height * THUMBNAIL_ASPECT_RATIO);
  const subjects = chooseSubjects(boxes, maxWidth / frame.width);
  const horizontal = getSpan(
    subjects.map((box) => box.x),
    subjects.map((box) => box.x + box.w),
    frame.width,
  );
  const vertical = getSpan(
    subjects.map((box) => box.y),
    subjects.map((box) => box.y + box.h),
    frame.height,
  );
  const paddedWidth = Math.max(horizontal.length, vertical.length * THUMBNAIL_ASPECT_RATIO) * PADDING_FACTOR;
  const width = Math.ceil(Math.min(Math.max(paddedWidth, frame.width * MIN_WIDTH_FRACTION), maxWidth));
  const height = Math.min(Math.ceil(width / THUMBNAIL_ASPECT_RATIO), frame.height);
  return {
    left: getOffset(horizontal.center, width, frame.width),
    top: getOffset(vertical.center, height, frame.height),
    width,
    height,
  };
}
