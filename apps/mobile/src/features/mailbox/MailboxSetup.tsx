import { useNavigation } from '@react-navigation/native';
import type { Camera } from '@trail-camera/contract/cameras';
import type { Picture } from '@trail-camera/contract/pictures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useCachedPicture } from '../../offline/usePicture';
import { Introduction, spacing } from '../../ui';
import { PictureTile } from '../gallery/PictureTile';
import { MailboxCredentials } from './MailboxCredentials';

function FirstPicture({ cameraName, picture }: { cameraName: string; picture: Picture }): ReactNode {
  const { t } = useTranslation('mailbox');
  const navigation = useNavigation();
  const cachedPicture = useCachedPicture(picture.id);
  return (
    <Animated.View entering={FadeIn} aria-live="polite" style={styles.content}>
      <Introduction
        title={t('setup.arrivedTitle')}
        message={t('setup.arrivedMessage', { name: cameraName })}
      />
      <PictureTile
        picture={cachedPicture ?? picture}
        onPress={({ id }) => navigation.navigate('Picture', { pictureId: id })}
      />
    </Animated.View>
  );
}

/** Shows what to enter in a camera of another brand, until its first picture arrives. */
export function MailboxSetup({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation('mailbox');
  if (camera.latestPicture) {
    return <FirstPicture cameraName={camera.name} picture={camera.latestPicture} />;
  }
  return (
    <View style={styles.content}>
      <Introduction title={t('setup.title')} message={t('setup.message')} />
      <MailboxCredentials isLoginShown cameraId={camera.id} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
