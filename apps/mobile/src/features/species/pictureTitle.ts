import type { Detection } from '@trail-camera/contract/detections';
import type { Picture } from '@trail-camera/contract/pictures';
import { EMPTY_SPECIES_CODE, getSpeciesName, UNKNOWN_SPECIES_CODE } from '@trail-camera/contract/species';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';

type SpeciesCount = { speciesCode: string; count: number };

/** Leaves out the boxes that a user marked as showing nothing. */
export function getVisibleDetections({ detections }: Pick<Picture, 'detections'>): Detection[] {
  return detections.filter((detection) => detection.speciesCode !== EMPTY_SPECIES_CODE);
}

/** Returns the most frequent species first, and `unknown` last. */
export function countSpecies(picture: Pick<Picture, 'detections'>): SpeciesCount[] {
  const countByCode = new Map<string, number>();
  for (const { speciesCode } of getVisibleDetections(picture)) {
    countByCode.set(speciesCode, (countByCode.get(speciesCode) ?? 0) + 1);
  }
  const getRank = ({ speciesCode, count }: SpeciesCount): number =>
    speciesCode === UNKNOWN_SPECIES_CODE ? 0 : count;
  return Array.from(countByCode, ([speciesCode, count]) => ({ speciesCode, count })).sort(
    (first, second) => getRank(second) - getRank(first),
  );
}

/** Returns "4 × Wild boar, Fox", or the state of the analysis while there is no species. */
export function usePictureTitle(picture: Pick<Picture, 'analysisState' | 'detections'>): string {
  const { t } = useTranslation('species');
  const language = useLanguage();
  const speciesCounts = countSpecies(picture);
  if (speciesCounts.length > 0) {
    return speciesCounts
      .map(({ speciesCode, count }) => {
        const name = getSpeciesName(speciesCode, language);
        return count > 1 ? t('title.counted', { count, name }) : name;
      })
      .join(', ');
  }
  if (picture.analysisState === 'done' || picture.detections.length > 0) {
    return t('title.empty');
  }
  return t(picture.analysisState === 'queued' ? 'title.analysing' : 'title.failed');
}
