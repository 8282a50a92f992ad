import type { Picture } from '@trail-camera/contract/pictures';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { fitContainer } from 'react-native-zoom-toolkit';
import { PictureImage } from '../../../offline/media/PictureImage';
import { useImageUri } from '../../../offline/media/useImageUri';
import { DetectionOverlay } from './DetectionOverlay';
import type { Size } from './labelLayout';

const FADE_DURATION_MS = 150;

interface PicturePageProps {
  picture: Picture;
  maxSize: Size;
  hasBoxes: boolean;
  /** Set for the page in view: its zoom, and the best file that the viewer has loaded. */
  current: { zoomScale: SharedValue<number>; uri: string | null } | null;
}

export function PicturePage({ picture, maxSize, hasBoxes, current }: PicturePageProps): ReactNode {
  const preview = useImageUri(picture, 'preview');
  const uri = current?.uri ?? preview.uri;
  const size = fitContainer(picture.width / picture.height, maxSize);

  return (
    <View aria-hidden={!current} testID={current ? 'currentPage' : undefined} style={size}>
      {uri ? (
        <Image
          source={{ uri }}
          // A zoomed picture needs all its pixels.
          allowDownscaling={false}
          // The media cache is the only copy on disk, so signing out erases every image.
          cachePolicy="memory"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        // More thumbnails than previews are stored for offline use. The boxes do not fit a thumbnail's crop.
        <PictureImage
          picture={picture}
          variant={preview.hasFailed ? 'thumbnail' : 'preview'}
          hasRetryButton={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasBoxes && uri !== null && (
        <DetectionOverlay picture={picture} size={size} zoomScale={current?.zoomScale ?? null} />
      )}
    </View>
  );
}
