import type { Language } from '@trail-camera/contract/language';
import { createFormatters } from './format';
import { chooseLanguage, i18n } from './i18n';

const NOW = new Date('2027-01-11T06:41').getTime();

function getFormatters(language: Language) {
  return createFormatters(language, i18n.getFixedT(language), NOW);
}

test.each([
  ['2027-01-11T00:00', 'Today, 00:00', 'Heute, 00:00'],
  ['2027-01-10T23:59', 'Yesterday, 23:59', 'Gestern, 23:59'],
  ['2027-01-09T21:30', 'Saturday, 21:30', 'Samstag, 21:30'],
  ['2027-01-04T08:05', '4 January, 08:05', '4. Januar, 08:05'],
  ['2026-12-12T17:00', '12 December 2026, 17:00', '12. Dezember 2026, 17:00'],
  ['2027-01-18T06:41', '18 January, 06:41', '18. Januar, 06:41'],
])('formats the time %s as "%s" and "%s"', (time, expectedEnglish, expectedGerman) => {
  expect(getFormatters('en').formatDateTime(time)).toBe(expectedEnglish);
  expect(getFormatters('de').formatDateTime(time)).toBe(expectedGerman);
});

test.each([
  [-3, 'just now', 'gerade eben'],
  [59, '59 min ago', 'vor 59 Min.'],
  [60, '1 h ago', 'vor 1 Std.'],
  [24 * 60, '1 day ago', 'vor 1 Tag'],
  [72 * 60, '3 days ago', 'vor 3 Tagen'],
])('formats an age of %i minutes as "%s" and "%s"', (minuteCount, expectedEnglish, expectedGerman) => {
  const time = NOW - minuteCount * 60_000;

  expect(getFormatters('en').formatRelativeTime(time)).toBe(expectedEnglish);
  expect(getFormatters('de').formatRelativeTime(time)).toBe(expectedGerman);
});

test('formats numbers with a decimal comma in German', () => {
  expect(getFormatters('de').formatNumber(1234.56)).toBe('1.234,6');
});

test.each([
  [['pl', 'de', 'en'], 'de'],
  [['fr'], 'en'],
])('chooses from the phone languages %j the language %s', (languageCodes, expectedLanguage) => {
  expect(chooseLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expectedLanguage);
});
