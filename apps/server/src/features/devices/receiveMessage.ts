import type { DeviceMessage } from '../../adapters/deviceGateway/deviceProtocol';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { enqueueJob } from '../../jobs/job';
import { hashToken } from '../../security/tokens';
import { recordCameraReport } from '../cameras';
import { updatePicture } from '../pictures';
import { completeCommand } from './commandOutcomes';
import { findAnsweredCommand, findRequestedPicture } from './commandQueries';
import { downloadImageJob, downloadVideoJob } from './jobs';
import { getDeclaredVariant, getMessageKey, getStatusValues } from './messageRules';
import { resolveCameraId } from './pairing';

type ReceivedMessage = DeviceMessage & { cameraId: string; receivedAt: Date };

/** Resolves to false if the message was accepted before. */
async function claimMessage(transaction: Database, message: ReceivedMessage): Promise<boolean> {
  const key = getMessageKey(message);
  if (!key) {
    return true;
  }
  const insertedRow = await transaction
    .insertInto('deviceMessages')
    .values({ cameraId: message.cameraId, messageKey: hashToken(key), receivedAt: message.receivedAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('cameraId')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

async function handleSettingsAck(transaction: Database, message: ReceivedMessage): Promise<void> {
  const command = await findAnsweredCommand(
    transaction,
    message.cameraId,
    'applySettings',
    message.requestId,
  );
  if (command) {
    await completeCommand(transaction, command, null);
  }
}

async function handlePicture(transaction: Database, message: ReceivedMessage): Promise<void> {
  const { cameraId, imageUrl, requestId, capturedAt, temperatureC } = message;
  const variant = getDeclaredVariant(message);
  const command =
    variant === 'preview'
      ? undefined
      : await findAnsweredCommand(transaction, cameraId, 'requestHd', requestId);
  // A second reply to one request must not become a new picture.
  const isObsoleteReply = variant === 'hd' && Boolean(requestId) && !command;
  if (imageUrl && !isObsoleteReply) {
    await enqueueJob(transaction, downloadImageJob, {
      cameraId,
      imageUrl,
      capturedAt,
      temperatureC,
      receivedAt: message.receivedAt.toISOString(),
      commandId: command?.id,
      isDeclaredHd: variant === 'hd',
    });
  }
}

/** A message without `imageUrl` says that the camera has begun to upload. */
async function handleVideo(transaction: Database, message: ReceivedMessage): Promise<void> {
  const command = await findAnsweredCommand(transaction, message.cameraId, 'requestVideo', message.requestId);
  if (!command) {
    return;
  }
  const picture = await findRequestedPicture(transaction, command);
  if (picture?.videoState === 'requested') {
    await updatePicture(transaction, picture.id, { videoState: 'uploading' });
  }
  if (message.imageUrl) {
    await enqueueJob(transaction, downloadVideoJob, { commandId: command.id, videoUrl: message.imageUrl });
  }
}

const HANDLER_BY_TYPE = { settingsAck: handleSettingsAck, picture: handlePicture, video: handleVideo };

/** Resolves once the message's effects are committed. Files are downloaded by jobs. */
export async function receiveMessage(
  { database, clock, deviceGateway }: Dependencies<'database' | 'clock' | 'deviceGateway'>,
  message: DeviceMessage,
): Promise<void> {
  if (message.imageUrl && !deviceGateway.isFileUrl(message.imageUrl)) {
    const { origin } = new URL(message.imageUrl);
    throw new ApiError(
      'invalid_request',
      `imageUrl must have the device backend's origin, received ${origin}`,
    );
  }
  const receivedAt = clock.now();
  await database.transaction().execute(async (transaction) => {
    const cameraId = await resolveCameraId(transaction, message.deviceId, receivedAt);
    const receivedMessage = { ...message, cameraId, receivedAt };
    if (!(await claimMessage(transaction, receivedMessage))) {
      return;
    }
    await recordCameraReport(transaction, {
      cameraId,
      reportedAt: receivedAt,
      values: getStatusValues(message),
    });
    if (message.type !== 'status') {
      await HANDLER_BY_TYPE[message.type](transaction, receivedMessage);
    }
  });
}
