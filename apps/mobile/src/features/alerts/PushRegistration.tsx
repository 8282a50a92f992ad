import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/services';
import { PermissionPrompt } from './push/PermissionPrompt';
import { useOpenedPushes } from './push/useOpenedPushes';
import { usePushDevice } from './push/usePushDevice';

/** Connects the signed-in app to the phone's push service. */
export function PushRegistration(): ReactNode {
  const { t } = useTranslation('alerts');
  const { push } = useServices();

  useEffect(() => {
    void push.configurePresentation(t('androidChannels', { returnObjects: true }));
  }, [push, t]);
  usePushDevice();
  useOpenedPushes();

  return <PermissionPrompt />;
}
