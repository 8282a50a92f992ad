import type { Dependencies } from '../../dependencies';
import { type CameraRow, getCameraTimezone } from '../cameras';
import { readImageMetadata } from '../inboundMail';
import { ingestPicture, inspectImage } from '../pictures';
import type { ImageDownload } from './jobs';
import { getFileName } from './messageRules';

/** What the message states comes before the image's EXIF data, whose time has no zone. */
export async function ingestDevicePicture(
  dependencies: Dependencies<'database' | 'fileStore'>,
  camera: CameraRow,
  download: ImageDownload,
  bytes: Buffer,
): Promise<void> {
  const { exif } = await inspectImage(bytes);
  const timezone = await getCameraTimezone(dependencies.database, camera);
  const receivedAt = new Date(download.receivedAt);
  const metadata = readImageMetadata(exif, { receivedAt, timezone });
  await ingestPicture(dependencies, {
    cameraId: camera.id,
    locationId: camera.locationId,
    source: 'device',
    bytes,
    fileName: getFileName(download.imageUrl),
    // Later requests for HD and video name the picture by this URL.
    messageId: download.imageUrl,
    reportedCapturedAt: download.capturedAt ? new Date(download.capturedAt) : metadata.capturedAt,
    receivedAt,
    temperatureC: download.temperatureC ?? metadata.temperatureC,
  });
}
