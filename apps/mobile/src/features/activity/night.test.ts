import { buildLocation } from '@trail-camera/test/app/factories';
import { getNight, getSunRelation } from './night';

const BERLIN = buildLocation({ lat: 52.52, lng: 13.4, timezone: 'Europe/Berlin' });

test.each([
  ['2026-12-21T12:00:00Z', 15.9, 8.25],
  ['2026-06-21T12:00:00Z', 21.55, 4.72],
])("gives the sun times of %s on the location's clock", (time, sunsetHour, sunriseHour) => {
  expect(getNight(new Date(time), BERLIN)).toEqual({
    sunsetHour: expect.closeTo(sunsetHour, 1),
    sunriseHour: expect.closeTo(sunriseHour, 1),
  });
});

test('gives no night under the midnight sun', () => {
  expect(getNight(new Date('2026-06-21T12:00:00Z'), buildLocation({ lat: 70, lng: 20 }))).toBeUndefined();
});

test.each([
  [15, 'beforeSunset', 2],
  [17, 'atSunset', 0],
  [20, 'afterSunset', 3],
  [0, 'afterSunset', 7],
  [5, 'beforeSunrise', 3],
  [10, 'afterSunrise', 2],
])('relates hour %i to the closer sun event as %s', (hour, key, hourCount) => {
  expect(getSunRelation(hour, { sunsetHour: 16.75, sunriseHour: 8.25 })).toEqual({ key, hourCount });
});

test('gives no night for a time zone that the phone does not know', () => {
  expect(
    getNight(new Date('2026-06-21T12:00:00Z'), { ...BERLIN, timezone: 'Europe/Unknown' }),
  ).toBeUndefined();
});
