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

/** Returns a 4:3 region of `frame`, in pixels, around `boxes`. Without a box it is the largest such region. */
export function getThumbnailCrop(frame: { width: number; height: number }, boxes: Box[]): Region {
  const subjects = boxes.length > 0 ? boxes : [{ x: 0, y: 0, w: 1, h: 1 }];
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
  const maxWidth = Math.min(frame.width, frame.height * THUMBNAIL_ASPECT_RATIO);
  const width = Math.ceil(Math.min(Math.max(paddedWidth, frame.width * MIN_WIDTH_FRACTION), maxWidth));
  const height = Math.min(Math.ceil(width / THUMBNAIL_ASPECT_RATIO), frame.height);
  return {
    left: getOffset(horizontal.center, width, frame.width),
    top: getOffset(vertical.center, height, frame.height),
    width,
    height,
  };
}
