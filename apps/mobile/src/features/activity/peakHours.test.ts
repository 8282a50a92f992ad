import fc from 'fast-check';
import { findPeak } from './peakHours';

function buildCounts(countByHour: Record<number, number>, otherCount = 0) {
  return Array.from({ length: 24 }, (_, hour) => countByHour[hour] ?? otherCount);
}

test('finds the busiest three hours', () => {
  expect(findPeak(buildCounts({ 19: 4, 20: 13, 21: 16, 22: 14, 23: 9 }))).toEqual({
    startHour: 20,
    hours: [20, 21, 22],
    sequenceCount: 43,
  });
});

test('finds a peak across midnight', () => {
  expect(findPeak(buildCounts({ 23: 6, 0: 6, 1: 6 }))?.hours).toEqual([23, 0, 1]);
});

test('claims no peak from 14 sequences', () => {
  expect(findPeak(buildCounts({ 21: 14 }))).toBeUndefined();
});

test('claims a peak from 15 sequences', () => {
  expect(findPeak(buildCounts({ 20: 5, 21: 5, 22: 5 }))).toBeDefined();
});

test('claims no peak from a rise that chance explains', () => {
  expect(findPeak(buildCounts({ 20: 4, 21: 4, 22: 4 }, 2))).toBeUndefined();
});

test('claims no peak from any even spread', () => {
  fc.assert(fc.property(fc.nat(10_000), (count) => findPeak(buildCounts({}, count)) === undefined));
});
