import { hasPermission, type Permission } from '@trail-camera/contract/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocations } from '../../../offline/useLocations';
import { usePictureActions } from '../../../offline/usePictureActions';
import { showErrorToast, showToast, triggerHaptic, useConfirm } from '../../../ui';
import type { Selection } from './useSelection';

type SelectionActions = {
  areAllFavourites: boolean;
  canCorrect: boolean;
  canDelete: boolean;
  isDeleting: boolean;
  toggleFavourites: () => void;
  correctPictures: (speciesCode: string) => void;
  deletePictures: () => Promise<void>;
};

export function useSelectionActions({ selectedPictures, clearSelection }: Selection): SelectionActions {
  const { t } = useTranslation(['gallery', 'common']);
  const confirm = useConfirm();
  const { locations } = useLocations();
  const { setFavourite, correctSpecies, deletePicture } = usePictureActions();
  const [isDeleting, setIsDeleting] = useState(false);
  const count = selectedPictures.length;
  const areAllFavourites = selectedPictures.every((picture) => picture.isFavourite);

  function isPermitted(permission: Permission): boolean {
    return selectedPictures.every((picture) =>
      locations.some(({ id, role }) => id === picture.locationId && hasPermission(role, permission)),
    );
  }

  function toggleFavourites(): void {
    triggerHaptic();
    selectedPictures
      .filter((picture) => picture.isFavourite === areAllFavourites)
      .forEach((picture) => setFavourite(picture.id, !areAllFavourites));
    clearSelection();
  }

  function correctPictures(speciesCode: string): void {
    selectedPictures.forEach((picture) => correctSpecies(picture.id, { speciesCode }));
    showToast(t('selection.corrected', { count }));
    clearSelection();
  }

  /** Stops at the first failure; the remaining pictures stay selected for another attempt. */
  async function deletePictures(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('selection.deleteTitle', { count }),
      message: t('selection.deleteMessage', { count }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      for (const picture of selectedPictures) {
        await deletePicture(picture.id);
      }
      showToast(t('selection.deleted', { count }));
    } catch (error) {
      showErrorToast(error);
    }
    setIsDeleting(false);
  }

  return {
    areAllFavourites,
    canCorrect: isPermitted('picture:correct'),
    canDelete: isPermitted('picture:delete'),
    isDeleting,
    toggleFavourites,
    correctPictures,
    deletePictures,
  };
}
