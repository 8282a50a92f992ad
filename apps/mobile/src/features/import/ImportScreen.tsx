import type { Camera } from '@trail-camera/contract/cameras';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Header, Notice, Screen, useUnsavedChangesGuard } from '../../ui';
import { CameraGuard } from '../cameras/detail/CameraGuard';
import { useHasPermission } from '../cameras/usePermissions';
import { useOpenGallery } from '../gallery/useOpenGallery';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportProgress } from './ImportProgress';
import { useImport } from './useImport';

function CameraImport({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation(['import', 'common']);
  const canImport = useHasPermission(camera.locationId, 'picture:import');
  const openGallery = useOpenGallery();
  const { state, start, resume, cancel, reset } = useImport(camera.id);
  const { phase } = state;
  const remainingCount = state.files.length - state.outcomeByFile.size;
  useUnsavedChangesGuard(remainingCount > 0, {
    title: t('leave.title'),
    message: t('leave.message', { count: remainingCount }),
    confirmLabel: t('leave.confirm'),
    cancelLabel: t('leave.cancel'),
  });

  const footerByPhase: Record<typeof phase, ReactNode> = {
    idle: (
      <>
        <Button icon={FolderOpen} label={t('start.files')} onPress={() => start('files')} />
        <Button icon={Images} variant="secondary" label={t('start.photos')} onPress={() => start('photos')} />
      </>
    ),
    picking: <Notice isBusy title={t('start.preparing')} />,
    running: <Button variant="secondary" label={t('common:cancel')} onPress={cancel} />,
    stopped: <Button label={state.error ? t('common:retry') : t('resume')} onPress={resume} />,
    finished: (
      <>
        <Button label={t('showPictures')} onPress={() => openGallery({ cameraId: camera.id })} />
        <Button variant="secondary" label={t('importMore')} onPress={reset} />
      </>
    ),
  };

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={canImport ? footerByPhase[phase] : <Notice title={t('start.forbidden')} />}
    >
      {phase === 'idle' || phase === 'picking' ? (
        <ImportIntroduction cameraName={camera.name} />
      ) : (
        <ImportProgress {...state} phase={phase} />
      )}
    </Screen>
  );
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  return (
    <CameraGuard cameraId={route.params.cameraId}>
      {(camera) => <CameraImport key={camera.id} camera={camera} />}
    </CameraGuard>
  );
}
