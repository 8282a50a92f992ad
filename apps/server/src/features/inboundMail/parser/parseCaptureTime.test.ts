import fc from 'fast-check';
import { DateTime } from 'luxon';
import { DATE_TIME_PATTERNS } from './datePatterns';
import { parseCaptureTime } from './parseCaptureTime';

const TIMEZONE = 'Europe/Berlin';

function parse(text: string, receivedAt = '2026-12-06T20:00:00+01:00') {
  const time = parseCaptureTime([text], { receivedAt: new Date(receivedAt), timezone: TIMEZONE });
  return time && DateTime.fromJSDate(time, { zone: TIMEZONE }).toFormat('yyyy-MM-dd HH:mm:ss');
}

test.each([
  'Pic was taken on 06/12/2026 15:29:46',
  'Date & Time:(12/06/2026  15:29:46)',
  '2026-12-06T15:29:46',
  '2026/12/06 15:29:46 Battery:60%',
  '2026:12:06 15:29:46',
  '2026-12-06T14:29:46Z',
  '2026-12-06 16:29:46 +02:00',
  '06.12.2026 14:29:46 UTC',
  'Date:06.12.2026\nTime:15:29:46',
  'Date:06.12.2026\nBattery:50%\nTime Lapse:Off\nTime:15:29:46',
  'Uhrzeit: 15:29:46\nDatum: 6.12.2026',
  'Aufgenommen am 6. Dezember 2026 um 15:29:46 Uhr',
  'Sunday, Dec 6th, 2026 at 3:29:46 p.m.',
  '06-DEC-26 03:29:46PM',
  '12/6/26 3:29:46 PM',
  '26/12/06 15:29:46',
  'MG984G-36M-12/06 15:29:46-IMAG0007',
  'CAM1-12/06 15:29:46-0007',
  '06.12. 15:29:46',
  '1000000001_20261206152946_IMAG0044.JPG',
  '10001_20261206_152946575.jpg',
  '000000000000018-06122026152946-4-SYPR0021.JPG',
  'CAM_261206_152946.jpg',
  '2026-12-06_15-29-46.jpg',
  'Bild 2026-12-06 um 15.29.46.png',
  'Firmware 2021-03-04\nTaken 06.12.2026 15:29:46',
  'Taken: 06.12.2026 15:29:46\nUploaded: 2026-12-06 15:31:00',
  'Camera next to the oak 06.12.2026 15:29:46',
  'Plan expires 01.01.2027 00:00\nTaken: 06.12.2026 15:29:46',
  '> Von: cam@sender.example\n> Datum: 6. Dezember 2026 um 15:31\n> Betreff: Bild\n>\n> 06/12/2026 15:29:46',
  'From: cam\nSent: Sunday, December 6, 2026 3:31 PM\nTo: me\n\nDec 6 2026 3:29:46 PM',
  'Betreff: Bild\nDatum: Sun, 6 Dec 2026 15:31:00 +0100\nVon: cam@sender.example\n\n12/06 15:29:46',
  'On Sun, Dec 6, 2026 at 3:31 PM Cam <\ncam@sender.example> wrote:\n> 12/06 15:29:46',
  '2026-12-06 PM 03:29:46',
  'Date: 06.12.2026\nStart time: 06:00\nTime: 15:29:46',
  'Von: Kamera 1\nDatum: 06.12.2026 15:29:46',
  'Am 06.12.2026 um 15:31 schrieb cam:\n> Aufnahme 06.12.2026 15:29:46',
  'Foto 06.12.26, 15 29 46.jpg',
  'Photo Dec 06, 3 29 46 PM (1).jpg',
  '06-12-2026_152946.JPG',
  '2026-12-06 15h29m46s.png',
  '20261206_032946PM.jpg',
  '12-06-2026_03_29_46_PM.jpg',
  'Date:12/06/2026Time:03:29:46PMSignal:4',
  '2026-12-06T14:29:46.123456Z',
  'Date -> 06.12.2026\nBattery -> 75%\nTime -> 15:29:46',
  '| Date | 06.12.2026 |\n| Battery | 75% |\n| Time | 15:29:46 |',
])('reads %j', (text) => {
  expect(parse(text)).toBe('2026-12-06 15:29:46');
});

test.each([
  ['12/06/2026 - 12:07 AM', '2026-12-06 00:07:00'],
  ['12/06/2026 12:07 pm', '2026-12-06 12:07:00'],
  ['06.12.2026 12:31 am Hochsitz', '2026-12-06 12:31:00'],
  ['um 12:31 am 06.12.2026', '2026-12-06 12:31:00'],
  ['6.12.2026, 15.29 Uhr', '2026-12-06 15:29:00'],
  ['PICT_20261206_0631.jpg', '2026-12-06 06:31:00'],
  ['01/01/2020 00:03:10', '2020-01-01 00:03:10'],
  ['Dec 6 15:29:46 2048x1536', '2026-12-06 15:29:46'],
  ['Mon Nov 3 18:31:07 CET 2025', '2025-11-03 18:31:07'],
  ['20261206_123107_am_Hochsitz.jpg', '2026-12-06 12:31:07'],
  ['20261206_123107_Am Hochsitz.jpg', '2026-12-06 12:31:07'],
  ['2026-12-06_12-31-07_Am-Bach.jpg', '2026-12-06 12:31:07'],
  ['20261206_123107 am Hochsitz.jpg', '2026-12-06 12:31:07'],
])('reads %j as %s', (text, expected) => {
  expect(parse(text)).toBe(expected);
});

test.each([
  'Date: 06.12.2026',
  'Time: 15:29',
  'IMEI:860946061234567',
  'Serial 110101101010',
  '31.02.2026 10:00',
  '06.12.2026 25:00',
  'Send Mode:Instant[3/20]. Timer 18:00',
  'Signal: 3/5\nTime: 15:29',
  'SD Free Space: 12.25GB/ 14.75GB',
  '06.12.2026 12 20 30',
  '06.12.2026_000123.jpg',
  '06.12.2026_001234.jpg',
])('finds no time in %j', (text) => {
  expect(parse(text)).toBeNull();
});

test('takes a missing year from before the turn of the year', () => {
  expect(parse('12/31 23:58', '2027-01-01T00:03:00+01:00')).toBe('2026-12-31 23:58:00');
});

test('picks the repeated autumn hour that is closer to the receive time', () => {
  const receivedAt = new Date('2026-10-25T02:31:00+01:00');

  const time = parseCaptureTime(['25.10.2026 02:30'], { receivedAt, timezone: TIMEZONE });

  expect(time).toEqual(new Date('2026-10-25T02:30:00+01:00'));
});

test('reads back any time in the common formats', () => {
  const formats = [
    'dd/MM/yyyy HH:mm:ss',
    'M/d/yy h:mm:ss a',
    'd. MMMM yyyy, HH:mm:ss',
    'yyyyMMdd_HHmmss',
    'MM/dd HH:mm:ss',
    "'Foto' dd.MM.yy, HH mm ss'.jpg'",
    "'Photo' MMM dd yyyy, h mm ss a'.jpg'",
    "MM-dd-yyyy_hh_mm_ss_a'.jpg'",
    "yyyyMMdd_hhmmssa'.jpg'",
    'EEE MMM d HH:mm:ss yyyy',
  ];
  const anyTime = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });

  fc.assert(
    fc.property(anyTime, fc.constantFrom(...formats), fc.constantFrom('de', 'en'), (date, format, locale) => {
      const time = DateTime.fromJSDate(date, { zone: TIMEZONE }).startOf('second');
      const text = time.toFormat(format, { locale });
      expect(parseCaptureTime([text], { receivedAt: date, timezone: TIMEZONE })).toEqual(time.toJSDate());
    }),
    { numRuns: 1000 },
  );
});

test('gives a real date or null for any text', () => {
  const unit = fc.oneof(
    fc.constantFrom('12/06', '2026', '15:29', 'Dec', 'PM', 'UTC+99', '+01:00', ...'/.-_: \n'),
    fc.nat(99).map(String),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 20 }), (text) => /^(null|19|20|21)/.test(String(parse(text)))),
    { numRuns: 2000 },
  );
});

// Without an unbounded repetition, the work at each position of the text has a constant limit.
test.each(DATE_TIME_PATTERNS.map((pattern, index) => [index, pattern] as const))(
  'pattern %i takes linear time',
  (_index, pattern) => {
    expect(pattern.source.replace(/\[(?:\\.|[^\]])+\]/g, '')).not.toMatch(/[*+]|,\}/);
  },
);
