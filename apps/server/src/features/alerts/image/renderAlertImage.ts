import type { Box } from '@trail-camera/contract/detections';
import sharp, { type OverlayOptions, type Region, type Sharp } from 'sharp';
import { openImage } from '../../pictures';

/** At this size a JPEG stays below the 1 MB that FCM accepts. */
const MAX_EDGE_PIXELS = 1024;
const JPEG_QUALITY = 78;
/** Detector boxes can cut off a head or an arm. */
const BOX_PADDING_RATIO = 0.15;
/** A person is reduced to this many pixels per edge, whatever their size, so that no detail can be restored. */
const BLURRED_EDGE_PIXELS = 5;

type Size = { width: number; height: number };

/** Returns the padded pixel range of a 0-1 range. It lies within `pixelCount` and is never empty. */
function getPaddedRange(start: number, length: number, pixelCount: number): [number, number] {
  const padding = length * BOX_PADDING_RATIO;
  const firstPixel = Math.min(Math.max(Math.floor((start - padding) * pixelCount), 0), pixelCount - 1);
  const endPixel = Math.min(Math.ceil((start + length + padding) * pixelCount), pixelCount);
  return [firstPixel, Math.max(endPixel - firstPixel, 1)];
}

export function getBlurRegion(box: Box, size: Size): Region {
  const [left, width] = getPaddedRange(box.x, box.w, size.width);
  const [top, height] = getPaddedRange(box.y, box.h, size.height);
  return { left, top, width, height };
}

async function createBlurOverlay(image: Sharp, region: Region): Promise<OverlayOptions> {
  const reduced = await image
    .clone()
    .extract(region)
    .resize(BLURRED_EDGE_PIXELS, BLURRED_EDGE_PIXELS, { fit: 'fill' })
    .png()
    .toBuffer();
  const input = await sharp(reduced).resize(region.width, region.height, { fit: 'fill' }).png().toBuffer();
  return { input, left: region.left, top: region.top };
}

/** Returns an upright JPEG without metadata in which `personBoxes` are blurred. */
export async function renderAlertImage(original: Buffer, personBoxes: Box[]): Promise<Buffer> {
  const { data, info } = await openImage(original)
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = sharp(data, { raw: info });
  const overlays = await Promise.all(
    personBoxes.map((box) => createBlurOverlay(image, getBlurRegion(box, info))),
  );
  return image.composite(overlays).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
