import type { StatusValues } from '@trail-camera/contract/cameras';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { sendBatteryWarningsJob } from '../../jobs/sharedJobs';

export type CameraReport = { cameraId: string; reportedAt: Date; values: StatusValues };

/** Marks the camera online. A value that is null keeps the previous one. */
export async function recordCameraReport(
  transaction: Database,
  { cameraId, reportedAt, values }: CameraReport,
): Promise<void> {
  const { locationId } = await transaction
    .updateTable('cameras')
    .set({
      status: 'online',
      lastReportAt: reportedAt,
      batteryPct: values.batteryPct ?? undefined,
      signalBars: values.signalBars ?? undefined,
      sdUsedMb: values.sdUsedMb ?? undefined,
      sdTotalMb: values.sdTotalMb ?? undefined,
    })
    .where('id', '=', cameraId)
    .returning('locationId')
    .executeTakeFirstOrThrow();
  if (Object.values(values).some((value) => value !== null)) {
    await transaction
      .insertInto('statusReports')
      .values({ cameraId, reportedAt, ...values })
      .execute();
    await publishChange(transaction, { locationId }, { type: 'resource', resource: 'statusHistory' });
  }
  if (values.batteryPct !== null) {
    await enqueueJob(transaction, sendBatteryWarningsJob, { cameraId });
  }
  await publishChange(transaction, { locationId }, { type: 'camera', id: cameraId });
}
