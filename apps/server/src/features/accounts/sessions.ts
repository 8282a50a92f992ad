import type { Session } from '@trail-camera/contract/accounts';
import { DateTime } from 'luxon';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { generateToken, hashToken } from '../../security/tokens';
import { getUser } from './users';

const SESSION_LIFETIME = { days: 180 };

type SessionIdentity = { id: string; userId: string };

export async function createSession(
  { database, clock }: Dependencies<'database' | 'clock'>,
  userId: string,
): Promise<Session> {
  const token = generateToken();
  const expiresAt = DateTime.fromJSDate(clock.now()).plus(SESSION_LIFETIME).toJSDate();
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), expiresAt })
    .execute();
  return { token, user: await getUser(database, userId) };
}

export function findSession(
  { database, clock }: Dependencies<'database' | 'clock'>,
  token: string,
): Promise<SessionIdentity | undefined> {
  return database
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
}

export async function deleteSession(database: Database, { id, userId }: SessionIdentity): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', id).execute();
  await publishChange(database, { userId }, { type: 'session' });
}
