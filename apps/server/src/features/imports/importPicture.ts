import type { ImportResult } from '@trail-camera/contract/imports';
import type { Dependencies } from '../../dependencies';
import type { CameraRow } from '../cameras';
import { parseCaptureTime, readImageMetadata } from '../inboundMail';
import { ingestPicture, inspectImage } from '../pictures';

/** Records no camera report: a card that was read at home says nothing about the camera's state. */
export async function importPicture(
  dependencies: Dependencies<'database' | 'fileStore' | 'clock'>,
  { id: cameraId, locationId }: CameraRow,
  { fileName, bytes }: { fileName: string; bytes: Buffer },
): Promise<ImportResult> {
  const { exif } = await inspectImage(bytes);
  const { timezone } = await dependencies.database
    .selectFrom('locations')
    .select('timezone')
    .where('id', '=', locationId)
    .executeTakeFirstOrThrow();
  const receivedAt = dependencies.clock.now();
  const { capturedAt, temperatureC } = readImageMetadata(exif, { receivedAt, timezone });
  return ingestPicture(dependencies, {
    cameraId,
    locationId,
    source: 'import',
    bytes,
    fileName,
    messageId: null,
    reportedCapturedAt: capturedAt ?? parseCaptureTime([fileName], { receivedAt, timezone }),
    receivedAt,
    temperatureC,
  });
}
