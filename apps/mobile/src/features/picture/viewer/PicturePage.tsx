import type { Picture } from '@trail-camera/contract/pictures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { fitContainer } from 'react-native-zoom-toolkit';
import { PictureImage } from '../../../offline/media/PictureImage';
import { useImageUri } from '../../../offline/media/useImageUri';
import { DetectionOverlay } from './DetectionOverlay';
import type { Size } from './labelLayout';
import type { ViewerImage } from './useViewerImage';
import type { Zoom } from './zoomedLabels';

type PicturePageProps = {
  picture: Picture;
  maxSize: Size;
  hasBoxes: boolean;
  /** Set for the page in view: its zoom, and the file that the viewer loads for it. */
  current: { zoom: SharedValue<Zoom>; image: ViewerImage } | null;
};

export function PicturePage({ picture, maxSize, hasBoxes, current }: PicturePageProps): ReactNode {
  const preview = useImageUri(picture, 'preview');
  const size = fitContainer(picture.width / picture.height, maxSize);
  const isLoaded = Boolean(current?.image.uri ?? preview.uri);
  const fullVariant = current?.image.isHd && current.image.uri ? 'hd' : 'preview';
  // More thumbnails than previews are stored for offline use. The boxes do not fit a thumbnail's crop.
  const variant = !isLoaded && preview.hasFailed ? 'thumbnail' : fullVariant;

  return (
    <View aria-hidden={!current} testID={current ? 'currentPage' : undefined} style={size}>
      <PictureImage
        picture={picture}
        variant={variant}
        hasRetryButton={false}
        style={StyleSheet.absoluteFill}
      />
      {hasBoxes && isLoaded && (
        <DetectionOverlay picture={picture} size={size} zoom={current?.zoom ?? null} />
      )}
    </View>
  );
}
