import type { Language } from '@trail-camera/contract/language';
import { getSpeciesName, SPECIES, type Species } from '@trail-camera/contract/species';

/** Maps "Gämse", "GAEMSE" and "gamse" to the same text, and drops spaces and punctuation. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/[^a-z0-9]/g, '')
    .replace(/([aou])e+/g, '$1');
}

function getSearchTerms({ nameEn, nameDe, hunterTermDe, scientificName }: Species): string[] {
  return [nameEn, nameDe, hunterTermDe, scientificName].flatMap((name) =>
    name ? [normalizeText(name)] : [],
  );
}

/** Returns the species with a name that contains `query`: first those with a name that starts with it. */
export function searchSpecies(query: string, language: Language): Species[] {
  const normalizedQuery = normalizeText(query);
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
