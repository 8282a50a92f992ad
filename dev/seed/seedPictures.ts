import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@trail-camera/server/dependencies';
import type { CameraRow } from '@trail-camera/server/features/cameras';
import { ingestPicture } from '@trail-camera/server/features/pictures';
import { DateTime } from 'luxon';
import { DEMO_PICTURES, readDemoFile } from '../demoPictures';
import { createDevicePreview } from '../deviceBackend/deviceFiles';
import { DEMO_CAMERAS, type DemoCameraKey } from './huntingGround';
import { getLastReportTime } from './seedStatusHistory';
import { type ScheduledPicture, schedulePictures } from './visitSchedule';

const DELIVERY_DELAY = { seconds: 40 };
const MEAN_TEMPERATURE_C_BY_MONTH = [0, 1, 4, 8, 13, 16, 18, 17, 13, 9, 4, 1];

export type SeededPicture = ScheduledPicture & { id: string; cameraId: string; locationId: string };

function selectCameraKey({ fileName, capturedAt }: ScheduledPicture, now: Date): DemoCameraKey {
  switch (DEMO_PICTURES.find((picture) => picture.fileName === fileName)?.site) {
    case 'meadow':
      return 'highSeat';
    case 'bait_site':
      return 'spruceFeeder';
    case 'forest_edge':
      return 'northCrossing';
    default:
      return capturedAt < getLastReportTime(DEMO_CAMERAS.oldOak.health, now) ? 'oldOak' : 'barrier';
  }
}

function estimateTemperatureC({ fileName, capturedAt }: ScheduledPicture): number {
  const monthlyMeanC = MEAN_TEMPERATURE_C_BY_MONTH[capturedAt.getUTCMonth()] ?? 0;
  const weatherOffsetC = 2 * Math.sin(capturedAt.getUTCDate());
  return Math.round(monthlyMeanC + weatherOffsetC + (fileName.includes('-night-') ? -3 : 3));
}

/** Ingests the scheduled pictures and returns them, newest first. Their jobs have yet to run. */
export async function seedPictures(
  dependencies: Dependencies,
  cameras: Record<DemoCameraKey, CameraRow>,
  pictureCount: number,
): Promise<SeededPicture[]> {
  const now = dependencies.clock.now();
  const seededPictures: SeededPicture[] = [];
  for (const picture of schedulePictures(
    pictureCount,
    DateTime.fromJSDate(now).minus({ hours: 1 }).toJSDate(),
  )) {
    const { id: cameraId, locationId, kind } = cameras[selectCameraKey(picture, now)];
    const original = await readDemoFile(picture.fileName);
    const { pictureId } = await ingestPicture(dependencies, {
      cameraId,
      locationId,
      source: kind === 'own' ? 'device' : 'mail',
      bytes: kind === 'own' ? await createDevicePreview(original) : original,
      fileName: picture.fileName,
      messageId: randomUUID(),
      reportedCapturedAt: picture.capturedAt,
      receivedAt: DateTime.fromJSDate(picture.capturedAt).plus(DELIVERY_DELAY).toJSDate(),
      temperatureC: estimateTemperatureC(picture),
    });
    seededPictures.push({ ...picture, id: pictureId, cameraId, locationId });
  }
  return seededPictures;
}
