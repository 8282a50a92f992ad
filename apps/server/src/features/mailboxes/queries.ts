import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/apiError';

export type MailboxRow = { cameraId: string; locationId: string; localPart: string; password: string };

function findMailbox(
  database: Database,
  column: 'cameraId' | 'localPart',
  value: string,
): Promise<MailboxRow | undefined> {
  return database
    .selectFrom('mailboxes')
    .innerJoin('cameras', 'cameras.id', 'mailboxes.cameraId')
    .select(['cameraId', 'locationId', 'localPart', 'password'])
    .where(column, '=', value)
    .executeTakeFirst();
}

export async function getMailbox(database: Database, cameraId: string): Promise<MailboxRow> {
  const mailbox = await findMailbox(database, 'cameraId', cameraId);
  if (!mailbox) {
    throw createNotFoundError();
  }
  return mailbox;
}

/** Ignores case and a `+suffix`. The domain is optional, so that `address` can be a user name. */
export async function findMailboxByAddress(
  { database, settings }: Dependencies<'database' | 'settings'>,
  address: string,
): Promise<MailboxRow | undefined> {
  const inboundDomain = settings.inboundDomain.toLowerCase();
  const [mailboxName = '', domain = inboundDomain] = address.trim().toLowerCase().split('@');
  const [localPart = ''] = mailboxName.split('+');
  return domain === inboundDomain ? findMailbox(database, 'localPart', localPart) : undefined;
}
