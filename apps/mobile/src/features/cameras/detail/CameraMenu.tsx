import { useNavigation } from '@react-navigation/native';
import type { Camera } from '@trail-camera/contract/cameras';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, showErrorToast, showToast, useConfirm } from '../../../ui';
import { useRemoveCameraMutation } from '../camerasApi';
import { useHasPermission } from '../usePermissions';

/** Renders nothing for a viewer. */
export function CameraMenu({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation('cameras');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [removeCamera] = useRemoveCameraMutation();
  const canManage = useHasPermission(camera.locationId, 'camera:manage');
  const canMove = useHasPermission(camera.locationId, 'camera:move');
  const canImport = useHasPermission(camera.locationId, 'picture:import');
  const params = { cameraId: camera.id };

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remove.title', { name: camera.name }),
      message: t(`remove.${camera.kind}`),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await removeCamera(camera.id);
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast(t('remove.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ActionMenu
      title={camera.name}
      actions={[
        canManage && {
          label: t(canMove ? 'edit.renameOrMove' : 'edit.rename'),
          icon: Pencil,
          onPress: () => navigation.navigate('CameraEdit', params),
        },
        canImport && {
          label: t('detail.import'),
          icon: ImagePlus,
          onPress: () => navigation.navigate('Import', params),
        },
        canManage && { label: t('remove.action'), icon: Trash, isDestructive: true, onPress: confirmRemoval },
      ]}
    />
  );
}
