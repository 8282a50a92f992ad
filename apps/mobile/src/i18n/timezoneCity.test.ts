import { getTimezoneCity } from './timezoneCity';

test.each([
  ['Europe/Vienna', 'de', 'Wien'],
  ['Europe/Vienna', 'en', 'Vienna'],
  ['Europe/Berlin', 'de', 'Berlin'],
  ['America/Argentina/Buenos_Aires', 'de', 'Buenos Aires'],
] as const)('names %s in %s "%s"', (timezone, language, expectedCity) => {
  expect(getTimezoneCity(timezone, language)).toBe(expectedCity);
});
