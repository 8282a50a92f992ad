import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { sendBatteryWarningsJob } from '../../jobs/sharedJobs';
import { type CameraRow, lockCamera } from './queries';
import { addToStatusHistory } from './statusHistory';
import { mergeReports, type TimedValues } from './statusValues';

/** `reportedAt` is the server's time of receipt. A value that is null keeps the previous one. */
export type CameraReport = TimedValues & { cameraId: string };

async function storeValues(transaction: Database, camera: CameraRow, report: TimedValues): Promise<void> {
  const stored = camera.valuesReportedAt
    ? { reportedAt: camera.valuesReportedAt, values: camera }
    : undefined;
  const { reportedAt, values } = mergeReports(stored, report);
  await transaction
    .updateTable('cameras')
    .set({ ...values, valuesReportedAt: reportedAt })
    .where('id', '=', camera.id)
    .execute();
  await addToStatusHistory(transaction, camera.id, report);
  const { locationId } = camera;
  await publishChange(transaction, { locationId }, { type: 'resource', resource: 'statusHistory' });
}

/**
 * Marks the camera online and stores its values. Jobs run in any order, so an older report overwrites
 * nothing. Does nothing for a removed camera or one without a modem.
 */
export async function recordCameraReport(transaction: Database, report: CameraReport): Promise<void> {
  const { cameraId, reportedAt, values } = report;
  const camera = await lockCamera(transaction, cameraId);
  if (!camera || camera.kind === 'manual') {
    return;
  }
  if (!camera.lastReportAt || reportedAt >= camera.lastReportAt) {
    await transaction
      .updateTable('cameras')
      .set({ status: 'online', lastReportAt: reportedAt })
      .where('id', '=', cameraId)
      .execute();
  }
  if (Object.values(values).some((value) => value !== null)) {
    await storeValues(transaction, camera, report);
  }
  if (values.batteryPct !== null) {
    await enqueueJob(transaction, sendBatteryWarningsJob, { cameraId });
  }
  await publishChange(transaction, { locationId: camera.locationId }, { type: 'camera', id: cameraId });
}
