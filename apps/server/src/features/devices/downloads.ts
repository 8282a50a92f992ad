import { buffer } from 'node:stream/consumers';
import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES } from '@trail-camera/contract/limits';
import { FileTooLargeError } from '../../adapters/deviceGateway/deviceGateway';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { findCamera } from '../cameras';
import { attachHdImage, attachVideo, inspectImage } from '../pictures';
import { completeCommand, failCommand } from './commandOutcomes';
import { type CommandRow, findCommand, findRequestedPicture } from './commandQueries';
import { ingestDevicePicture } from './ingestDevicePicture';
import type { ImageDownload, VideoDownload } from './jobs';

type DownloadDependencies = Dependencies<'database' | 'fileStore' | 'clock' | 'deviceGateway' | 'logger'>;

const IMAGE_LIMITS = { maxBytes: MAX_IMAGE_BYTES, timeoutMs: 30_000 };
const VIDEO_LIMITS = { maxBytes: MAX_VIDEO_BYTES, timeoutMs: 240_000 };

/** A file that is too large or unreadable fails `command`. Any other error is thrown, so the job retries. */
async function handleDownloadError(
  { database, logger }: DownloadDependencies,
  error: unknown,
  command: CommandRow | undefined,
): Promise<void> {
  if (!(error instanceof FileTooLargeError || error instanceof ApiError)) {
    throw error;
  }
  logger.warn({ reason: error.message, commandId: command?.id }, 'device file was refused');
  if (command) {
    await failCommand(database, command, 'failed');
  }
}

/** Resolves to false if `bytes` is a new picture rather than the reply to `command`. */
async function tryAttachHd(
  dependencies: DownloadDependencies,
  command: CommandRow,
  { imageUrl, isDeclaredHd }: ImageDownload,
  bytes: Buffer,
): Promise<boolean> {
  const { database } = dependencies;
  if (command.state === 'answered') {
    return isDeclaredHd || command.replyUrl === imageUrl;
  }
  const { width, height } = await inspectImage(bytes);
  if (!isDeclaredHd && width * height <= (command.previewPixelCount ?? 0)) {
    return false;
  }
  const picture = await findRequestedPicture(database, command);
  if (picture) {
    await attachHdImage(dependencies, picture, bytes);
  }
  await database.transaction().execute((transaction) => completeCommand(transaction, command, imageUrl));
  return true;
}

export async function downloadImage(
  dependencies: DownloadDependencies,
  download: ImageDownload,
): Promise<void> {
  const { database, deviceGateway } = dependencies;
  const { cameraId, commandId, imageUrl, isDeclaredHd } = download;
  const camera = await findCamera(database, cameraId);
  const command = commandId ? await findCommand(database, commandId) : undefined;
  if (!camera) {
    return;
  }
  try {
    const bytes = await buffer(await deviceGateway.openFile(imageUrl, IMAGE_LIMITS));
    if (command && (await tryAttachHd(dependencies, command, download, bytes))) {
      return;
    }
    await ingestDevicePicture(dependencies, camera, download, bytes);
  } catch (error) {
    await handleDownloadError(dependencies, error, isDeclaredHd ? command : undefined);
  }
}

export async function downloadVideo(
  dependencies: DownloadDependencies,
  { commandId, videoUrl }: VideoDownload,
): Promise<void> {
  const { database, deviceGateway } = dependencies;
  const command = await findCommand(database, commandId);
  if (!command || command.state === 'answered') {
    return;
  }
  const picture = await findRequestedPicture(database, command);
  try {
    if (picture) {
      await attachVideo(dependencies, picture, await deviceGateway.openFile(videoUrl, VIDEO_LIMITS));
    }
    await database.transaction().execute((transaction) => completeCommand(transaction, command, videoUrl));
  } catch (error) {
    await handleDownloadError(dependencies, error, command);
  }
}
