import { DEFAULT_ALERT_SETTINGS } from '@trail-camera/contract/alerts';
import fc from 'fast-check';
import { getMatchingSpeciesCodes, isInQuietHours } from './rules';

const NOON = new Date('2026-11-10T11:00:00Z');
const NIGHT = new Date('2026-11-10T22:00:00Z');

function buildRecipient({ rule = {}, prefs = {}, timezone = 'Europe/Berlin' } = {}) {
  const alertSettings = {
    ...DEFAULT_ALERT_SETTINGS,
    push: { ...DEFAULT_ALERT_SETTINGS.push, ...rule },
    prefs: { ...DEFAULT_ALERT_SETTINGS.prefs, hasQuietHours: true, ...prefs },
  };
  return { timezone, alertSettings };
}

describe('quiet hours from 22:00 to 05:00 in Berlin', () => {
  test.each([
    ['21:59', '2026-11-10T20:59:59Z', false],
    ['22:00', '2026-11-10T21:00:00Z', true],
    ['00:00', '2026-11-10T23:00:00Z', true],
    ['04:59', '2026-11-11T03:59:59Z', true],
    ['05:00', '2026-11-11T04:00:00Z', false],
    ['05:00 after the change to summer time', '2026-03-29T03:00:00Z', false],
    ['04:30 after the change to winter time', '2026-10-25T03:30:00Z', true],
  ])('at %s', (_localTime, instant, expected) => {
    expect(isInQuietHours(buildRecipient(), new Date(instant))).toBe(expected);
  });
});

test("quiet hours follow the user's time zone", () => {
  expect(isInQuietHours(buildRecipient({ timezone: 'America/Chicago' }), NIGHT)).toBe(false);
});

test('quiet hours that are switched off never apply', () => {
  expect(isInQuietHours(buildRecipient({ prefs: { hasQuietHours: false } }), NIGHT)).toBe(false);
});

test('every instant is in either a range or its reverse', () => {
  const time = fc
    .integer({ min: 0, max: 1439 })
    .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  const instant = fc.date({ min: new Date('2026-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });

  fc.assert(
    fc.property(fc.uniqueArray(time, { minLength: 2, maxLength: 2 }), instant, ([first, second], now) => {
      const isInRange = isInQuietHours(
        buildRecipient({ prefs: { quietStart: first, quietEnd: second } }),
        now,
      );
      const isInReverse = isInQuietHours(
        buildRecipient({ prefs: { quietStart: second, quietEnd: first } }),
        now,
      );
      return isInRange !== isInReverse;
    }),
  );
});

test.each([
  ['without species matches every species', {}, ['fox', 'unknown'], ['fox', 'unknown']],
  ['without species ignores an empty picture', {}, ['empty'], []],
  ['that names "empty" matches an empty picture', { speciesCodes: ['empty'] }, ['empty'], ['empty']],
  ['matches any one species of a picture', { speciesCodes: ['fox'] }, ['badger', 'fox'], ['fox']],
  ['for a species ignores its group', { speciesCodes: ['hare'] }, ['lagomorph'], []],
  ['matches a listed location', { locationIds: ['meadow'] }, ['fox'], ['fox']],
  ['ignores another location', { locationIds: ['creek'] }, ['fox'], []],
  ['that is disabled matches nothing', { enabled: false }, ['fox'], []],
])('a rule %s', (_title, rule, speciesCodes, expectedCodes) => {
  const picture = { locationId: 'meadow', speciesCodes };

  expect(getMatchingSpeciesCodes(buildRecipient({ rule }), 'push', picture, NOON)).toEqual(expectedCodes);
});

test('only "always alert" species match during quiet hours', () => {
  const recipient = buildRecipient({ prefs: { alwaysAlertSpeciesCodes: ['wild_boar'] } });
  const picture = { locationId: 'meadow', speciesCodes: ['fox', 'wild_boar'] };

  expect(getMatchingSpeciesCodes(recipient, 'push', picture, NIGHT)).toEqual(['wild_boar']);
});
