import type { PasswordChange, User } from '@trail-camera/contract/accounts';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { hashPassword, verifyPassword } from './passwordHashes';
import { revokeSessions, type SessionIdentity } from './sessions';
import { updateUser } from './users';

/** Returns the hash that a password change in this session must match, or null if it needs no current password. */
export async function findRequiredPasswordHash(
  { database, clock }: Dependencies<'database' | 'clock'>,
  sessionId: string,
): Promise<string | null> {
  const { passwordHash, passwordResetUntil } = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['passwordHash', 'passwordResetUntil'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', `session ${sessionId} was revoked`));
  return passwordResetUntil && passwordResetUntil > clock.now() ? null : passwordHash;
}

/** Sets the password and revokes every other session. */
export function changePassword(
  { database, clock }: Dependencies<'database' | 'clock'>,
  session: SessionIdentity,
  { currentPassword = '', newPassword }: PasswordChange,
): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    // Locking first keeps a session that is being revoked from setting a password afterwards.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', session.userId)
      .forNoKeyUpdate()
      .execute();
    const requiredHash = await findRequiredPasswordHash({ database: transaction, clock }, session.id);
    if (requiredHash !== null && !(await verifyPassword(requiredHash, currentPassword))) {
      throw new ApiError('wrong_password', "currentPassword does not match the account's password");
    }
    await revokeSessions(transaction, session.userId, { exceptSessionId: session.id });
    await transaction
      .updateTable('sessions')
      .set({ passwordResetUntil: null })
      .where('id', '=', session.id)
      .execute();
    return updateUser(transaction, session.userId, { passwordHash: await hashPassword(newPassword) });
  });
}
