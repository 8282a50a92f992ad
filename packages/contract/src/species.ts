import { z } from 'zod';
import type { Language } from './language';
import speciesList from './speciesList.json';

export type Species = {
  code: string;
  nameEn: string;
  nameDe: string;
  hunterTermDe: string | null;
  scientificName: string | null;
  taxonId: number | null;
  /** The entry that a classifier reports when it cannot tell this species from its relatives. */
  groupCode: string | null;
};

export const SPECIES: readonly Species[] = speciesList;

export const EMPTY_SPECIES_CODE = 'empty';
export const UNKNOWN_SPECIES_CODE = 'unknown';
export const HUMAN_SPECIES_CODE = 'human';
export const VEHICLE_SPECIES_CODE = 'vehicle';

const speciesByCode = new Map(SPECIES.map((species) => [species.code, species]));

export function findSpecies(code: string): Species | undefined {
  return speciesByCode.get(code);
}

/** Falls back to `code`, because a newer server can know species that an installed app does not. */
export function getSpeciesName(code: string, language: Language): string {
  const species = findSpecies(code);
  return (language === 'de' ? species?.nameDe : species?.nameEn) ?? code;
}

export const speciesCodeSchema = z.string().refine((code) => speciesByCode.has(code), {
  error: (issue) => `must be a species code, received "${String(issue.input)}"`,
});
