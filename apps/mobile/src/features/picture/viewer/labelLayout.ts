import type { Box } from '@trail-camera/contract/detections';
import { clamp } from 'react-native-reanimated';

export type Size = { width: number; height: number };
export type Rectangle = Size & { x: number; y: number };

export type BoxLabel = { id: string; text: string; box: Box };

/**
 * `anchor` is the point of `rectangle` that follows a zoom. The label keeps its size, so it stays within
 * its magnified rectangle, and labels that do not overlap at first never do.
 */
export type PlacedLabel = BoxLabel & { rectangle: Rectangle; anchor: { x: number; y: number } };

const LABEL_HEIGHT = 20;
const LABEL_PADDING = 18;
/** A generous average for 12-point Inter Semibold. Measuring the text would show the labels a frame late. */
const CHARACTER_WIDTH = 6.7;
const GAP = 2;
export const ROW_HEIGHT = LABEL_HEIGHT + GAP;

export function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  'worklet';
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function scaleBox({ x, y, w, h }: Box, frame: Size): Rectangle {
  'worklet';
  return { x: x * frame.width, y: y * frame.height, width: w * frame.width, height: h * frame.height };
}

/** Returns positions inside `frame` in tiers: those that touch `box` from outside, then rows ever further on. */
function listCandidateTiers(box: Rectangle, width: number, frame: Size): Rectangle[][] {
  const above = box.y - ROW_HEIGHT;
  const below = box.y + box.height + GAP;
  return Array.from({ length: Math.ceil(frame.height / ROW_HEIGHT) }, (_, tierIndex) => {
    const distance = tierIndex * ROW_HEIGHT;
    const tops = [above - distance, below + distance, above + distance];
    const lefts = [box.x, box.x + box.width - width];
    return tops.flatMap((top) =>
      lefts.map((left) => ({
        x: clamp(left, 0, frame.width - width),
        y: clamp(top, 0, frame.height - LABEL_HEIGHT),
        width,
        height: LABEL_HEIGHT,
      })),
    );
  });
}

/** Places `labels` in their order of importance. One for which no room is left is omitted. */
export function layOutLabels(labels: BoxLabel[], frame: Size): PlacedLabel[] {
  const placedLabels: PlacedLabel[] = [];
  const isFree = (candidate: Rectangle): boolean =>
    !placedLabels.some(({ rectangle }) => isOverlapping(rectangle, candidate));

  for (const label of labels) {
    const box = scaleBox(label.box, frame);
    const width = Math.min(Math.ceil(label.text.length * CHARACTER_WIDTH + LABEL_PADDING), frame.width);
    const otherBoxes = labels.filter((other) => other !== label).map((other) => scaleBox(other.box, frame));
    const candidates = listCandidateTiers(box, width, frame)
      .map((tier) => tier.filter(isFree))
      .find((tier) => tier.length > 0);
    const rectangle =
      candidates?.find((candidate) => !otherBoxes.some((other) => isOverlapping(other, candidate))) ??
      candidates?.[0];
    if (rectangle) {
      const anchor = {
        x: clamp(box.x, rectangle.x, rectangle.x + rectangle.width),
        y: clamp(box.y, rectangle.y, rectangle.y + rectangle.height),
      };
      placedLabels.push({ ...label, rectangle, anchor });
    }
  }
  return placedLabels;
}
