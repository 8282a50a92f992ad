import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/useSession';
import { Button, useConfirm } from '../../ui';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('account');
  const { signOut, unsentChangeCount } = useSession();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const hasUnsentChanges = unsentChangeCount > 0;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: hasUnsentChanges
        ? t('signOut.unsentMessage', { count: unsentChangeCount })
        : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: hasUnsentChanges,
    });
    if (isConfirmed) {
      signOut();
    }
  }

  return <Button label={t('signOut.action')} icon={LogOut} variant="secondary" onPress={confirmSignOut} />;
}
