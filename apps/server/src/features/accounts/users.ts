import type { User } from '@trail-camera/contract/accounts';
import type { Database } from '../../database/connection';

export async function getUser(database: Database, userId: string): Promise<User> {
  const { id, email, displayName, language, timezone, emailVerifiedAt, passwordHash } = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    id,
    email,
    displayName,
    language,
    timezone,
    isEmailVerified: emailVerifiedAt !== null,
    hasPassword: passwordHash !== null,
  };
}
