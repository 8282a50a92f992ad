import type { CameraChanges } from '@trail-camera/contract/cameras';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { CameraRow } from './queries';

/** A moved camera keeps its address, login and history. Its earlier pictures stay where they were taken. */
export async function updateCamera(
  database: Database,
  camera: CameraRow,
  changes: CameraChanges,
): Promise<void> {
  if (changes.name === undefined && changes.locationId === undefined) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('cameras').set(changes).where('id', '=', camera.id).execute();
    for (const locationId of new Set([camera.locationId, changes.locationId ?? camera.locationId])) {
      await publishChange(transaction, { locationId }, { type: 'camera', id: camera.id });
    }
  });
}
