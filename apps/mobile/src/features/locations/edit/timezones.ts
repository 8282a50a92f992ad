import { timeZonesNames } from '@vvo/tzdb';

const DEFAULT_REGION = 'Europe/';

/** Returns "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimezoneCity(timezone: string): string {
  return timezone.replace(/^.*\//, '').replaceAll('_', ' ');
}

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

/** Without a search text, returns `selectedTimezone` and then the European zones. */
export function searchTimezones(searchText: string, selectedTimezone: string): string[] {
  const timezones = [...new Set([selectedTimezone, ...timeZonesNames])];
  const normalizedText = normalizeName(searchText);
  return timezones.filter((timezone) =>
    normalizedText === ''
      ? timezone === selectedTimezone || timezone.startsWith(DEFAULT_REGION)
      : normalizeName(timezone).includes(normalizedText),
  );
}
