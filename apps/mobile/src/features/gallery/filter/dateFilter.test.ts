import { createDayRange, resolveDateFilter } from './dateFilter';

const toTimestamp = (localTime: string) => new Date(localTime).toISOString();
const TODAY_START_MS = new Date('2026-03-29T00:00').getTime();

test('"Last night" runs from yesterday afternoon to this morning', () => {
  expect(resolveDateFilter({ type: 'lastNight' }, TODAY_START_MS)).toEqual({
    from: toTimestamp('2026-03-28T16:00'),
    to: toTimestamp('2026-03-29T09:00'),
  });
});

test('"7 days" includes today and has no end', () => {
  expect(resolveDateFilter({ type: 'lastWeek' }, TODAY_START_MS)).toEqual({
    from: toTimestamp('2026-03-23T00:00'),
  });
});

test('a range of one day runs from midnight to midnight', () => {
  const day = new Date('2026-10-25T13:20');

  expect(createDayRange(day, day)).toEqual({
    type: 'range',
    from: toTimestamp('2026-10-25T00:00'),
    to: toTimestamp('2026-10-26T00:00'),
  });
});
