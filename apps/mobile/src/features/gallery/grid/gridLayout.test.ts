import { getItemHeights } from './gridLayout';

test.each([
  [1, { dayHeader: 40, emptyCount: 52 }],
  [1.5, { dayHeader: 51, emptyCount: 58 }],
  [2, { dayHeader: 62, emptyCount: 76 }],
  [3.5, { dayHeader: 62, emptyCount: 76 }],
])('leaves room for the text of a row at font scale %d', (fontScale, expectedHeights) => {
  expect(getItemHeights({ width: 390, fontScale })).toMatchObject(expectedHeights);
});
