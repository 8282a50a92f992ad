import type { Language } from '@trail-camera/contract/language';
import type { Picture } from '@trail-camera/contract/pictures';
import { getSpeciesName } from '@trail-camera/contract/species';
import { countSpecies, getVisibleDetections } from '../../species/pictureTitle';
import type { BoxLabel } from './labelLayout';

/**
 * Returns a label for each box, the largest first. If all show one species, only the largest names it.
 * A corrected box has no confidence, since that belonged to the model's label.
 */
export function getBoxLabels(
  picture: Pick<Picture, 'detections'>,
  language: Language,
  formatPercent: (percent: number) => string,
): BoxLabel[] {
  const hasSeveralSpecies = countSpecies(picture).length > 1;
  return getVisibleDetections(picture)
    .flatMap(({ box, ...detection }) => (box ? [{ ...detection, box }] : []))
    .sort((first, second) => second.box.w * second.box.h - first.box.w * first.box.h)
    .map(({ id, box, speciesCode, confidence, isCorrected }, index) => {
      const name = getSpeciesName(speciesCode, language);
      if (isCorrected || confidence === null) {
        return { id, box, text: name };
      }
      const percent = formatPercent(confidence * 100);
      return { id, box, text: index === 0 || hasSeveralSpecies ? `${name} ${percent}` : percent };
    });
}
