import { MAX_IMAGE_PIXEL_COUNT } from '@trail-camera/contract/limits';
import sharp, { type Sharp } from 'sharp';

/** Opens an image upright and opaque. Mobile networks truncate files, so decoding errors are tolerated. */
export function openImage(bytes: Buffer): Sharp {
  return sharp(bytes, {
    failOn: 'none',
    autoOrient: true,
    limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
  }).flatten();
}
