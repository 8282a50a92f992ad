import type { Picture } from '@trail-camera/contract/pictures';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { Notice } from '../../../ui';

export function PictureNotices({
  picture,
  canCorrect,
}: {
  picture: Picture;
  canCorrect: boolean;
}): ReactNode {
  const { t } = useTranslation('picture');
  const { formatDateTime } = useFormat();
  const { share, capturedAt, receivedAt, effectiveCapturedAt, analysisState, detections } = picture;

  return (
    <>
      {share && (
        <Notice
          icon={MessageCircle}
          title={t('sharedBy', { name: share.senderName })}
          message={share.note ?? undefined}
        />
      )}
      {analysisState === 'failed' && detections.length === 0 && (
        <Notice
          tone="warning"
          title={t('analysisFailed.title')}
          message={canCorrect ? t('analysisFailed.message') : undefined}
        />
      )}
      {capturedAt !== effectiveCapturedAt && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t('wrongClock.title')}
          message={t('wrongClock.message', {
            capturedAt: formatDateTime(capturedAt),
            receivedAt: formatDateTime(receivedAt),
          })}
        />
      )}
    </>
  );
}
