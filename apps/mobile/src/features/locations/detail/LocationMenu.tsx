import { StackActions, useNavigation } from '@react-navigation/native';
import type { Location } from '@trail-camera/contract/locations';
import { hasPermission } from '@trail-camera/contract/permissions';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, showErrorToast, showToast, useConfirm } from '../../../ui';
import { useDeleteLocationMutation, useLeaveLocationMutation } from '../locationsApi';

export function LocationMenu({ location: { id, name, role } }: { location: Location }): ReactNode {
  const { t } = useTranslation('locations');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [deleteLocation] = useDeleteLocationMutation();
  const [leaveLocation] = useLeaveLocationMutation();

  async function confirmAndRemove(action: 'delete' | 'leave'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await (action === 'delete' ? deleteLocation(id) : leaveLocation(id));
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t(`${action}.done`));
      // Screens below this one may show the location's cameras or pictures.
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return (
    <ActionMenu
      title={name}
      actions={[
        hasPermission(role, 'location:edit') && {
          label: t('detail.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('LocationEdit', { locationId: id }),
        },
        hasPermission(role, 'location:delete') && {
          label: t('detail.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmAndRemove('delete'),
        },
        hasPermission(role, 'location:leave') && {
          label: t('detail.leave'),
          icon: LogOut,
          isDestructive: true,
          onPress: () => confirmAndRemove('leave'),
        },
      ]}
    />
  );
}
