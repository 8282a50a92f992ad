import type { Member, PartnerRole } from '@trail-camera/contract/locations';
import { sql } from 'kysely';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/apiError';

type NewMembership = { locationId: string; userId: string; role: PartnerRole; joinedAt: Date };

/** Returns the owner first, then the partners in the order in which they joined. */
export async function listMemberViews(database: Database, locationId: string): Promise<Member[]> {
  const members = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'role', 'joinedAt'])
    .where('locationId', '=', locationId)
    .orderBy(sql`role = 'owner'`, 'desc')
    .orderBy('joinedAt')
    .execute();
  return members.map((member) => ({ ...member, joinedAt: member.joinedAt.toISOString() }));
}

async function publishMembershipChange(
  database: Database,
  locationId: string,
  userId: string,
): Promise<void> {
  await publishChange(database, { userId }, { type: 'location', id: locationId });
  await publishChange(database, { locationId }, { type: 'resource', resource: 'members' });
}

async function publishCameras(database: Database, locationId: string, userId: string): Promise<void> {
  const cameras = await database
    .selectFrom('cameras')
    .select('id')
    .where('locationId', '=', locationId)
    .execute();
  for (const { id } of cameras) {
    await publishChange(database, { userId }, { type: 'camera', id });
  }
}

/** Resolves to false, and changes nothing, if the user is a member already. */
export async function addMember(transaction: Database, membership: NewMembership): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('memberships')
    .values(membership)
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!insertedRow) {
    return false;
  }
  await publishMembershipChange(transaction, membership.locationId, membership.userId);
  await publishCameras(transaction, membership.locationId, membership.userId);
  return true;
}

/** Throws `not_found` unless `userId` is a partner. The owner's role never changes. */
export async function setMemberRole(
  transaction: Database,
  locationId: string,
  userId: string,
  role: PartnerRole,
): Promise<void> {
  await transaction
    .updateTable('memberships')
    .set({ role })
    .where('locationId', '=', locationId)
    .where('userId', '=', userId)
    .where('role', '!=', 'owner')
    .returning('userId')
    .executeTakeFirstOrThrow(createNotFoundError);
  await publishMembershipChange(transaction, locationId, userId);
}

/** Throws `not_found` unless `userId` is a partner. The owner's membership ends only with the location. */
export async function removeMember(transaction: Database, locationId: string, userId: string): Promise<void> {
  await transaction
    .deleteFrom('memberships')
    .where('locationId', '=', locationId)
    .where('userId', '=', userId)
    .where('role', '!=', 'owner')
    .returning('userId')
    .executeTakeFirstOrThrow(createNotFoundError);
  await transaction
    .deleteFrom('pictureShares')
    .where('locationId', '=', locationId)
    .where('userId', '=', userId)
    .execute();
  await publishMembershipChange(transaction, locationId, userId);
}
