import type { Picture } from '@trail-camera/contract/pictures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePictureActions } from '../../offline/usePictureActions';
import { showErrorToast, showToast } from '../../ui';

export type PictureDeletion = {
  /** Stays on screen from its removal from the cache until `onDeleted` has moved on. */
  pendingPicture: Picture | undefined;
  deletePicture: (picture: Picture, onDeleted: () => void) => Promise<void>;
};

export function usePictureDeletion(): PictureDeletion {
  const { t } = useTranslation('picture');
  const actions = usePictureActions();
  const [pendingPicture, setPendingPicture] = useState<Picture>();

  async function deletePicture(picture: Picture, onDeleted: () => void): Promise<void> {
    setPendingPicture(picture);
    try {
      await actions.deletePicture(picture.id);
      showToast(t('deletion.done'));
      onDeleted();
    } catch (error) {
      showErrorToast(error);
      setPendingPicture(undefined);
    }
  }

  return { pendingPicture, deletePicture };
}
