import fc from 'fast-check';
import { getThumbnailCrop } from './thumbnailCrop';

const FRAME = { width: 1280, height: 960 };

test('is the whole frame without a box', () => {
  expect(getThumbnailCrop(FRAME, [])).toEqual({ left: 0, top: 0, ...FRAME });
});

test('is the centre of a wide frame without a box', () => {
  expect(getThumbnailCrop({ width: 1280, height: 720 }, [])).toEqual({
    left: 160,
    top: 0,
    width: 960,
    height: 720,
  });
});

test('pads a box by a quarter of its size on each side', () => {
  expect(getThumbnailCrop(FRAME, [{ x: 0.25, y: 0.25, w: 0.5, h: 0.5 }])).toEqual({
    left: 160,
    top: 120,
    width: 960,
    height: 720,
  });
});

test('keeps a third of the frame around a tiny box', () => {
  expect(getThumbnailCrop(FRAME, [{ x: 0.5, y: 0.5, w: 0.01, h: 0.01 }]).width).toBeGreaterThan(
    FRAME.width / 3,
  );
});

test('spans boxes in opposite corners', () => {
  const boxes = [
    { x: 0, y: 0, w: 0.1, h: 0.1 },
    { x: 0.9, y: 0.9, w: 0.1, h: 0.1 },
  ];

  expect(getThumbnailCrop(FRAME, boxes)).toMatchObject(FRAME);
});

test('follows the largest box if a wide frame has no crop that spans all', () => {
  const boxes = [
    { x: 0, y: 0.4, w: 0.05, h: 0.1 },
    { x: 0.9, y: 0.4, w: 0.1, h: 0.1 },
  ];

  const { left, width } = getThumbnailCrop({ width: 1280, height: 720 }, boxes);

  expect(left + width).toBe(1280);
});

test('is a non-empty region inside any frame', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const boxes = fc.array(fc.record({ x: fraction, y: fraction, w: fraction, h: fraction }));
  const frames = fc.record({
    width: fc.integer({ min: 1, max: 1280 }),
    height: fc.integer({ min: 1, max: 2560 }),
  });

  fc.assert(
    fc.property(frames, boxes, (frame, subjects) => {
      const { left, top, width, height } = getThumbnailCrop(frame, subjects);

      expect(
        Math.min(left, top, width - 1, height - 1, frame.width - left - width, frame.height - top - height),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});
