import { getEffectiveCapturedAt } from './captureTime';

const receivedAt = new Date('2026-10-03T12:00:00Z');

test.each([
  ['15 minutes ahead', 'mail', '2026-10-03T12:15:00Z'],
  ['90 days old', 'mail', '2026-07-05T12:00:00Z'],
  ['years old in an import', 'import', '2019-01-01T00:00:00Z'],
])('keeps a capture time that is %s', (_title, source, time) => {
  const reportedCapturedAt = new Date(time);

  expect(getEffectiveCapturedAt({ source, reportedCapturedAt, receivedAt })).toEqual(reportedCapturedAt);
});

test.each([
  ['more than 15 minutes ahead', 'mail', new Date('2026-10-03T12:15:01Z')],
  ['more than 90 days old', 'device', new Date('2026-07-05T11:59:59Z')],
  ['in the future in an import', 'import', new Date('2030-01-01T00:00:00Z')],
  ['missing', 'mail', null],
])('uses the receive time if the capture time is %s', (_title, source, reportedCapturedAt) => {
  expect(getEffectiveCapturedAt({ source, reportedCapturedAt, receivedAt })).toEqual(receivedAt);
});
