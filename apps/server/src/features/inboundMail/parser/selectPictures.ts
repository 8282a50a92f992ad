import { MAX_IMAGE_BYTES } from '@trail-camera/contract/limits';
import { MAX_PICTURE_COUNT_PER_MESSAGE, type MessageProblem } from '@trail-camera/contract/messageLog';
import { ApiError } from '../../../http/apiError';
import { type ImageInfo, inspectImage } from '../../pictures';
import { formatMegabytes } from './formatMegabytes';
import { type ImageMetadata, readImageMetadata } from './imageMetadata';
import type { ImageFile, MessageText } from './messageContents';
import { parseCaptureTime, type TimeContext } from './parseCaptureTime';
import { parseTemperature } from './parseStatus';
import { MIN_PICTURE_SIDE_PX } from './pictureLinks';

/** `isSmall` marks an image that would count as a logo beside a larger picture. */
export type MailPicture = ImageMetadata & { fileName: string; bytes: Buffer; isSmall: boolean };

export type PictureSelection = { pictures: MailPicture[]; problems: MessageProblem[] };

type InspectedImage = ImageFile & ImageInfo;
type StatedValues = Omit<ImageMetadata, 'comment'>;

/** Beside a larger picture, anything below this is a logo. */
const MIN_SIDE_BESIDE_PICTURE_PX = 240;

function createImageProblem({ fileName, bytes }: ImageFile, error: ApiError): MessageProblem {
  if (error.code !== 'payload_too_large') {
    return { code: 'image_unreadable', detail: fileName };
  }
  return bytes.length > MAX_IMAGE_BYTES
    ? { code: 'image_too_large', detail: `${fileName} (${formatMegabytes(bytes.length)})`.trim() }
    : { code: 'image_too_many_pixels', detail: fileName };
}

function getShorterSide({ width, height }: ImageInfo): number {
  return Math.min(width, height);
}

function removeLogos(images: InspectedImage[]): InspectedImage[] {
  const largestSide = Math.max(...images.map(getShorterSide));
  // Without an image of 240 px, only the largest ones count.
  const minSide = Math.max(MIN_PICTURE_SIDE_PX, Math.min(largestSide, MIN_SIDE_BESIDE_PICTURE_PX));
  return images.filter((image) => getShorterSide(image) >= minSide);
}

/** Parses each message's words once, however many pictures it holds. */
function readStatedValues(images: InspectedImage[], context: TimeContext): Map<MessageText, StatedValues> {
  return new Map(
    [...new Set(images.map(({ origin }) => origin))].map((origin) => {
      const texts = [...origin.bodies, origin.subject];
      return [
        origin,
        { capturedAt: parseCaptureTime(texts, context), temperatureC: parseTemperature(texts) },
      ];
    }),
  );
}

function createPictures(images: InspectedImage[], context: TimeContext): MailPicture[] {
  const statedValuesByOrigin = readStatedValues(images, context);
  return images.map((image) => {
    const { fileName, bytes, origin, format, exif } = image;
    const stated = statedValuesByOrigin.get(origin);
    const { capturedAt, temperatureC, comment } = readImageMetadata(exif, context);
    return {
      fileName: fileName || `picture.${format === 'png' ? 'png' : 'jpg'}`,
      bytes,
      isSmall: getShorterSide(image) < MIN_SIDE_BESIDE_PICTURE_PX,
      comment,
      capturedAt: capturedAt ?? stated?.capturedAt ?? parseCaptureTime([fileName], context),
      temperatureC: stated?.temperatureC ?? parseTemperature([comment]) ?? temperatureC,
    };
  });
}

/** Separates a message's pictures from its logos and bad files, and reads each picture's time and temperature. */
export async function selectPictures(images: ImageFile[], context: TimeContext): Promise<PictureSelection> {
  const problems: MessageProblem[] = [];
  const inspectedImages: InspectedImage[] = [];
  for (const image of images) {
    try {
      inspectedImages.push({ ...image, ...(await inspectImage(image.bytes)) });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      problems.push(createImageProblem(image, error));
    }
  }
  const selectedImages = removeLogos(inspectedImages);
  const [firstImage] = inspectedImages;
  if (firstImage && selectedImages.length === 0) {
    const { fileName, width, height } = firstImage;
    problems.push({ code: 'image_too_small', detail: `${fileName} (${width} × ${height})`.trim() });
  }
  if (selectedImages.length > MAX_PICTURE_COUNT_PER_MESSAGE) {
    problems.push({
      code: 'too_many_pictures',
      detail: `${selectedImages.length} > ${MAX_PICTURE_COUNT_PER_MESSAGE}`,
    });
  }
  return {
    pictures: createPictures(selectedImages.slice(0, MAX_PICTURE_COUNT_PER_MESSAGE), context),
    problems,
  };
}
