import type { User } from '@trail-camera/contract/accounts';
import type { Insertable, Updateable } from 'kysely';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { AccountsTables } from '../../database/tables/accounts';
import { listMemberLocationIds } from '../access';

const MAX_DEFAULT_NAME_LENGTH = 40;

type UsersTable = AccountsTables['users'];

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

/** Names the user after the address's local part. Returns the id, or undefined if the address is taken. */
export async function insertUser(
  database: Database,
  values: Omit<Insertable<UsersTable>, 'displayName'>,
): Promise<string | undefined> {
  const localPart = values.email.slice(0, values.email.indexOf('@'));
  const user = await database
    .insertInto('users')
    .values({ ...values, displayName: localPart.slice(0, MAX_DEFAULT_NAME_LENGTH) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return user?.id;
}

/** Announces the change to the user's phones, and a new name also to their partners. */
export async function updateUser(
  database: Database,
  userId: string,
  update: Updateable<UsersTable>,
): Promise<User> {
  await database.updateTable('users').set(update).where('id', '=', userId).execute();
  await publishChange(database, { userId }, { type: 'resource', resource: 'account' });
  if (update.displayName !== undefined) {
    for (const locationId of await listMemberLocationIds(database, userId)) {
      await publishChange(database, { locationId }, { type: 'resource', resource: 'members' });
    }
  }
  return getUser(database, userId);
}
