import { type Language, languageSchema } from '@trail-camera/contract/language';
import { timeZonesNames } from '@vvo/tzdb';
import { normalizeSearchText } from '../../../i18n/normalizeSearchText';
import { getTimezoneCity } from '../../../i18n/timezoneCity';

const DEFAULT_REGION = 'Europe/';

function getSearchTerms(timezone: string): string[] {
  const cities = languageSchema.options.map((language) => getTimezoneCity(timezone, language));
  return [timezone, ...cities].map(normalizeSearchText);
}

/**
 * Returns the zones whose identifier or city, in any language, contains `searchText`; without one, the
 * European zones. `selectedTimezone` comes first, and the others are sorted by their city in `language`.
 */
export function searchTimezones(searchText: string, selectedTimezone: string, language: Language): string[] {
  const normalizedText = normalizeSearchText(searchText);
  const isMatch = (timezone: string): boolean =>
    normalizedText === ''
      ? timezone === selectedTimezone || timezone.startsWith(DEFAULT_REGION)
      : getSearchTerms(timezone).some((term) => term.includes(normalizedText));
  const collator = new Intl.Collator(language);
  const otherMatches = timeZonesNames
    .filter((timezone) => timezone !== selectedTimezone && isMatch(timezone))
    .sort((first, second) =>
      collator.compare(getTimezoneCity(first, language), getTimezoneCity(second, language)),
    );
  return isMatch(selectedTimezone) ? [selectedTimezone, ...otherMatches] : otherMatches;
}
