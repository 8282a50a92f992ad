import { DateTime } from 'luxon';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { failCommand } from './commandOutcomes';
import { OPEN_STATES } from './commandQueries';
import { sendNextCommandJob } from './jobs';

/** How long a late reply counts and a replay is recognized. */
const RETENTION = { days: 7 };

export async function timeOutCommands(database: Database, now: Date): Promise<void> {
  const commands = await database
    .selectFrom('deviceCommands')
    .selectAll()
    .where('state', 'in', OPEN_STATES)
    .where('expiresAt', '<=', now)
    // Newest first: ending the outstanding command would release an expired one that is queued behind it.
    .orderBy('sequenceNumber', 'desc')
    .execute();
  for (const command of commands) {
    await failCommand(database, command, command.state === 'sent' ? 'timedOut' : 'failed');
  }
}

/** Sends a command whose process was killed between queueing and sending it. */
export async function resumeCommandQueues(database: Database): Promise<void> {
  const queues = await database
    .selectFrom('deviceCommands')
    .innerJoin('cameras', 'cameras.id', 'deviceCommands.cameraId')
    .select(['cameras.id as cameraId', 'type'])
    .distinct()
    .where('state', '=', 'queued')
    .execute();
  for (const queue of queues) {
    await enqueueJob(database, sendNextCommandJob, queue);
  }
}

export async function deleteOldDeviceRecords(database: Database, now: Date): Promise<void> {
  const cutoff = DateTime.fromJSDate(now, { zone: 'utc' }).minus(RETENTION).toJSDate();
  await database
    .deleteFrom('deviceCommands')
    .where('expiresAt', '<', cutoff)
    .where('state', 'not in', OPEN_STATES)
    .execute();
  await database
    .deleteFrom('deviceCommands')
    .where('cameraId', 'is', null)
    .where('pictureId', 'is', null)
    .execute();
  await database.deleteFrom('deviceMessages').where('receivedAt', '<', cutoff).execute();
}
