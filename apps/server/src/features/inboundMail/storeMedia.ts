import type { Dependencies } from '../../dependencies';
import { attachVideo, findPicture, ingestPicture } from '../pictures';
import { getMessageVideoKey } from './fileKeys';
import type { VideoFile } from './parser/messageContents';
import type { MailPicture } from './parser/selectPictures';
import type { QueuedMessage } from './queries';

type MediaDependencies = Dependencies<'database' | 'fileStore' | 'clock'>;

/** Returns the pictures' ids; for a duplicate, that of its earlier copy. */
export async function storePictures(
  dependencies: MediaDependencies,
  message: QueuedMessage,
  pictures: MailPicture[],
  messageIdHeader: string | null,
): Promise<string[]> {
  const { cameraId, locationId, receivedAt } = message;
  // The row's id makes a retry of this job a duplicate when the header is missing.
  const delivery = { cameraId, locationId, receivedAt, messageId: messageIdHeader ?? message.id };
  const pictureIds: string[] = [];
  for (const { bytes, fileName, capturedAt, temperatureC } of pictures) {
    const { pictureId } = await ingestPicture(
      dependencies,
      { ...delivery, source: 'mail', bytes, fileName, reportedCapturedAt: capturedAt, temperatureC },
      async (transaction, result) => {
        await transaction
          .insertInto('messagePictures')
          .values({ messageId: message.id, ...result })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      },
    );
    pictureIds.push(pictureId);
  }
  return pictureIds;
}

/** Gives the nth MP4 to the nth picture. Stores the other videos with the message, and returns their names. */
export async function storeVideos(
  dependencies: MediaDependencies,
  message: QueuedMessage,
  videos: VideoFile[],
  pictureIds: string[],
): Promise<string[]> {
  const pictureIdsWithoutVideo = [...pictureIds];
  const fileNames: string[] = [];
  for (const { format, bytes, fileName } of videos) {
    const pictureId = format === 'mp4' ? pictureIdsWithoutVideo.shift() : undefined;
    // After a camera's move, a resend's earlier copy belongs to another location than the message.
    const picture = pictureId && (await findPicture(dependencies.database, pictureId));
    if (picture) {
      await attachVideo(dependencies, picture, bytes);
    } else {
      await dependencies.fileStore.writeFile(getMessageVideoKey(message, fileNames.length), bytes);
      fileNames.push(fileName);
    }
  }
  return fileNames;
}
