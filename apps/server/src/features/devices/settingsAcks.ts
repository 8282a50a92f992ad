import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { type CameraRow, lockCamera } from '../cameras';
import { queueSettings } from './cameraSettings';
import { completeCommand } from './commandOutcomes';
import { type CommandRow, findAnsweredCommand, setCommandState } from './commandQueries';
import { sendNextCommandJob } from './jobs';
import { claimMessageKey, type ReceivedMessage } from './messageKeys';
import { getStatusValues } from './messageRules';

/** Lists the oldest first. */
function listEarlierCommands(
  transaction: Database,
  { cameraId, type, sequenceNumber }: CommandRow,
): Promise<CommandRow[]> {
  return transaction
    .selectFrom('deviceCommands')
    .selectAll()
    .where('cameraId', '=', cameraId)
    .where('type', '=', type)
    .where('sequenceNumber', '<', sequenceNumber)
    .orderBy('sequenceNumber')
    .execute();
}

/** Records the content of an acknowledgement without ids. Resolves to true if an earlier one had the same. */
async function checkPossibleReplay(transaction: Database, message: ReceivedMessage): Promise<boolean> {
  if (message.requestId || message.messageId) {
    return false;
  }
  const key = `settingsAck ${JSON.stringify(getStatusValues(message))}`;
  return !(await claimMessageKey(transaction, message, key));
}

/** Stops waiting for `command` and sends the newest settings. Their acknowledgement settles the state. */
async function resendSettings(
  transaction: Database,
  camera: CameraRow,
  command: CommandRow,
  now: Date,
): Promise<void> {
  await setCommandState(transaction, command.id, 'timedOut');
  const settings = await transaction
    .selectFrom('cameraSettings')
    .select(['mode', 'sensitivity', 'imageSizeMp', 'intervalSec'])
    .where('commandId', '=', command.id)
    .executeTakeFirst();
  // Without a match, newer settings have replaced those of `command`.
  if (settings) {
    await queueSettings(transaction, camera, settings, now);
  }
  await enqueueJob(transaction, sendNextCommandJob, { cameraId: camera.id, type: command.type });
}

/** Applies the settings that were sent last, unless the acknowledgement could belong to different, older ones. */
export async function handleSettingsAck(transaction: Database, message: ReceivedMessage): Promise<void> {
  const { cameraId, requestId, receivedAt } = message;
  const camera = await lockCamera(transaction, cameraId);
  const isPossibleReplay = await checkPossibleReplay(transaction, message);
  const command = await findAnsweredCommand(transaction, cameraId, 'applySettings', requestId);
  if (!camera || !command) {
    return;
  }
  const earlierCommands = requestId ? [] : await listEarlierCommands(transaction, command);
  const hasOtherSettings = ({ parameters }: CommandRow): boolean =>
    !isDeepStrictEqual(parameters, command.parameters);
  // These include failed commands: the backend may have taken one over although its response was lost.
  const unansweredCommands = earlierCommands.filter(({ state }) => state !== 'answered');
  const [oldestUnansweredCommand] = unansweredCommands;
  const previousCommand = earlierCommands.findLast(({ state }) => state !== 'failed');

  if (oldestUnansweredCommand && unansweredCommands.some(hasOtherSettings)) {
    // A camera answers in order, so each acknowledgement rules out one late one.
    await setCommandState(transaction, oldestUnansweredCommand.id, 'answered');
    await resendSettings(transaction, camera, command, receivedAt);
  } else if (isPossibleReplay && previousCommand && hasOtherSettings(previousCommand)) {
    await resendSettings(transaction, camera, command, receivedAt);
  } else {
    await completeCommand(transaction, command, null);
  }
}
