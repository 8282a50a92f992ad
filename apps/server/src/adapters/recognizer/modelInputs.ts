import sharp, { type Region, type Sharp } from 'sharp';
import { getSquareRegion, getSquareSide, type ImageSize, type SubjectBox } from './boxGeometry';
import type { ClassifierDescription, DetectorDescription } from './modelManifest';

export type EncodedImage = ImageSize & { bytes: Buffer };

const LETTERBOX_COLOR = { r: 114, g: 114, b: 114 };

// Bounds the decoded image that crops are cut from to about 20 MB.
const MAX_CROP_SOURCE_SIDE = 3000;

function openUprightRgb(bytes: Buffer): Sharp {
  // Cameras on a weak signal send truncated files, which still show most of the frame.
  return sharp(bytes, { failOn: 'none', autoOrient: true }).removeAlpha().toColorspace('srgb');
}

export async function inspectEncodedImage(bytes: Buffer): Promise<EncodedImage> {
  const { autoOrient } = await openUprightRgb(bytes).metadata();
  return { bytes, ...autoOrient };
}

function scaleSize({ width, height }: ImageSize, scale: number): ImageSize {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns the part of the detector's input that an image of `size` covers. */
export function getImageRegion(size: ImageSize, { resizeMode, inputSize }: DetectorDescription): Region {
  if (resizeMode === 'stretch') {
    return { left: 0, top: 0, width: inputSize, height: inputSize };
  }
  const { width, height } = scaleSize(size, inputSize / Math.max(size.width, size.height));
  return {
    left: Math.floor((inputSize - width) / 2),
    top: Math.floor((inputSize - height) / 2),
    width,
    height,
  };
}

export function createDetectorPixels(image: EncodedImage, description: DetectorDescription): Promise<Buffer> {
  const { inputSize, resizeKernel } = description;
  const { left, top, width, height } = getImageRegion(image, description);
  return openUprightRgb(image.bytes)
    .resize({ width, height, fit: 'fill', kernel: resizeKernel })
    .extend({
      left,
      top,
      right: inputSize - width - left,
      bottom: inputSize - height - top,
      background: LETTERBOX_COLOR,
    })
    .raw()
    .toBuffer();
}

/** Decodes the image once, no larger than the smallest of `boxes` needs, and returns a crop for each. */
export async function createClassifierPixels(
  image: EncodedImage,
  boxes: SubjectBox[],
  { inputSize, resizeKernel }: ClassifierDescription,
): Promise<Buffer[]> {
  const smallestSide = Math.min(...boxes.map((box) => getSquareSide(box, image)));
  const maxScale = Math.min(1, MAX_CROP_SOURCE_SIDE / Math.max(image.width, image.height));
  const size = scaleSize(image, Math.min(maxScale, inputSize / smallestSide));
  const pixels = await openUprightRgb(image.bytes)
    .resize({ ...size, fit: 'fill', kernel: resizeKernel })
    .raw()
    .toBuffer();
  return Promise.all(
    boxes.map((box) =>
      sharp(pixels, { raw: { ...size, channels: 3 } })
        .extract(getSquareRegion(box, size))
        .resize({ width: inputSize, height: inputSize, fit: 'fill', kernel: resizeKernel })
        .raw()
        .toBuffer(),
    ),
  );
}
