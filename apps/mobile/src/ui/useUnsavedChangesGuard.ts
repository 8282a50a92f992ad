import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConfirmOptions } from './ConfirmDialog';
import { useConfirm } from './ConfirmProvider';

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true. Returns `allowLeaving`, to call
 * between a successful save and the navigation that follows it. `texts` replaces the wording for a form.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean, texts?: ConfirmOptions): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
      ...texts,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
