import type { ImportResult } from '@trail-camera/contract/imports';
import type { Dependencies } from '../../dependencies';
import { type CameraRow, getCameraTimezone } from '../cameras';
import { parseCaptureTime, readImageMetadata } from '../inboundMail';
import { ingestPicture, inspectImage } from '../pictures';

/** Records no camera report: a card that was read at home says nothing about the camera's state. */
export async function importPicture(
  dependencies: Dependencies<'database' | 'fileStore' | 'clock'>,
  camera: CameraRow,
  { fileName, bytes }: { fileName: string; bytes: Buffer },
): Promise<ImportResult> {
  const { exif } = await inspectImage(bytes);
  const timezone = await getCameraTimezone(dependencies.database, camera);
  const receivedAt = dependencies.clock.now();
  const { capturedAt, temperatureC } = readImageMetadata(exif, { receivedAt, timezone });
  return ingestPicture(dependencies, {
    cameraId: camera.id,
    locationId: camera.locationId,
    source: 'import',
    bytes,
    fileName,
    messageId: null,
    reportedCapturedAt: capturedAt ?? parseCaptureTime([fileName], { receivedAt, timezone }),
    receivedAt,
    temperatureC,
  });
}
