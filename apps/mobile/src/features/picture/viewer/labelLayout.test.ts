import fc from 'fast-check';
import { isOverlapping, layOutLabels } from './labelLayout';
import { getZoomedLabelRectangles } from './zoomedLabels';

const FRAME = { width: 400, height: 300 };
const VISIBLE_AREA = { x: 4, y: -250, width: 392, height: 800 };

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const labelLists = fc.array(
  fc.record({
    id: fc.uuid(),
    text: fc.string({ minLength: 1, maxLength: 80 }),
    box: fc.record({ x: fraction, y: fraction, w: fraction, h: fraction }),
  }),
);
const zooms = fc.record({
  scale: fc.integer({ min: 1, max: 5 }),
  translateX: fc.integer({ min: -600, max: 600 }),
  translateY: fc.integer({ min: -200, max: 200 }),
});

function buildLabel(box = {}) {
  return { id: 'a', text: 'Fox 90 %', box: { x: 0.25, y: 0.5, w: 0.25, h: 0.25, ...box } };
}

function isOutside({ x, y, width, height }) {
  return x < 0 || y < 0 || x + width > FRAME.width || y + height > FRAME.height;
}

function getRectangles(labels) {
  return layOutLabels(labels, FRAME).map((label) => label.rectangle);
}

test('puts a label above the left corner of its box', () => {
  expect(getRectangles([buildLabel()])).toMatchObject([{ x: 100, y: 128 }]);
});

test('moves a label below its box rather than over another animal', () => {
  const [rectangle] = getRectangles([buildLabel(), buildLabel({ y: 0.3 })]);

  expect(rectangle.y).toBe(227);
});

test('finds room for ten labels on the same box', () => {
  expect(getRectangles(Array.from({ length: 10 }, () => buildLabel()))).toHaveLength(10);
});

test('keeps every label inside the picture', () => {
  fc.assert(
    fc.property(labelLists, (labels) => void expect(getRectangles(labels).filter(isOutside)).toEqual([])),
  );
});

test('never lets two labels overlap, at any zoom', () => {
  fc.assert(
    fc.property(labelLists, zooms, (labels, zoom) => {
      const rectangles = getZoomedLabelRectangles(layOutLabels(labels, FRAME), FRAME, VISIBLE_AREA, zoom);

      expect(
        rectangles.filter((first, index) =>
          rectangles.slice(index + 1).some((second) => isOverlapping(first, second)),
        ),
      ).toEqual([]);
    }),
  );
});
