import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameras } from '../../../offline/useCameras';
import { useStoredValue } from '../../../offline/useStoredValue';
import { Button, Sheet, Text } from '../../../ui';
import { PushExample } from './PushExample';
import { usePushPermission } from './usePushPermission';

/**
 * Explains pushes once, when the user first has a camera that can send pictures. iOS shows its own dialog
 * only once, so "Not now" leaves that for the Alerts screen.
 */
export function PermissionPrompt(): ReactNode {
  const { t } = useTranslation('alerts');
  const { permission, requestPermission } = usePushPermission();
  const [hasAnswered, setHasAnswered] = useStoredValue('hasAnsweredPushPrompt', false);
  const hasSendingCamera = useCameras().cameras.some((camera) => camera.kind !== 'manual');

  function allowPushes(): Promise<void> {
    setHasAnswered(true);
    return requestPermission();
  }

  return (
    <Sheet
      isOpen={permission === 'requestable' && hasSendingCamera && !hasAnswered}
      onClose={() => setHasAnswered(true)}
      title={t('prompt.title')}
      footer={
        <>
          <Button label={t('permission.allow')} onPress={allowPushes} />
          <Button label={t('prompt.later')} variant="plain" onPress={() => setHasAnswered(true)} />
        </>
      }
    >
      <PushExample />
      <Text color="textMuted">{t('prompt.message')}</Text>
    </Sheet>
  );
}
