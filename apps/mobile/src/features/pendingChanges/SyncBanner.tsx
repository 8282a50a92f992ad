import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { StatusBanner } from '../../offline/StatusBanner';
import { selectRefusedCount } from '../../offline/queue/mutationQueueSlice';
import { useIsOnline } from '../../offline/useIsOnline';
import { useAppSelector } from '../../store/hooks';

/** Most changes are sent sooner; a banner for them would only shift the grid. */
const WAITING_BANNER_DELAY_MS = 5000;

function useIsOverdue(isWaiting: boolean): boolean {
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(() => setIsOverdue(true), WAITING_BANNER_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsOverdue(false);
      };
    }
  }, [isWaiting]);
  return isOverdue;
}

/** The offline banner, extended by the state of the queue. It leads to the pending changes. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation('pendingChanges');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refusedCount = useAppSelector(selectRefusedCount);
  const count = useAppSelector((state) => state.mutationQueue.length) - refusedCount;
  const isOverdue = useIsOverdue(count > 0);
  const openPendingChanges = (): void => navigation.navigate('PendingChanges');

  return (
    <>
      {count > 0 && (!isOnline || isOverdue) ? (
        <StatusBanner
          icon={isOnline ? CloudUpload : CloudOff}
          text={t(isOnline ? 'banner.waiting' : 'banner.offlineWaiting', { count })}
          onPress={openPendingChanges}
        />
      ) : (
        <OfflineBanner />
      )}
      {refusedCount > 0 && (
        <StatusBanner
          isFault
          icon={TriangleAlert}
          text={t('banner.refused', { count: refusedCount })}
          onPress={openPendingChanges}
        />
      )}
    </>
  );
}
