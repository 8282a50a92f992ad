import type { Language } from '@trail-camera/contract/language';
import type { Picture } from '@trail-camera/contract/pictures';
import { getSpeciesName } from '@trail-camera/contract/species';
import { getVisibleDetections } from '../../species/pictureTitle';
import type { BoxLabel } from './labelLayout';

/**
 * Returns a label for each box, the largest first. Only the largest box of a species has its name.
 * A corrected box has no confidence, since that belonged to the model's label.
 */
export function getBoxLabels(
  picture: Pick<Picture, 'detections'>,
  language: Language,
  formatPercent: (percent: number) => string,
): BoxLabel[] {
  return getVisibleDetections(picture)
    .flatMap(({ box, ...detection }) => (box ? [{ ...detection, box }] : []))
    .sort((first, second) => second.box.w * second.box.h - first.box.w * first.box.h)
    .map(({ id, box, speciesCode, confidence, isCorrected }, index, detections) => {
      const name = getSpeciesName(speciesCode, language);
      if (isCorrected || confidence === null) {
        return { id, box, text: name };
      }
      const percent = formatPercent(confidence * 100);
      const isLargest = detections.findIndex((detection) => detection.speciesCode === speciesCode) === index;
      return { id, box, text: isLargest ? `${name} ${percent}` : percent };
    });
}
