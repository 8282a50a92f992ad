import type { Picture } from '@trail-camera/contract/pictures';
import { format } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findImage } from '../../../offline/media/MediaStore';
import { loadImage } from '../../../offline/media/loadImage';
import type { ExportedImage } from '../../../platform/createPlainCopy';
import { useServices } from '../../../platform/services';
import { useAppDispatch } from '../../../store/hooks';
import { showToast, useConfirm } from '../../../ui';

type ImageExport = { isBusy: boolean; shareImage: () => Promise<void>; saveImage: () => Promise<void> };

/** Hands the HD image to the phone, or the preview if that cannot be loaded. */
export function useImageExport(picture: Picture): ImageExport {
  const { t } = useTranslation(['picture', 'common']);
  const { systemShare, photoLibrary, systemSettings } = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isBusy, setIsBusy] = useState(false);

  async function loadVariant(variant: 'hd' | 'preview'): Promise<string> {
    const image = findImage(picture, variant);
    if (!image) {
      throw new Error(`Picture ${picture.id} has no file of variant "${variant}"`);
    }
    return dispatch(loadImage(image));
  }

  async function exportImage(deliver: (image: ExportedImage) => Promise<void>): Promise<void> {
    // The name holds no location or camera, since it travels with the file.
    const fileName = `trail-camera-${format(picture.effectiveCapturedAt, 'yyyy-MM-dd-HHmmss')}.jpg`;
    setIsBusy(true);
    try {
      await deliver({ uri: await loadVariant('hd').catch(() => loadVariant('preview')), fileName });
    } catch {
      showToast(t('share.failed'), 'error');
    }
    setIsBusy(false);
  }

  async function saveToLibrary(image: ExportedImage): Promise<void> {
    if ((await photoLibrary.saveImage(image)) === 'saved') {
      showToast(t('share.saved'));
      return;
    }
    const isConfirmed = await confirm({
      title: t('share.permission.title'),
      message: t('share.permission.message'),
      confirmLabel: t('common:openSettings'),
    });
    if (isConfirmed) {
      await systemSettings.openAppSettings();
    }
  }

  return {
    isBusy,
    shareImage: () => exportImage((image) => systemShare.shareImage(image)),
    saveImage: () => exportImage(saveToLibrary),
  };
}
