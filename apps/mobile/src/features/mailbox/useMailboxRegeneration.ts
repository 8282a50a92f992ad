import type { MailboxRegeneration } from '@trail-camera/contract/mailboxes';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast, useConfirm } from '../../ui';
import { useRegenerateMailboxMutation } from './mailboxApi';

type Scope = MailboxRegeneration['scope'];

/** `regenerate` asks first, and reports the result in a toast. */
export function useMailboxRegeneration(cameraId: string): {
  regenerate: (scope: Scope) => Promise<void>;
  isRegenerating: boolean;
} {
  const { t } = useTranslation('mailbox');
  const confirm = useConfirm();
  const [regenerateMailbox, { isLoading }] = useRegenerateMailboxMutation();

  async function regenerate(scope: Scope): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`regenerate.${scope}.title`),
      message: t(`regenerate.${scope}.message`),
      confirmLabel: t(`regenerate.${scope}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await regenerateMailbox({ cameraId, scope })
        .unwrap()
        .then(() => showToast(t(`regenerate.${scope}.done`)), showErrorToast);
    }
  }

  return { regenerate, isRegenerating: isLoading };
}
