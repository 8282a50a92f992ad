import { DateTime } from 'luxon';
import type { SMTPServerSession } from 'smtp-server';
import type { Dependencies } from '../../../dependencies';
import { findBounceUserId } from '../../alerts';
import { findMailboxByAddress, type MailboxRow } from '../../mailboxes';
import { countMessagesSince } from '../queries';
import { SmtpError } from './smtpError';

const MAX_MESSAGE_COUNT_PER_HOUR = 1000;

type RecipientDependencies = Dependencies<'database' | 'settings' | 'clock'>;

/** Rejects with an `SmtpError` unless this session may deliver to `address` now. Nothing is ever relayed. */
export async function checkRecipient(
  dependencies: RecipientDependencies,
  address: string,
  session: SMTPServerSession,
): Promise<void> {
  const { settings } = dependencies;
  const [firstRecipient] = session.envelope.rcptTo;
  // A bounce is handled while it streams in, so it cannot share a transaction with another recipient.
  if (
    firstRecipient &&
    (findBounceUserId(settings, firstRecipient.address) ?? findBounceUserId(settings, address))
  ) {
    throw new SmtpError(452, `a return path must be the only recipient, send to <${address}> separately`);
  }
  if (!session.user && findBounceUserId(settings, address)) {
    return;
  }
  const mailbox = await findMailboxByAddress(dependencies, address);
  if (session.user && session.user !== mailbox?.cameraId) {
    throw new SmtpError(550, `this login delivers only to its own camera's address, received <${address}>`);
  }
  if (!mailbox) {
    throw new SmtpError(550, `no camera has the address <${address}>`);
  }
  const hourAgo = DateTime.fromJSDate(dependencies.clock.now()).minus({ hours: 1 }).toJSDate();
  const messageCount = await countMessagesSince(dependencies.database, mailbox.cameraId, hourAgo);
  if (messageCount >= MAX_MESSAGE_COUNT_PER_HOUR) {
    throw new SmtpError(
      451,
      `a camera may send ${MAX_MESSAGE_COUNT_PER_HOUR} messages an hour, received ${messageCount + 1}`,
    );
  }
}

/** Returns each recipient's mailbox once, also if it was named with several suffixes. */
export async function listRecipientMailboxes(
  dependencies: RecipientDependencies,
  { envelope }: SMTPServerSession,
): Promise<MailboxRow[]> {
  const mailboxes = await Promise.all(
    envelope.rcptTo.map(({ address }) => findMailboxByAddress(dependencies, address)),
  );
  const mailboxByCameraId = new Map(
    mailboxes.filter((mailbox) => mailbox !== undefined).map((mailbox) => [mailbox.cameraId, mailbox]),
  );
  return [...mailboxByCameraId.values()];
}
