import type { SettingsState } from '@trail-camera/contract/devices';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { type CameraRow, lockCamera } from '../cameras';
import { updatePicture } from '../pictures';
import { type CommandRow, OPEN_STATES } from './commandQueries';
import { sendNextCommandJob } from './jobs';

/** Changes nothing if newer settings have replaced those of `commandId`. */
async function setSettingsState(
  transaction: Database,
  { locationId }: CameraRow,
  commandId: string,
  state: SettingsState,
): Promise<void> {
  await transaction.updateTable('cameraSettings').set({ state }).where('commandId', '=', commandId).execute();
  await publishChange(transaction, { locationId }, { type: 'resource', resource: 'cameraSettings' });
}

/** Leaves a file that has arrived meanwhile available. */
async function failPictureRequest(transaction: Database, { type, pictureId }: CommandRow): Promise<void> {
  const column = type === 'requestHd' ? 'hdState' : 'videoState';
  const picture = await transaction
    .selectFrom('pictures')
    .select('id')
    .where('id', '=', pictureId)
    .where(column, 'in', ['requested', 'uploading'])
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (picture) {
    await updatePicture(transaction, picture.id, { [column]: 'failed' });
  }
}

/** Also accepts a command that has already failed: a late reply still counts. */
export async function completeCommand(
  transaction: Database,
  { id, cameraId, type }: CommandRow,
  replyUrl: string | null,
): Promise<void> {
  const camera = cameraId ? await lockCamera(transaction, cameraId) : undefined;
  await transaction
    .updateTable('deviceCommands')
    .set({ state: 'answered', replyUrl })
    .where('id', '=', id)
    .execute();
  if (!camera) {
    return;
  }
  if (type === 'applySettings') {
    await setSettingsState(transaction, camera, id, 'applied');
  }
  await enqueueJob(transaction, sendNextCommandJob, { cameraId: camera.id, type });
}

/** Does nothing unless the command is still open. */
export function failCommand(
  database: Database,
  command: CommandRow,
  state: 'timedOut' | 'failed',
): Promise<void> {
  const { id, cameraId, type } = command;
  return database.transaction().execute(async (transaction) => {
    const camera = cameraId ? await lockCamera(transaction, cameraId) : undefined;
    const { numUpdatedRows } = await transaction
      .updateTable('deviceCommands')
      .set({ state })
      .where('id', '=', id)
      .where('state', 'in', OPEN_STATES)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      return;
    }
    if (type !== 'applySettings') {
      await failPictureRequest(transaction, command);
    } else if (camera) {
      await setSettingsState(transaction, camera, id, 'failed');
    }
    if (camera) {
      await enqueueJob(transaction, sendNextCommandJob, { cameraId: camera.id, type });
    }
  });
}
