import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { ApiError } from '../../http/apiError';
import { lockCamera } from '../cameras';
import { failCommand } from './commandOutcomes';
import { type CommandRow, OPEN_STATES } from './commandQueries';
import { trySendCommand } from './gatewayCommands';
import type { CommandQueue } from './jobs';

export type CommandDependencies = Dependencies<'database' | 'clock' | 'deviceGateway' | 'logger'>;

/** Commands are sent in order, so an outstanding one is always the oldest open one. */
async function claimNextCommand(
  transaction: Database,
  { cameraId, type }: CommandQueue,
): Promise<{ command: CommandRow; deviceId: string } | undefined> {
  const camera = await lockCamera(transaction, cameraId);
  // A request that still waits is withdrawn with its picture.
  await transaction
    .deleteFrom('deviceCommands')
    .where((where) => where.and({ cameraId, state: 'queued' }))
    .where('type', '!=', 'applySettings')
    .where('pictureId', 'is', null)
    .execute();
  const command = await transaction
    .selectFrom('deviceCommands')
    .selectAll()
    .where('cameraId', '=', cameraId)
    .where('type', '=', type)
    .where('state', 'in', OPEN_STATES)
    .orderBy('sequenceNumber')
    .limit(1)
    .executeTakeFirst();
  if (!camera?.deviceId || command?.state !== 'queued') {
    return undefined;
  }
  await transaction
    .updateTable('deviceCommands')
    .set({ state: 'sent' })
    .where('id', '=', command.id)
    .execute();
  return { command, deviceId: camera.deviceId };
}

/**
 * Sends the oldest queued command, unless one of its type is outstanding: a reply without `requestId` must
 * have only one command to answer. If the device backend refuses, fails the command and returns the refusal.
 */
export async function sendNextCommand(
  dependencies: CommandDependencies,
  queue: CommandQueue,
): Promise<ApiError | undefined> {
  const { database } = dependencies;
  // Committed before sending, because the reply can arrive before the backend's response does.
  const claim = await database.transaction().execute((transaction) => claimNextCommand(transaction, queue));
  if (!claim) {
    return undefined;
  }
  const { command, deviceId } = claim;
  const refusal = await trySendCommand(dependencies, {
    ...command.parameters,
    deviceId,
    requestId: command.id,
  });
  if (refusal) {
    await failCommand(database, command, 'failed');
  }
  return refusal;
}
