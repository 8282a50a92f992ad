import type { Box } from '@trail-camera/contract/detections';
import { openImage } from './openImage';
import { getThumbnailCrop, THUMBNAIL_ASPECT_RATIO } from './thumbnailCrop';

const PREVIEW_MAX_WIDTH = 1280;
const PREVIEW_MAX_HEIGHT = 2560;
// Optimised Huffman tables would save 2 % of the bytes, for a fifth of the rendering time.
const PREVIEW_JPEG_OPTIONS = { quality: 80, optimiseCoding: false };
const THUMBNAIL_WIDTH = 512;
const THUMBNAIL_QUALITY = 72;

/** Returns an upright JPEG without metadata. */
export function renderPreview(original: Buffer): Promise<Buffer> {
  return openImage(original)
    .resize(PREVIEW_MAX_WIDTH, PREVIEW_MAX_HEIGHT, { fit: 'inside', withoutEnlargement: true })
    .jpeg(PREVIEW_JPEG_OPTIONS)
    .toBuffer();
}

/** Crops the preview rather than the original, which is then decoded only once outside the model. */
export async function renderThumbnail(preview: Buffer, boxes: Box[]): Promise<Buffer> {
  const image = openImage(preview);
  return image
    .extract(getThumbnailCrop(await image.metadata(), boxes))
    .resize(THUMBNAIL_WIDTH, THUMBNAIL_WIDTH / THUMBNAIL_ASPECT_RATIO)
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
}
