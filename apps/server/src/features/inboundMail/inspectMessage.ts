import type { Readable } from 'node:stream';
import type { StatusValues } from '@trail-camera/contract/cameras';
import { detectNight, getEffectiveCapturedAt } from '../pictures';
import type { TimeContext } from './parser/parseCaptureTime';
import { parseMessage } from './parser/parseMessage';

/** `effectiveCapturedAt` and `isNight` are the first attached picture's. */
type MessageInspection = StatusValues & {
  pictureCount: number;
  linkedPictureCount: number;
  videoCount: number;
  effectiveCapturedAt: string | null;
  isNight: boolean | null;
  temperatureC: number | null;
};

/** Reports what the server would read from a raw message. Stores and downloads nothing. */
export async function inspectMessage(source: Readable, context: TimeContext): Promise<MessageInspection> {
  const { pictures, links, videos, status, temperatureC } = await parseMessage(source, context);
  const [picture] = pictures;
  const effectiveCapturedAt =
    picture && getEffectiveCapturedAt({ ...context, source: 'mail', reportedCapturedAt: picture.capturedAt });
  return {
    pictureCount: pictures.length,
    linkedPictureCount: links.length,
    videoCount: videos.length,
    effectiveCapturedAt: effectiveCapturedAt?.toISOString() ?? null,
    // A file with a readable header can still have no decodable pixel.
    isNight: picture ? await detectNight(picture.bytes).catch(() => null) : null,
    ...status,
    temperatureC,
  };
}
