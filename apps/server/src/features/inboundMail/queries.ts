import type { MessageProblem } from '@trail-camera/contract/messageLog';
import { sql, type Updateable } from 'kysely';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { MessageSummary } from '../../database/tables/inboundMail';
import { createNotFoundError } from '../../http/apiError';
import { requirePermission } from '../access';
import type { MessageIdentity } from './fileKeys';

export type QueuedMessage = MessageIdentity & { cameraId: string; receivedAt: Date; timezone: string };

const MESSAGE_COUNT = sql<number>`count(*)::integer`.as('messageCount');

export function insertMessage(
  database: Database,
  message: { cameraId: string; locationId: string; sender: string; receivedAt: Date },
): Promise<MessageIdentity> {
  return database
    .insertInto('inboundMessages')
    .values({ ...message, state: 'receiving' })
    .returning(['id', 'locationId'])
    .executeTakeFirstOrThrow();
}

/** Used as a job's priority, so that a camera's flood queues behind every other camera's first message. */
export async function countBacklog(database: Database, cameraId: string): Promise<number> {
  const { messageCount } = await database
    .selectFrom('inboundMessages')
    .select(MESSAGE_COUNT)
    .where('cameraId', '=', cameraId)
    .where('state', 'in', ['receiving', 'queued'])
    .executeTakeFirstOrThrow();
  // The message that asks is among them.
  return messageCount - 1;
}

export async function countMessagesSince(database: Database, cameraId: string, since: Date): Promise<number> {
  const { messageCount } = await database
    .selectFrom('inboundMessages')
    .select(MESSAGE_COUNT)
    .where('cameraId', '=', cameraId)
    .where('receivedAt', '>', since)
    .where('state', '!=', 'receiving')
    .executeTakeFirstOrThrow();
  return messageCount;
}

/** Resolves to undefined if the message is already processed, or its camera was removed. */
export function findQueuedMessage(database: Database, messageId: string): Promise<QueuedMessage | undefined> {
  return database
    .selectFrom('inboundMessages as messages')
    .innerJoin('cameras', 'cameras.id', 'messages.cameraId')
    .innerJoin('locations', 'locations.id', 'messages.locationId')
    .select([
      'messages.id',
      'messages.locationId',
      'cameras.id as cameraId',
      'receivedAt',
      'locations.timezone',
    ])
    .where('messages.id', '=', messageId)
    .where('messages.state', 'in', ['queued', 'failed'])
    .executeTakeFirst();
}

export async function getAuthorizedMessage(
  database: Database,
  userId: string,
  messageId: string,
): Promise<MessageIdentity & { summary: MessageSummary | null }> {
  const message = await database
    .selectFrom('inboundMessages')
    .select(['id', 'locationId', 'summary'])
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await requirePermission(database, userId, message.locationId, 'camera:manage');
  return message;
}

/** Resolves to false, and changes nothing, if the message is deleted or already processed. */
export async function updateMessage(
  database: Database,
  { id, locationId }: MessageIdentity,
  changes: Updateable<Tables['inboundMessages']>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('inboundMessages')
    .set(changes)
    .where('id', '=', id)
    .where('state', '!=', 'processed')
    .executeTakeFirstOrThrow();
  if (changes.summary) {
    await publishChange(database, { locationId }, { type: 'resource', resource: 'messageLog' });
  }
  return numUpdatedRows > 0;
}

export const EMPTY_SUMMARY: MessageSummary = {
  subject: '',
  text: null,
  isCameraReport: true,
  hasStatusValues: false,
  problems: [],
  videoFileNames: [],
};

export function createProblemSummary(problem: MessageProblem): MessageSummary {
  return { ...EMPTY_SUMMARY, problems: [problem] };
}
