import { Readable } from 'node:stream';
import { BYTES_PER_MEGABYTE } from '@trail-camera/contract/limits';
import { MAX_MESSAGE_BYTES } from '@trail-camera/contract/messageLog';
import type { SMTPServerDataStream, SMTPServerSession } from 'smtp-server';
import type { Dependencies } from '../../../dependencies';
import { getJobKey } from '../../../jobs/exhaustedJobs';
import { enqueueJob } from '../../../jobs/job';
import { findBounceUserId, handleBounceMessage } from '../../alerts';
import { getMessageDirectory, getRawMessageKey, type MessageIdentity } from '../fileKeys';
import { processMessageJob, processSlowMessageJob } from '../jobs';
import { formatMegabytes } from '../parser/formatMegabytes';
import { countBacklog, createProblemSummary, insertMessage, updateMessage } from '../queries';
import { listRecipientMailboxes } from './recipients';
import { SmtpError } from './smtpError';

type ReceiveDependencies = Dependencies<'database' | 'fileStore' | 'settings' | 'clock'>;

type NewMessage = MessageIdentity & { priority: number };

const MAX_FAST_MESSAGE_BYTES = 10 * BYTES_PER_MEGABYTE;

/** Past the size limit, reads on without yielding: SMTP has no reply before the end of DATA. */
async function* readWithinSizeLimit(stream: SMTPServerDataStream): AsyncGenerator<Buffer> {
  for await (const chunk of stream) {
    if (!stream.sizeExceeded) {
      yield chunk as Buffer;
    }
  }
  if (stream.sizeExceeded) {
    throw new SmtpError(
      552,
      `message must be at most ${MAX_MESSAGE_BYTES} bytes, received ${stream.byteLength}`,
    );
  }
}

function limitSize(stream: SMTPServerDataStream): Readable {
  return Readable.from(readWithinSizeLimit(stream), { objectMode: false });
}

async function storeRawMessages(
  { fileStore }: ReceiveDependencies,
  stream: SMTPServerDataStream,
  [firstMessage, ...otherMessages]: NewMessage[],
): Promise<void> {
  if (!firstMessage) {
    throw new SmtpError(550, 'the recipient was removed during the delivery');
  }
  const firstKey = getRawMessageKey(firstMessage);
  await fileStore.writeFile(firstKey, limitSize(stream));
  for (const message of otherMessages) {
    await fileStore.writeFile(getRawMessageKey(message), await fileStore.openReadStream(firstKey));
  }
}

async function logOversizedMessages(
  { database }: ReceiveDependencies,
  messages: NewMessage[],
  byteCount: number,
): Promise<void> {
  const summary = createProblemSummary({ code: 'message_too_large', detail: formatMegabytes(byteCount) });
  await Promise.all(
    messages.map((message) => updateMessage(database, message, { state: 'refused', summary })),
  );
}

function queueMessages(
  { database, fileStore, clock }: ReceiveDependencies,
  messages: NewMessage[],
  byteCount: number,
): Promise<void> {
  const job = byteCount > MAX_FAST_MESSAGE_BYTES ? processSlowMessageJob : processMessageJob;
  return database.transaction().execute(async (transaction) => {
    for (const message of messages) {
      if (!(await updateMessage(transaction, message, { state: 'queued', receivedAt: clock.now() }))) {
        await fileStore.deleteDirectory(getMessageDirectory(message));
        throw new SmtpError(451, 'a recipient was deleted during the delivery');
      }
      const jobKey = getJobKey(job, message.id);
      await enqueueJob(transaction, job, { messageId: message.id }, { priority: message.priority, jobKey });
    }
  });
}

/** Resolves once every recipient has a durable copy and a job. Rows precede files, so no file is orphaned. */
async function receiveCameraMessage(
  dependencies: ReceiveDependencies,
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<void> {
  const { database, clock } = dependencies;
  const sender = session.envelope.mailFrom ? session.envelope.mailFrom.address : '';
  const mailboxes = await listRecipientMailboxes(dependencies, session);
  const messages = await Promise.all(
    mailboxes.map(async ({ cameraId, locationId }) => {
      const message = await insertMessage(database, {
        cameraId,
        locationId,
        sender,
        receivedAt: clock.now(),
      });
      return { ...message, priority: await countBacklog(database, cameraId) };
    }),
  );
  try {
    await storeRawMessages(dependencies, stream, messages);
  } catch (error) {
    if (stream.sizeExceeded) {
      await logOversizedMessages(dependencies, messages, stream.byteLength);
    }
    throw error;
  }
  await queueMessages(dependencies, messages, stream.byteLength);
}

export async function receiveMessage(
  dependencies: ReceiveDependencies,
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<void> {
  const bounceUserId = findBounceUserId(dependencies.settings, session.envelope.rcptTo[0]?.address ?? '');
  try {
    await (bounceUserId
      ? handleBounceMessage(dependencies.database, bounceUserId, limitSize(stream))
      : receiveCameraMessage(dependencies, stream, session));
  } finally {
    // smtp-server drains an unread or destroyed stream; a partly read one would stall the connection.
    if (stream.readableDidRead) {
      stream.destroy();
    }
  }
}
