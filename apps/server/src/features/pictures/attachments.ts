import type { Readable } from 'node:stream';
import { DateTime } from 'luxon';
import type { Dependencies } from '../../dependencies';
import { discardFilesIfDeleted } from './deletePicture';
import { getOriginalFileKey, getPictureFileKey, type PictureIdentity } from './fileKeys';
import { inspectImage } from './images/inspectImage';
import { findPicture, updatePicture } from './queries';

const VIDEO_RETENTION = { days: 30 };

/** Stores an own camera's full-resolution image, unless the picture has one. Rejects like `inspectImage`. */
export async function attachHdImage(
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
  { id }: PictureIdentity,
  bytes: Buffer,
): Promise<void> {
  const { format } = await inspectImage(bytes);
  const picture = await findPicture(database, id);
  if (!picture || picture.hdKey) {
    return;
  }
  const hdKey = getOriginalFileKey(picture, 'hd', format);
  await fileStore.writeFile(hdKey, bytes);
  await updatePicture(database, id, { hdKey, hdState: 'available' });
  await discardFilesIfDeleted(database, picture);
}

/** Stores the video and starts its retention period. The caller limits the size of `content`. */
export async function attachVideo(
  { database, fileStore, clock }: Dependencies<'database' | 'fileStore' | 'clock'>,
  picture: PictureIdentity,
  content: Buffer | Readable,
): Promise<void> {
  const videoKey = getPictureFileKey(picture, 'video.mp4');
  await fileStore.writeFile(videoKey, content);
  await updatePicture(database, picture.id, {
    videoKey,
    videoState: 'available',
    videoStoredAt: clock.now(),
  });
  await discardFilesIfDeleted(database, picture);
}

export async function expireVideos(
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
  now: Date,
): Promise<void> {
  const cutoff = DateTime.fromJSDate(now, { zone: 'utc' }).minus(VIDEO_RETENTION).toJSDate();
  const pictures = await database
    .selectFrom('pictures')
    .select(['id', 'locationId'])
    .where('videoState', '=', 'available')
    .where('videoStoredAt', '<=', cutoff)
    .execute();
  for (const picture of pictures) {
    // The file goes first: after a crash in between, the next sweep still finds the row.
    await fileStore.deleteFile(getPictureFileKey(picture, 'video.mp4'));
    await updatePicture(database, picture.id, { videoKey: null, videoState: 'expired' });
  }
}
