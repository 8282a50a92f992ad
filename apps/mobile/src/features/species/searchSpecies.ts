import type { Language } from '@trail-camera/contract/language';
import { getSpeciesName, SPECIES, type Species } from '@trail-camera/contract/species';
import { normalizeSearchText } from '../../i18n/normalizeSearchText';

function getSearchTerms({ nameEn, nameDe, hunterTermDe, scientificName }: Species): string[] {
  return [nameEn, nameDe, hunterTermDe, scientificName].flatMap((name) =>
    name ? [normalizeSearchText(name)] : [],
  );
}

/** Returns the species with a name that contains `query`: first those with a name that starts with it. */
export function searchSpecies(query: string, language: Language): Species[] {
  const normalizedQuery = normalizeSearchText(query);
  const collator = new Intl.Collator(language);
  const matches = SPECIES.filter((species) =>
    getSearchTerms(species).some((term) => term.includes(normalizedQuery)),
  ).sort((first, second) =>
    collator.compare(getSpeciesName(first.code, language), getSpeciesName(second.code, language)),
  );
  const isPrefixMatch = (species: Species): boolean =>
    getSearchTerms(species).some((term) => term.startsWith(normalizedQuery));
  return [...matches.filter(isPrefixMatch), ...matches.filter((species) => !isPrefixMatch(species))];
}
