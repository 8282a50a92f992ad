import { hasPermission, type Permission } from '@trail-camera/contract/permissions';
import type { Database } from '../../database/connection';
import { ApiError, createNotFoundError } from '../../http/apiError';
import { findRole } from './memberships';

/** Throws `not_found` for a user without a membership, and `forbidden` for a role without `permission`. */
export async function requirePermission(
  database: Database,
  userId: string,
  locationId: string,
  permission: Permission,
): Promise<void> {
  const role = await findRole(database, userId, locationId);
  if (!role) {
    throw createNotFoundError();
  }
  if (!hasPermission(role, permission)) {
    throw new ApiError('forbidden', `role "${role}" lacks the permission "${permission}"`);
  }
}
