import { formatHour, formatHourRange } from './clockHours';

test.each([
  [8.25, '08:15'],
  [25, '01:00'],
])('formats hour %d as %s', (hour, expectedText) => {
  expect(formatHour(hour)).toBe(expectedText);
});

test('formats a range of hours across midnight', () => {
  expect(formatHourRange([23, 0])).toBe('23:00 – 01:00');
});
