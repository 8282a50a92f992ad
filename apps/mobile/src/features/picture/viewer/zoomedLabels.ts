import { clamp } from 'react-native-reanimated';
import {
  isOverlapping,
  type PlacedLabel,
  type Rectangle,
  ROW_HEIGHT,
  scaleBox,
  type Size,
} from './labelLayout';

/** The picture is scaled about its centre, and then translated. */
export type Zoom = { scale: number; translateX: number; translateY: number };

export const NO_ZOOM: Zoom = { scale: 1, translateX: 0, translateY: 0 };

function clampRectangle(rectangle: Rectangle, area: Rectangle): Rectangle {
  'worklet';
  return {
    ...rectangle,
    x: clamp(rectangle.x, area.x, area.x + area.width - rectangle.width),
    y: clamp(rectangle.y, area.y, area.y + area.height - rectangle.height),
  };
}

/**
 * Returns the rectangle of each label, relative to the zoomed picture. A label stays inside `visibleArea`
 * while its box reaches into it. `visibleArea` is relative to the picture of `size` before any zoom.
 */
export function getZoomedLabelRectangles(
  labels: PlacedLabel[],
  size: Size,
  visibleArea: Rectangle,
  { scale, translateX, translateY }: Zoom,
): Rectangle[] {
  'worklet';
  const zoomedSize = { width: size.width * scale, height: size.height * scale };
  const area = {
    ...visibleArea,
    x: visibleArea.x + (zoomedSize.width - size.width) / 2 - translateX,
    y: visibleArea.y + (zoomedSize.height - size.height) / 2 - translateY,
  };
  const rectangles = labels.map(({ rectangle, anchor }) => ({
    ...rectangle,
    x: rectangle.x + anchor.x * (scale - 1),
    y: rectangle.y + anchor.y * (scale - 1),
  }));

  labels.forEach(({ box }, index) => {
    const rectangle = rectangles[index];
    if (!rectangle || !isOverlapping(scaleBox(box, zoomedSize), area)) {
      return;
    }
    const clamped = clampRectangle(rectangle, area);
    // Labels that meet at an edge stack towards the centre.
    const step = clamped.y < area.y + area.height / 2 ? ROW_HEIGHT : -ROW_HEIGHT;
    while (rectangles.some((other) => other !== rectangle && isOverlapping(other, clamped))) {
      clamped.y += step;
    }
    rectangles[index] = clamped;
  });
  return rectangles;
}
