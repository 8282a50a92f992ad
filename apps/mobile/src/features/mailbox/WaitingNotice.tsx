import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { useGetMessageLogQuery } from './mailboxApi';
import { getMessageOutcome } from './messageOutcome';

/** Says that the camera's first picture is awaited, or that its last message had none. */
export function WaitingNotice({ cameraId }: { cameraId: string }): ReactNode {
  const { t } = useTranslation('mailbox');
  const navigation = useNavigation();
  const latestEntry = useGetMessageLogQuery(cameraId).currentData?.[0];
  if (!latestEntry?.isProcessed || latestEntry.pictureIds.length > 0) {
    return <Notice isBusy title={t('setup.waitingTitle')} message={t('setup.waitingMessage')} />;
  }
  const hasProblem = latestEntry.problems.length > 0;
  return (
    <Notice
      tone={hasProblem ? 'warning' : 'accent'}
      icon={hasProblem ? undefined : Mail}
      title={t('setup.noPictureTitle')}
      message={getMessageOutcome(t, latestEntry).title}
      action={{
        label: t('setup.showMessage'),
        onPress: () => navigation.navigate('MessageLog', { cameraId }),
      }}
    />
  );
}
