import { StackActions, useNavigation } from '@react-navigation/native';
import type { Camera } from '@trail-camera/contract/cameras';
import Check from 'lucide-react-native/icons/check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCamera } from '../../../offline/useCameras';
import { Button, Card, EmptyState, Screen, spacing } from '../../../ui';
import { MailboxSetup } from '../../mailbox/MailboxSetup';
import { WaitingNotice } from '../../mailbox/WaitingNotice';
import { MetricsLine } from '../MetricsLine';

type CameraAddedStepProps = {
  header: ReactNode;
  camera: Camera;
};

export function CameraAddedStep({ header, camera: addedCamera }: CameraAddedStepProps): ReactNode {
  const { t } = useTranslation(['cameras', 'common']);
  const navigation = useNavigation();
  const { camera = addedCamera } = useCamera(addedCamera.id);
  const replaceScreen = (routeName: 'Camera' | 'Import'): void =>
    navigation.dispatch(StackActions.replace(routeName, { cameraId: camera.id }));

  if (camera.kind === 'foreign') {
    const variant = camera.status === 'waiting' ? 'secondary' : 'primary';
    return (
      <Screen header={header} footer={!camera.latestPicture && <WaitingNotice cameraId={camera.id} />}>
        <MailboxSetup camera={camera} />
        <Button variant={variant} label={t('openCamera')} onPress={() => replaceScreen('Camera')} />
      </Screen>
    );
  }

  const isManual = camera.kind === 'manual';
  return (
    <Screen
      header={header}
      footer={
        <>
          {isManual && (
            <Button icon={ImagePlus} label={t('detail.import')} onPress={() => replaceScreen('Import')} />
          )}
          <Button
            variant={isManual ? 'secondary' : 'primary'}
            label={t('openCamera')}
            onPress={() => replaceScreen('Camera')}
          />
        </>
      }
    >
      <EmptyState
        icon={Check}
        title={t(`added.${camera.kind}.title`, { name: camera.name })}
        message={t(`added.${camera.kind}.message`)}
      >
        {!isManual && (
          <View style={styles.status}>
            <Card>
              <MetricsLine camera={camera} warnings={[]} />
            </Card>
          </View>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'stretch', marginHorizontal: -spacing.lg },
});
