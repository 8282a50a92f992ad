import type { Database } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { lockCamera } from '../cameras';
import { getPicture, type PictureRow, updatePicture } from '../pictures';
import { queueCommand } from './commandQueries';
import { type CommandDependencies, sendNextCommand } from './sendNextCommand';

export type PictureRequestType = 'requestHd' | 'requestVideo';

const REQUESTABLE_STATES = ['none', 'failed', 'expired'];

async function queuePictureRequest(
  transaction: Database,
  { id: pictureId, cameraId }: PictureRow,
  type: PictureRequestType,
  now: Date,
): Promise<void> {
  const camera = await lockCamera(transaction, cameraId);
  // Read again under the lock, so that two taps queue one command.
  const picture = await getPicture(transaction, pictureId);
  const column = type === 'requestHd' ? 'hdState' : 'videoState';
  if (!REQUESTABLE_STATES.includes(picture[column])) {
    return;
  }
  if (!camera || picture.source !== 'device') {
    throw new ApiError(
      'unsupported_camera',
      `${type} needs a picture that a paired camera of kind "own" sent`,
    );
  }
  if (type === 'requestVideo' && camera.status !== 'online') {
    throw new ApiError(
      'camera_offline',
      `${type} needs the camera status "online", received "${camera.status}"`,
    );
  }
  const reference = {
    imageUrl: picture.messageId,
    fileName: picture.fileName,
    capturedAt: picture.reportedCapturedAt?.toISOString() ?? null,
  };
  const previewPixelCount = picture.width * picture.height;
  await queueCommand(
    transaction,
    { cameraId, pictureId, previewPixelCount, parameters: { type, picture: reference } },
    now,
  );
  await updatePicture(transaction, pictureId, { [column]: 'requested' });
}

/** Asks the camera for the picture's HD image or video. Does nothing if it is underway or available. */
export async function requestPictureFile(
  dependencies: CommandDependencies,
  picture: PictureRow,
  type: PictureRequestType,
): Promise<void> {
  const { database, clock } = dependencies;
  await database
    .transaction()
    .execute((transaction) => queuePictureRequest(transaction, picture, type, clock.now()));
  const refusal = await sendNextCommand(dependencies, { cameraId: picture.cameraId, type });
  if (refusal) {
    throw refusal;
  }
}
