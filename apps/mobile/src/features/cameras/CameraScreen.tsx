import { useNavigation } from '@react-navigation/native';
import type { Camera } from '@trail-camera/contract/cameras';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { useRefreshTags } from '../../offline/useRefreshTags';
import { Button, Header, Screen } from '../../ui';
import { SettingsSection } from '../devices/settings/SettingsSection';
import { MailboxSection } from '../mailbox/MailboxSection';
import { CameraFacts } from './detail/CameraFacts';
import { CameraGuard } from './detail/CameraGuard';
import { CameraMenu } from './detail/CameraMenu';
import { CameraNotices } from './detail/CameraNotices';
import { RecentPictures } from './detail/RecentPictures';
import { StatusHistoryCard } from './history/StatusHistoryCard';
import { useHasPermission } from './usePermissions';

function CameraDetail({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation('cameras');
  const navigation = useNavigation();
  const refresh = useRefreshTags([
    'cameras',
    'statusHistory',
    'cameraSettings',
    'mailbox',
    'messageLog',
    'pictures',
  ]);
  const canManage = useHasPermission(camera.locationId, 'camera:manage');
  const canImport = useHasPermission(camera.locationId, 'picture:import');

  return (
    <Screen
      onRefresh={refresh}
      header={
        <>
          <Header title={camera.name} actions={<CameraMenu camera={camera} />} />
          <OfflineBanner />
        </>
      }
    >
      <CameraNotices camera={camera} />
      {camera.lastReportAt && <StatusHistoryCard camera={camera} />}
      {(camera.status !== 'waiting' || camera.latestPicture) && (
        <RecentPictures
          filter={{ cameraId: camera.id }}
          emptyMessage={t(camera.kind === 'manual' ? 'detail.noPicturesManual' : 'detail.noPicturesMessage')}
        />
      )}
      {camera.kind === 'manual' && canImport && (
        <Button
          icon={ImagePlus}
          label={t('detail.import')}
          onPress={() => navigation.navigate('Import', { cameraId: camera.id })}
        />
      )}
      {camera.kind === 'own' && <SettingsSection cameraId={camera.id} isReadOnly={!canManage} />}
      {camera.kind === 'foreign' && canManage && <MailboxSection camera={camera} />}
      <CameraFacts camera={camera} />
    </Screen>
  );
}

export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactNode {
  return (
    <CameraGuard cameraId={route.params.cameraId}>
      {(camera) => <CameraDetail key={camera.id} camera={camera} />}
    </CameraGuard>
  );
}
