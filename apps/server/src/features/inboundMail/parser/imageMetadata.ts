import readExif, { type Exif } from 'exif-reader';
import { DateTime } from 'luxon';
import { decodeText } from './decodeText';
import { pickClosestTime, type TimeContext } from './parseCaptureTime';
import { toFieldValue } from './parseStatus';
import { readReconyxMakerNote } from './reconyxMakerNote';

export type ImageMetadata = { capturedAt: Date | null; temperatureC: number | null; comment: string };

// A camera can give any tag any type, whatever exif-reader's declarations say.
type Tags = Partial<Record<string, unknown>>;

function readTags(exif: Buffer | undefined): Tags {
  try {
    const { Image, Photo }: Partial<Exif> = exif ? readExif(exif) : {};
    return { ...Image, ...Photo };
  } catch {
    // Damaged EXIF costs only its values, not the picture.
    return {};
  }
}

function readExifTime({ DateTimeOriginal, OffsetTimeOriginal }: Tags, timezone: string): DateTime[] {
  if (!(DateTimeOriginal instanceof Date)) {
    return [];
  }
  const offset = /^[+-]\d\d:\d\d/.exec(String(OffsetTimeOriginal))?.[0];
  // exif-reader returns the camera's local time as if it were UTC.
  const localTime = DateTime.fromJSDate(DateTimeOriginal, { zone: 'utc' }).toObject();
  return [DateTime.fromObject(localTime, { zone: offset ? `UTC${offset}` : timezone })];
}

/** The standard puts an 8-byte charset name before the text; some cameras leave it out. */
function readComment(comment: unknown): string {
  const bytes = typeof comment === 'string' ? Buffer.from(comment) : comment;
  // Dropping NUL also makes the Latin letters of a UTF-16 comment readable, in either byte order.
  const text = Buffer.isBuffer(bytes) ? decodeText(bytes, null) : null;
  return text?.replace(/^(?:ASCII|UNICODE)/, '') ?? '';
}

/** Reads capture time, temperature and comment from an EXIF block, or else from its Reconyx MakerNote. */
export function readImageMetadata(
  exif: Buffer | undefined,
  { receivedAt, timezone }: TimeContext,
): ImageMetadata {
  const tags = readTags(exif);
  const reconyx = Buffer.isBuffer(tags.MakerNote) ? readReconyxMakerNote(tags.MakerNote) : {};
  const reconyxTimes = reconyx.localTime ? [DateTime.fromObject(reconyx.localTime, { zone: timezone })] : [];
  const temperatureC = typeof tags.Temperature === 'number' ? tags.Temperature : reconyx.temperatureC;
  return {
    capturedAt:
      pickClosestTime(readExifTime(tags, timezone), receivedAt) ?? pickClosestTime(reconyxTimes, receivedAt),
    temperatureC: toFieldValue('temperatureC', temperatureC ?? NaN),
    comment: readComment(tags.UserComment),
  };
}
