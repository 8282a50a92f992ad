import type { Credentials, Registration, Session } from '@trail-camera/contract/accounts';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { hashPassword, verifyPassword } from './passwordHashes';
import { createSession } from './sessions';
import { insertUser } from './users';

export async function registerUser(
  { database, clock }: Dependencies<'database' | 'clock'>,
  { email, password, language, timezone }: Registration,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const userId = await insertUser(database, {
    email,
    language,
    timezone,
    passwordHash,
    createdAt: clock.now(),
  });
  if (!userId) {
    throw new ApiError('email_taken', `email "${email}" already has an account`);
  }
  return createSession({ database, clock }, userId);
}

export function signInWithPassword(
  { database, clock }: Dependencies<'database' | 'clock'>,
  { email, password }: Credentials,
): Promise<Session> {
  return database.transaction().execute(async (transaction) => {
    // The lock makes a concurrent password change wait, so that it also revokes this session.
    const user = await transaction
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .forShare()
      .executeTakeFirst();
    if (!user?.passwordHash || !(await verifyPassword(user.passwordHash, password))) {
      throw new ApiError('wrong_credentials', 'email and password match no account');
    }
    return createSession({ database: transaction, clock }, user.id);
  });
}
