import type { CameraSettings, SettingsValues } from '@trail-camera/contract/devices';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { type CameraRow, lockCamera } from '../cameras';
import { queueCommand } from './commandQueries';
import { type CommandDependencies, sendNextCommand } from './sendNextCommand';

/** Resolves to null until settings are saved for the first time. */
export async function findCameraSettings(
  database: Database,
  cameraId: string,
): Promise<CameraSettings | null> {
  const settings = await database
    .selectFrom('cameraSettings')
    .select(['mode', 'sensitivity', 'imageSizeMp', 'intervalSec', 'state', 'requestedAt'])
    .where('cameraId', '=', cameraId)
    .executeTakeFirst();
  return settings ? { ...settings, requestedAt: settings.requestedAt.toISOString() } : null;
}

async function queueSettings(
  transaction: Database,
  { id: cameraId, locationId }: CameraRow,
  settings: SettingsValues,
  now: Date,
): Promise<void> {
  await lockCamera(transaction, cameraId);
  // Settings that were never sent are superseded.
  await transaction
    .deleteFrom('deviceCommands')
    .where('cameraId', '=', cameraId)
    .where('type', '=', 'applySettings')
    .where('state', '=', 'queued')
    .execute();
  const commandId = await queueCommand(
    transaction,
    { cameraId, parameters: { type: 'applySettings', settings } },
    now,
  );
  const row = { ...settings, cameraId, commandId, state: 'pending', requestedAt: now } as const;
  await transaction
    .insertInto('cameraSettings')
    .values(row)
    .onConflict((conflict) => conflict.column('cameraId').doUpdateSet(row))
    .execute();
  await publishChange(transaction, { locationId }, { type: 'resource', resource: 'cameraSettings' });
}

export async function saveCameraSettings(
  dependencies: CommandDependencies,
  camera: CameraRow,
  settings: SettingsValues,
): Promise<void> {
  if (camera.kind !== 'own') {
    throw new ApiError(
      'unsupported_camera',
      `settings need a camera of kind "own", received "${camera.kind}"`,
    );
  }
  const { database, clock } = dependencies;
  await database
    .transaction()
    .execute((transaction) => queueSettings(transaction, camera, settings, clock.now()));
  const refusal = await sendNextCommand(dependencies, { cameraId: camera.id, type: 'applySettings' });
  if (refusal) {
    throw refusal;
  }
}
