import fc from 'fast-check';
import { createPaths, getPoint } from './chartGeometry';

const SCALE = { width: 105, height: 110, startMs: 1000, endMs: 2000, maxValue: 100 };

test('time runs from left to right and values from bottom to top', () => {
  expect(getPoint({ timeMs: 1250, value: 80 }, SCALE)).toEqual({ x: 25, y: expect.closeTo(25) });
});

test('a point stays inside the chart, also on an empty scale', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(3), fc.nat(3), (value, maxValue, spanMs) => {
      const { x, y } = getPoint({ timeMs: spanMs, value }, { ...SCALE, startMs: 0, endMs: spanMs, maxValue });
      expect(Math.min(x, y, SCALE.width - x, SCALE.height - y)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('the area closes below the line', () => {
  const points = [
    { x: 0, y: 10 },
    { x: 50, y: 20 },
  ];

  expect(createPaths(points, 90).areaPath).toBe('M0.0 10.0L50.0 20.0V90H0Z');
});
