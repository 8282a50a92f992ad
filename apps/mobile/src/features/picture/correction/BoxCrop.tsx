import type { Box } from '@trail-camera/contract/detections';
import type { Picture } from '@trail-camera/contract/pictures';
import type { ReactNode } from 'react';
import { PictureImage } from '../../../offline/media/PictureImage';

/** Keeps the magnified preview within the texture size of older phones. */
const MIN_EXTENT_FRACTION = 0.06;

/** Positions the preview so that `box` fills a square parent of `size` points, which must clip it. */
export function BoxCrop({ picture, box, size }: { picture: Picture; box: Box; size: number }): ReactNode {
  const extent = Math.max(box.w * picture.width, box.h * picture.height, MIN_EXTENT_FRACTION * picture.width);
  const width = (picture.width * size) / extent;
  const height = (picture.height * size) / extent;
  const left = size / 2 - (box.x + box.w / 2) * width;
  const top = size / 2 - (box.y + box.h / 2) * height;

  return (
    <PictureImage
      picture={picture}
      variant="preview"
      hasRetryButton={false}
      style={{ position: 'absolute', left, top, width, height }}
    />
  );
}
