import { getPictureSpeciesCodes } from '@trail-camera/contract/detections';
import type { Picture } from '@trail-camera/contract/pictures';
import { EMPTY_SPECIES_CODE } from '@trail-camera/contract/species';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePictureActions } from '../../../offline/usePictureActions';
import { Button, Chip, triggerHaptic } from '../../../ui';
import { SpeciesPickerSheet } from '../../species/SpeciesPickerSheet';
import { getVisibleDetections } from '../../species/pictureTitle';
import { BoxChooser } from './BoxChooser';
import { createCorrections } from './createCorrections';

/** Corrects one box or all, labels a picture without a box, or marks it as empty. */
export function CorrectionButton({ picture }: { picture: Picture }): ReactNode {
  const { t } = useTranslation('picture');
  const { correctSpecies } = usePictureActions();
  const [isOpen, setIsOpen] = useState(false);
  const [detectionId, setDetectionId] = useState<string>();
  const detection = picture.detections.find(({ id }) => id === detectionId);
  const currentCodes = detection ? [detection.speciesCode] : getPictureSpeciesCodes(picture);

  function openSheet(): void {
    setDetectionId(undefined);
    setIsOpen(true);
  }

  function applySpecies(speciesCode: string): void {
    createCorrections(picture, speciesCode, detection?.id).forEach((correction) =>
      correctSpecies(picture.id, correction),
    );
    triggerHaptic();
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon={Pencil}
        label={t(getVisibleDetections(picture).length > 0 ? 'correction.correct' : 'correction.label')}
        onPress={openSheet}
      />
      <SpeciesPickerSheet
        mode="single"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('correction.title')}
        selectedCodes={currentCodes.length === 1 ? currentCodes : []}
        onSelect={applySpecies}
        header={
          picture.detections.length > 1 && (
            <BoxChooser picture={picture} selectedId={detection?.id} onSelect={setDetectionId} />
          )
        }
        footer={
          !currentCodes.includes(EMPTY_SPECIES_CODE) && (
            <Button
              variant="secondary"
              icon={CircleSlash}
              label={t(detection ? 'correction.removeBox' : 'correction.markEmpty')}
              onPress={() => applySpecies(EMPTY_SPECIES_CODE)}
            />
          )
        }
      />
    </>
  );
}
