import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../ui';

/** Asks before the screen is left with pictures that are not uploaded. */
export function useLeaveConfirmation(remainingCount: number): void {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(remainingCount > 0, ({ data: { action } }) => {
    void confirm({
      title: t('leave.title'),
      message: t('leave.message', { count: remainingCount }),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });
}
