import fc from 'fast-check';
import { getSquareRegion } from './boxGeometry';
import { parseDetectorOutput } from './detectorOutput';

const DESCRIPTION = {
  inputSize: 100,
  outputLayout: 'pixelCorners',
  classes: ['animal', 'person', 'vehicle'],
};

function parseRows(rows: number[][]) {
  const imageRegion = { left: 0, top: 0, width: 100, height: 100 };
  return parseDetectorOutput(new Float32Array(rows.flat()), DESCRIPTION, imageRegion);
}

test('keeps the higher score of two boxes around one animal', () => {
  const subjects = parseRows([
    [10, 10, 50, 50, 0.5, 0],
    [12, 10, 52, 50, 0.75, 0],
  ]);

  expect(subjects).toMatchObject([{ score: 0.75 }]);
});

test('keeps two animals that overlap in part', () => {
  const subjects = parseRows([
    [10, 10, 50, 50, 0.9, 0],
    [30, 10, 70, 50, 0.8, 0],
  ]);

  expect(subjects).toHaveLength(2);
});

test('keeps a doubtful person under the box of an animal', () => {
  const subjects = parseRows([
    [10, 10, 50, 50, 0.9, 0],
    [10, 10, 50, 50, 0.15, 1],
  ]);

  expect(subjects).toMatchObject([{ detectorClass: 'animal' }, { detectorClass: 'person' }]);
});

test.each([
  ['an animal with a score below 0.3', [10, 10, 50, 50, 0.25, 0]],
  ['a class that the manifest does not list', [10, 10, 50, 50, 0.9, 3]],
  ['a box outside the image', [110, 10, 150, 50, 0.9, 0]],
  ['a box with coordinates that are not numbers', [NaN, 10, 50, 50, 0.9, 0]],
])('drops %s', (_title, row) => {
  expect(parseRows([row])).toEqual([]);
});

function isInsideImage({ left, top, width, height }, image) {
  return (
    Math.min(left, top, width - 1, height - 1, image.width - left - width, image.height - top - height) >= 0
  );
}

test('yields a crop inside the image for any row', () => {
  const coordinate = fc.double({ min: -50, max: 150, noNaN: true });
  const side = fc.integer({ min: 1, max: 4000 });

  fc.assert(
    fc.property(
      fc.tuple(coordinate, coordinate, coordinate, coordinate),
      fc.record({ width: side, height: side }),
      (corners, image) =>
        parseRows([[...corners, 0.9, 0]]).every(({ box }) =>
          isInsideImage(getSquareRegion(box, image), image),
        ),
    ),
  );
});
