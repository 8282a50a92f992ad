import type { Language } from '@trail-camera/contract/language';
import type { Picture } from '@trail-camera/contract/pictures';
import { getSpeciesName, UNKNOWN_SPECIES_CODE } from '@trail-camera/contract/species';
import { countSpecies } from '../species/pictureTitle';

/** A pin has room for one name: that of the picture's most frequent species. */
export function getMainSpeciesName(picture: Picture, language: Language): string {
  return getSpeciesName(countSpecies(picture)[0]?.speciesCode ?? UNKNOWN_SPECIES_CODE, language);
}
