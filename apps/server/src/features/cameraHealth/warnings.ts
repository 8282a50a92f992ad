import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Recipient } from '../alerts';
import type { CameraRow } from '../cameras';

export type WarningKind = Tables['cameraWarnings']['kind'];

export type WarningCamera = CameraRow & { locationName: string };

export type Warning = { kind: WarningKind; camera: WarningCamera; recipient: Recipient };

export function findWarningCamera(database: Database, cameraId: string): Promise<WarningCamera | undefined> {
  return database
    .selectFrom('cameras')
    .innerJoin('locations', 'locations.id', 'cameras.locationId')
    .selectAll('cameras')
    .select('locations.name as locationName')
    .where('cameras.id', '=', cameraId)
    .executeTakeFirst();
}

/** Returns true while the camera has the fault that the warning is about. */
export function isWarningCurrent({ kind, camera, recipient }: Warning): boolean {
  if (kind === 'silent') {
    return camera.status === 'silent';
  }
  return camera.batteryPct !== null && camera.batteryPct <= recipient.alertSettings.prefs.lowBatteryPct;
}

/** Marks the warning as pending for each of `userIds`, except those who were sent it after `sentBefore`. */
export async function raiseWarnings(
  database: Database,
  {
    cameraId,
    kind,
    userIds,
    sentBefore,
  }: { cameraId: string; kind: WarningKind; userIds: string[]; sentBefore: Date },
): Promise<void> {
  await database
    .insertInto('cameraWarnings')
    // A fixed order keeps concurrent workers from deadlocking on the rows.
    .values(userIds.toSorted().map((userId) => ({ cameraId, userId, kind, isPending: true })))
    .onConflict((conflict) =>
      conflict
        .columns(['cameraId', 'userId', 'kind'])
        .doUpdateSet({ isPending: true })
        .where((where) =>
          where.or([
            where('cameraWarnings.sentAt', 'is', null),
            where('cameraWarnings.sentAt', '<=', sentBefore),
          ]),
        ),
    )
    .execute();
}
