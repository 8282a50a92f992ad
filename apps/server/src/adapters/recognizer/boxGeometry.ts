import type { Region } from 'sharp';
import type { RecognizedSubject } from './speciesRecognizer';

export type SubjectBox = RecognizedSubject['box'];

export type ImageSize = { width: number; height: number };

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the part of the rectangle that lies inside the image. All values are on a 0-1 scale. */
export function createClippedBox(left: number, top: number, right: number, bottom: number): SubjectBox {
  const x = clamp(left, 0, 1);
  const y = clamp(top, 0, 1);
  return [x, y, clamp(right, x, 1) - x, clamp(bottom, y, 1) - y];
}

export function getBoxArea([, , w, h]: SubjectBox): number {
  return w * h;
}

export function getIntersectionOverUnion(first: SubjectBox, second: SubjectBox): number {
  const overlapWidth = Math.min(first[0] + first[2], second[0] + second[2]) - Math.max(first[0], second[0]);
  const overlapHeight = Math.min(first[1] + first[3], second[1] + second[3]) - Math.max(first[1], second[1]);
  if (overlapWidth <= 0 || overlapHeight <= 0) {
    return 0;
  }
  const overlapArea = overlapWidth * overlapHeight;
  return overlapArea / (getBoxArea(first) + getBoxArea(second) - overlapArea);
}

/** Returns the longer side of `box`, in pixels. */
export function getSquareSide([, , w, h]: SubjectBox, { width, height }: ImageSize): number {
  return Math.max(w * width, h * height);
}

/** Extends `box` to a square around its centre and clips it. The result has at least one pixel. */
export function getSquareRegion(box: SubjectBox, size: ImageSize): Region {
  const [x, y, w, h] = box;
  const halfSide = getSquareSide(box, size) / 2;
  const centerX = (x + w / 2) * size.width;
  const centerY = (y + h / 2) * size.height;
  const left = clamp(Math.round(centerX - halfSide), 0, size.width - 1);
  const top = clamp(Math.round(centerY - halfSide), 0, size.height - 1);
  return {
    left,
    top,
    width: clamp(Math.round(centerX + halfSide), left + 1, size.width) - left,
    height: clamp(Math.round(centerY + halfSide), top + 1, size.height) - top,
  };
}
