import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXEL_COUNT } from '@trail-camera/contract/limits';
import sharp from 'sharp';
import { ApiError } from '../../../http/apiError';
import { isIntactPng, PNG_SIGNATURE } from './isIntactPng';

export type ImageFormat = 'jpeg' | 'png';

/** `width` and `height` are those of the upright image. `exif` is the raw EXIF block. */
export type ImageInfo = { format: ImageFormat; width: number; height: number; exif?: Buffer };

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Reads the file signature, because cameras state wrong MIME types and extensions. */
export function detectImageFormat(bytes: Buffer): ImageFormat | undefined {
  if (bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    return 'jpeg';
  }
  return bytes.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE) ? 'png' : undefined;
}

/**
 * Reads the header without decoding pixels. A file that is truncated after its header is accepted,
 * except an interlaced PNG, which sharp decodes only as a whole.
 * Rejects with an `ApiError`: `payload_too_large` past a limit, else `image_invalid`.
 */
export async function inspectImage(bytes: Buffer): Promise<ImageInfo> {
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `image must be at most ${MAX_IMAGE_BYTES} bytes, received ${bytes.length}`,
    );
  }
  const format = detectImageFormat(bytes);
  if (!format) {
    throw new ApiError(
      'image_invalid',
      `image must start with a JPEG or PNG signature, received "${bytes.toString('hex', 0, 8)}"`,
    );
  }
  const { autoOrient, exif, isProgressive } = await sharp(bytes, { failOn: 'none', limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new ApiError('image_invalid', `${format} image of ${bytes.length} bytes has no readable header`);
    });
  const { width, height } = autoOrient;
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `image must have at most ${MAX_IMAGE_PIXEL_COUNT} pixels, received ${width} x ${height}`,
    );
  }
  if (format === 'png' && isProgressive && !isIntactPng(bytes)) {
    throw new ApiError(
      'image_invalid',
      `interlaced png image of ${bytes.length} bytes is truncated or damaged`,
    );
  }
  return { format, width, height, exif };
}
