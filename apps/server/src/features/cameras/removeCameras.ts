import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { unpairDeviceJob } from '../../jobs/sharedJobs';

async function removeCamerasWhere(
  transaction: Database,
  column: 'id' | 'locationId',
  value: string,
): Promise<void> {
  const cameras = await transaction
    .deleteFrom('cameras')
    .where(column, '=', value)
    .returning(['id', 'locationId', 'deviceId'])
    .execute();
  for (const { id, locationId, deviceId } of cameras) {
    if (deviceId) {
      await enqueueJob(transaction, unpairDeviceJob, { deviceId });
    }
    await publishChange(transaction, { locationId }, { type: 'camera', id });
  }
}

/** Unpairs an own camera. Its pictures stay at their location. */
export function removeCamera(transaction: Database, cameraId: string): Promise<void> {
  return removeCamerasWhere(transaction, 'id', cameraId);
}

/** Call this before deleting a location: the cascade alone would leave own cameras paired. */
export function removeLocationCameras(transaction: Database, locationId: string): Promise<void> {
  return removeCamerasWhere(transaction, 'locationId', locationId);
}
