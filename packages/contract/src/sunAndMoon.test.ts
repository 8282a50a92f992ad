import { findNearestSunEvent, getMoon } from './sunAndMoon';

const BERLIN = { lat: 52.52, lng: 13.405 };
const SVALBARD = { lat: 78.2, lng: 15.6 };

// At the summer solstice in Berlin, the sun rises at 04:43 and sets at 21:33 local time (UTC+2).
test.each([
  ['2026-06-21T01:00:00Z', 'sunrise', '2026-06-21T02:43:00Z'],
  ['2026-06-21T18:00:00Z', 'sunset', '2026-06-21T19:33:00Z'],
  ['2026-06-21T22:30:00Z', 'sunset', '2026-06-21T19:33:00Z'],
])('the event nearest to %s is the %s at %s', (time, expectedType, expectedTime) => {
  const event = findNearestSunEvent(new Date(time), BERLIN);

  expect(event.type).toBe(expectedType);
  expect(Math.abs(event.time.getTime() - Date.parse(expectedTime))).toBeLessThan(120_000);
});

test('there is no sun event during polar night', () => {
  expect(findNearestSunEvent(new Date('2026-12-21T12:00:00Z'), SVALBARD)).toBeUndefined();
});

// The solar eclipse of 12 August 2026 and the lunar eclipse of 28 August 2026.
test.each([
  ['2026-08-12T18:00:00Z', 'new'],
  ['2026-08-20T00:00:00Z', 'waxing'],
  ['2026-08-28T04:00:00Z', 'full'],
  ['2026-09-04T00:00:00Z', 'waning'],
])('the moon at %s is %s', (time, expectedPhase) => {
  expect(getMoon(new Date(time)).phase).toBe(expectedPhase);
});
