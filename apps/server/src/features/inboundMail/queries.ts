import type { MessageProblem } from '@trail-camera/contract/messageLog';
import { sql, type Updateable } from 'kysely';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { MessageSummary } from '../../database/tables/inboundMail';
import type { MessageIdentity } from './fileKeys';

/** `backlogCount` is the number of the camera's earlier messages that are not processed yet. */
export type NewMessage = MessageIdentity & { backlogCount: number };

export type QueuedMessage = MessageIdentity & { cameraId: string; receivedAt: Date; timezone: string };

export function insertMessage(
  database: Database,
  message: { cameraId: string; locationId: string; sender: string; receivedAt: Date },
): Promise<NewMessage> {
  return database
    .insertInto('inboundMessages')
    .values({ ...message, state: 'receiving' })
    .returning(['id', 'locationId'])
    .returning(
      sql<number>`(
        select count(*)::integer from inbound_messages where camera_id = ${message.cameraId} and state = 'queued'
      )`.as('backlogCount'),
    )
    .executeTakeFirstOrThrow();
}

export async function countMessagesSince(database: Database, cameraId: string, since: Date): Promise<number> {
  const { messageCount } = await database
    .selectFrom('inboundMessages')
    .select(sql<number>`count(*)::integer`.as('messageCount'))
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
    .select(['messages.id', 'messages.locationId', 'cameras.id as cameraId', 'receivedAt', 'locations.timezone'])
    .where('messages.id', '=', messageId)
    .where('messages.state', '=', 'queued')
    .executeTakeFirst();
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
