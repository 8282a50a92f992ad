import type { Session } from '@trail-camera/contract/accounts';
import { DateTime, type DurationLike } from 'luxon';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { generateToken, hashToken } from '../../security/tokens';
import { getUser } from './users';

/** A session expires after this long without use. */
const SESSION_IDLE_DAYS = 180;

export type SessionIdentity = { id: string; userId: string };

export function addDuration(time: Date, duration: DurationLike): Date {
  return DateTime.fromJSDate(time, { zone: 'utc' }).plus(duration).toJSDate();
}

export async function createSession(
  { database, clock }: Dependencies<'database' | 'clock'>,
  userId: string,
  passwordResetUntil: Date | null = null,
): Promise<Session> {
  const token = generateToken();
  const expiresAt = addDuration(clock.now(), { days: SESSION_IDLE_DAYS });
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), expiresAt, passwordResetUntil })
    .execute();
  return { token, user: await getUser(database, userId) };
}

/** Returns the valid session of `token`, and extends it at most once a day. */
export async function findSession(
  { database, clock }: Dependencies<'database' | 'clock'>,
  token: string,
): Promise<SessionIdentity | undefined> {
  const now = clock.now();
  const session = await database
    .selectFrom('sessions')
    .select(['id', 'userId', 'expiresAt'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (session && session.expiresAt < addDuration(now, { days: SESSION_IDLE_DAYS - 1 })) {
    const expiresAt = addDuration(now, { days: SESSION_IDLE_DAYS });
    await database.updateTable('sessions').set({ expiresAt }).where('id', '=', session.id).execute();
  }
  return session;
}

export async function deleteSession(database: Database, { id, userId }: SessionIdentity): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', id).execute();
  await publishChange(database, { userId }, { type: 'session' });
}

export async function revokeSessions(
  database: Database,
  userId: string,
  { exceptSessionId }: { exceptSessionId?: string } = {},
): Promise<void> {
  const deletion = database.deleteFrom('sessions').where('userId', '=', userId);
  await (exceptSessionId ? deletion.where('id', '!=', exceptSessionId) : deletion).execute();
  await publishChange(database, { userId }, { type: 'session' });
}
