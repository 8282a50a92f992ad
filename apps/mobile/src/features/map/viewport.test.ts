import fc from 'fast-check';
import { fitViewport, GERMANY_VIEWPORT, projectCoordinates } from './viewport';

const SIZE = { width: 240, height: 440 };
const MAX_ZOOM = 17;

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: 35, max: 70, noNaN: true }),
  lng: fc.double({ min: -10, max: 30, noNaN: true }),
});

test('shows Germany without any coordinates', () => {
  expect(fitViewport([], SIZE, MAX_ZOOM)).toBe(GERMANY_VIEWPORT);
});

test('centres a single position at the greatest zoom', () => {
  expect(fitViewport([{ lat: 50.62, lng: 9.31 }], SIZE, MAX_ZOOM)).toEqual({
    center: { lat: expect.closeTo(50.62, 6), lng: expect.closeTo(9.31, 6) },
    zoom: MAX_ZOOM,
  });
});

test('fits a quarter of the equator into 256 points at zoom 1', () => {
  const coordinatesList = [
    { lat: 0, lng: 0 },
    { lat: 0, lng: 90 },
  ];

  expect(fitViewport(coordinatesList, { width: 256, height: 256 }, MAX_ZOOM).zoom).toBe(1);
});

test('keeps every position within the size', () => {
  fc.assert(
    fc.property(fc.array(coordinatesArbitrary, { minLength: 1 }), (coordinatesList) => {
      const { center, zoom } = fitViewport(coordinatesList, SIZE, MAX_ZOOM);
      const centerPoint = projectCoordinates(center, zoom);
      const overflows = coordinatesList
        .map((coordinates) => projectCoordinates(coordinates, zoom))
        .flatMap(({ x, y }) => [
          Math.abs(x - centerPoint.x) - SIZE.width / 2,
          Math.abs(y - centerPoint.y) - SIZE.height / 2,
        ]);
      expect(Math.max(...overflows)).toBeLessThan(0.01);
    }),
  );
});
