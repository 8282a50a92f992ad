import type { Camera } from '@trail-camera/contract/cameras';
import Cctv from 'lucide-react-native/icons/cctv';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureImage } from '../../offline/media/PictureImage';
import { Icon, radius, useTheme } from '../../ui';

export const THUMBNAIL_SIZE = { width: 84, height: 63 };

/** Hunters know a camera by its view, so it shows its latest picture. */
export function CameraThumbnail({ camera }: { camera: Camera }): ReactNode {
  const { colors } = useTheme();
  if (camera.latestPicture) {
    return (
      <PictureImage
        picture={camera.latestPicture}
        variant="thumbnail"
        hasRetryButton={false}
        style={styles.frame}
      />
    );
  }
  return (
    <View style={[styles.frame, styles.placeholder, { backgroundColor: colors.surfaceRaised }]}>
      <Icon icon={Cctv} size={24} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...THUMBNAIL_SIZE, borderRadius: radius.tile },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
