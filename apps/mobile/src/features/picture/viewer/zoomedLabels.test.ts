import { layOutLabels } from './labelLayout';
import { getZoomedLabelRectangles, NO_ZOOM } from './zoomedLabels';

const SIZE = { width: 400, height: 300 };
const VISIBLE_AREA = { x: 0, y: -250, width: 400, height: 800 };
/** Shows x from 600 to 1000 and y from 200 to 1000 of the zoomed picture. */
const CENTRED_ZOOM = { scale: 4, translateX: 0, translateY: 0 };
const LARGE_BOX = { x: 0.1, y: 0.1, w: 0.7, h: 0.8 };

function getRectangles(boxes, zoom) {
  const labels = boxes.map((box, index) => ({ id: String(index), text: 'Fox 90 %', box }));
  return getZoomedLabelRectangles(layOutLabels(labels, SIZE), SIZE, VISIBLE_AREA, zoom);
}

test('moves no label without a zoom', () => {
  expect(getRectangles([LARGE_BOX], NO_ZOOM)).toMatchObject([{ x: 40, y: 8 }]);
});

test('leaves a label at the corner of its box while that is visible', () => {
  const box = { x: 0.5, y: 0.5, w: 0.1, h: 0.1 };

  expect(getRectangles([box], CENTRED_ZOOM)).toMatchObject([{ x: 800, y: 572 }]);
});

test('holds a label at the edge of the visible area while its box is visible', () => {
  expect(getRectangles([LARGE_BOX], CENTRED_ZOOM)).toMatchObject([{ x: 600, y: 200 }]);
});

test('follows a pan', () => {
  const zoom = { scale: 4, translateX: -100, translateY: 50 };

  expect(getRectangles([LARGE_BOX], zoom)).toMatchObject([{ x: 700, y: 150 }]);
});

test('lets a label leave with its box', () => {
  const box = { x: 0.1, y: 0.5, w: 0.1, h: 0.1 };

  expect(getRectangles([box], CENTRED_ZOOM)).toMatchObject([{ x: 160 }]);
});

test('stacks labels that are held at the same corner', () => {
  const secondBox = { x: 0.3, y: 0.08, w: 0.4, h: 0.8 };

  expect(getRectangles([LARGE_BOX, secondBox], CENTRED_ZOOM)).toMatchObject([
    { x: 600, y: 200 },
    { x: 600, y: 222 },
  ]);
});
