import type { Role } from '@trail-camera/contract/permissions';
import type { Database } from '../../database/connection';

export async function findRole(
  database: Database,
  userId: string,
  locationId: string,
): Promise<Role | undefined> {
  const membership = await database
    .selectFrom('memberships')
    .select('role')
    .where('userId', '=', userId)
    .where('locationId', '=', locationId)
    .executeTakeFirst();
  return membership?.role;
}

export async function listMemberLocationIds(database: Database, userId: string): Promise<string[]> {
  const memberships = await database
    .selectFrom('memberships')
    .select('locationId')
    .where('userId', '=', userId)
    .execute();
  return memberships.map((membership) => membership.locationId);
}

export function listMembers(
  database: Database,
  locationId: string,
): Promise<{ userId: string; role: Role }[]> {
  return database
    .selectFrom('memberships')
    .select(['userId', 'role'])
    .where('locationId', '=', locationId)
    .execute();
}
