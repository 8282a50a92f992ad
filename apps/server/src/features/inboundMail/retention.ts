import { MESSAGE_RETENTION_DAYS } from '@trail-camera/contract/messageLog';
import { DateTime } from 'luxon';
import type { Dependencies } from '../../dependencies';
import { getMessageDirectory, type MessageIdentity } from './fileKeys';

type RetentionDependencies = Dependencies<'database' | 'fileStore'>;

const BATCH_SIZE = 1000;
const ABORTED_DELIVERY_AGE = { hours: 6 };

/** The files go first: after a crash in between, the next run still finds the row. */
async function deleteMessages(
  { database, fileStore }: RetentionDependencies,
  messages: MessageIdentity[],
): Promise<void> {
  for (const message of messages) {
    await fileStore.deleteDirectory(getMessageDirectory(message));
    await database.deleteFrom('inboundMessages').where('id', '=', message.id).execute();
  }
}

/** Deletes the messages that delivered a deleted picture, resends included, since each holds a copy of it. */
export async function deleteMessagesOfDeletedPictures(dependencies: RetentionDependencies): Promise<void> {
  const messages = await dependencies.database
    .selectFrom('messagePictures')
    .innerJoin('inboundMessages', 'inboundMessages.id', 'messagePictures.messageId')
    .select(['id', 'locationId'])
    .where('pictureId', 'is', null)
    .where('state', 'in', ['processed', 'failed'])
    .execute();
  await deleteMessages(dependencies, messages);
}

/** Deletes messages past their retention period, and what remains of deliveries that never got a 250. */
export async function deleteExpiredMessages(dependencies: RetentionDependencies, now: Date): Promise<void> {
  const time = DateTime.fromJSDate(now, { zone: 'utc' });
  const expiredBatch = dependencies.database
    .selectFrom('inboundMessages')
    .select(['id', 'locationId'])
    .where((where) =>
      where.or([
        where('receivedAt', '<=', time.minus({ days: MESSAGE_RETENTION_DAYS }).toJSDate()),
        where('state', '=', 'receiving').and('receivedAt', '<=', time.minus(ABORTED_DELIVERY_AGE).toJSDate()),
      ]),
    )
    .limit(BATCH_SIZE);
  let messages: MessageIdentity[];
  do {
    messages = await expiredBatch.execute();
    await deleteMessages(dependencies, messages);
  } while (messages.length === BATCH_SIZE);
}
