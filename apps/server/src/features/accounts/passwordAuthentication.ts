import { hash, verify } from '@node-rs/argon2';
import type { Credentials, Registration, Session } from '@trail-camera/contract/accounts';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { createSession } from './sessions';

export async function registerUser(
  { database, clock }: Dependencies<'database' | 'clock'>,
  { email, password, language, timezone }: Registration,
): Promise<Session> {
  const user = await database
    .insertInto('users')
    .values({
      email,
      language,
      timezone,
      displayName: email.slice(0, email.indexOf('@')),
      passwordHash: await hash(password),
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) {
    throw new ApiError('email_taken', `email "${email}" already has an account`);
  }
  return createSession({ database, clock }, user.id);
}

export async function signInWithPassword(
  { database, clock }: Dependencies<'database' | 'clock'>,
  { email, password }: Credentials,
): Promise<Session> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw new ApiError('wrong_credentials', 'email and password match no account');
  }
  return createSession({ database, clock }, user.id);
}
