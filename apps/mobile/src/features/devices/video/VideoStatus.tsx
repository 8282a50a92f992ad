import type { Picture, VideoState } from '@trail-camera/contract/pictures';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PictureImage } from '../../../offline/media/PictureImage';
import { Button, radius, spacing, Spinner, Text, useTheme } from '../../../ui';
import { usePictureFileRequest } from '../usePictureFileRequest';

type VideoStatusProps = {
  picture: Picture;
  videoState: Exclude<VideoState, 'available'>;
};

/** Takes the player's place while there is no video. */
export function VideoStatus({ picture, videoState }: VideoStatusProps): ReactNode {
  const { t } = useTranslation('devices');
  const { colors } = useTheme();
  const { camera, isSending, sendRequest } = usePictureFileRequest(picture, 'video');
  const isUnderway = videoState === 'requested' || videoState === 'uploading';
  const isCameraOffline = !isUnderway && camera !== undefined && camera.status !== 'online';
  const status = videoState === 'none' && !camera ? 'missing' : videoState;

  return (
    <View style={styles.status}>
      <View style={styles.poster}>
        <PictureImage
          picture={picture}
          variant="preview"
          hasRetryButton={false}
          style={StyleSheet.absoluteFill}
        />
        {isUnderway && (
          <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
            <Spinner size="large" />
          </View>
        )}
      </View>
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="smallTitle" align="center">
          {t(`video.states.${isCameraOffline ? 'cameraOffline' : status}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`video.states.${isCameraOffline ? 'cameraOffline' : status}.message`)}
        </Text>
      </View>
      {camera && !isUnderway && !isCameraOffline && (
        <Button icon={Video} label={t('video.request')} isBusy={isSending} onPress={sendRequest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xl, paddingTop: spacing.lg },
  poster: { aspectRatio: 4 / 3, borderRadius: radius.card, overflow: 'hidden' },
  scrim: { flex: 1, justifyContent: 'center' },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
