import { randomInt } from 'node:crypto';
import type { Mailbox, MailboxRegeneration } from '@trail-camera/contract/mailboxes';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Settings } from '../../settings';
import type { MailboxRow } from './queries';

// Without 0, 1, i, l and o, which are confused on a camera's display, and without x, which the
// app's font draws as a multiplication sign between digits.
const ALPHABET = 'abcdefghjkmnpqrstuvwyz23456789';

function generateCode(length: number): string {
  return Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

function generateCredentials(): { localPart: string; password: string } {
  return { localPart: `cam-${generateCode(8)}`, password: generateCode(12) };
}

export async function createMailbox(database: Database, cameraId: string): Promise<void> {
  await database
    .insertInto('mailboxes')
    .values({ cameraId, ...generateCredentials() })
    .execute();
}

export async function regenerateMailbox(
  database: Database,
  mailbox: MailboxRow,
  { scope }: MailboxRegeneration,
): Promise<MailboxRow> {
  const credentials = generateCredentials();
  const changes = scope === 'address' ? credentials : { password: credentials.password };
  await database.updateTable('mailboxes').set(changes).where('cameraId', '=', mailbox.cameraId).execute();
  await publishChange(
    database,
    { locationId: mailbox.locationId },
    { type: 'resource', resource: 'mailbox' },
  );
  return { ...mailbox, ...changes };
}

export function createMailboxView(settings: Settings, { localPart, password }: MailboxRow): Mailbox {
  return {
    address: `${localPart}@${settings.inboundDomain}`,
    smtp: { ...settings.advertisedSmtp, username: localPart, password },
  };
}
