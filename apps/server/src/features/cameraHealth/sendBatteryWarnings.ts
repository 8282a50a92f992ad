import { DateTime } from 'luxon';
import { listRecipients } from '../alerts';
import { deliverWarnings, type WarningDependencies } from './deliverWarnings';
import { findWarningCamera, isWarningCurrent, raiseWarnings } from './warnings';

const MIN_WARNING_INTERVAL = { hours: 24 };

/** Warns each member whose own threshold the camera's battery has reached, at most once in 24 hours. */
export async function sendBatteryWarnings(
  dependencies: WarningDependencies,
  cameraId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const camera = await findWarningCamera(database, cameraId);
  if (!camera) {
    return;
  }
  const recipients = await listRecipients(database, camera.locationId);
  const userIds = recipients
    .filter((recipient) => isWarningCurrent({ kind: 'lowBattery', camera, recipient }))
    .map((recipient) => recipient.userId);
  if (userIds.length === 0) {
    return;
  }
  const sentBefore = DateTime.fromJSDate(clock.now()).minus(MIN_WARNING_INTERVAL).toJSDate();
  await raiseWarnings(database, { cameraId, kind: 'lowBattery', userIds, sentBefore });
  await deliverWarnings(dependencies, cameraId);
}
