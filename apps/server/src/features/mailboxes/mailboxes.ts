import { randomInt } from 'node:crypto';
import type { Database } from '../../database/connection';

// Without 0, 1, i, l and o, which are confused on a camera's display.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

function generateCode(length: number): string {
  return Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

export async function createMailbox(database: Database, cameraId: string): Promise<void> {
  await database
    .insertInto('mailboxes')
    .values({ cameraId, localPart: `cam-${generateCode(8)}` })
    .execute();
}
