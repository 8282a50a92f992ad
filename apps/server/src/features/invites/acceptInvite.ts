import type { InvitePreview } from '@trail-camera/contract/invites';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { hashToken } from '../../security/tokens';
import { addMember } from '../locations';
import { createInviteInvalidError, publishInvitesChange } from './invites';

type InviteDependencies = Dependencies<'database' | 'clock'>;

export async function getInvitePreview(
  { database, clock }: InviteDependencies,
  token: string,
): Promise<InvitePreview> {
  const preview = await database
    .selectFrom('invites')
    .innerJoin('locations', 'locations.id', 'invites.locationId')
    .innerJoin('users', 'users.id', 'invites.createdBy')
    .select([
      'locationId',
      'locations.name as locationName',
      'displayName as inviterName',
      'role',
      'expiresAt',
    ])
    .where('tokenHash', '=', hashToken(token))
    .where('status', '=', 'open')
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(createInviteInvalidError);
  return { ...preview, expiresAt: preview.expiresAt.toISOString() };
}

/** Returns the id of the joined location. */
export function acceptInvite(
  { database, clock }: InviteDependencies,
  userId: string,
  token: string,
): Promise<string> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    // The update locks the row, so a concurrent acceptance waits and then matches nothing.
    const { locationId, role } = await transaction
      .updateTable('invites')
      .set({ status: 'used', usedBy: userId })
      .where('tokenHash', '=', hashToken(token))
      .where('status', '=', 'open')
      .where('expiresAt', '>', now)
      .returning(['locationId', 'role'])
      .executeTakeFirstOrThrow(createInviteInvalidError);
    const isAdded = await addMember(transaction, { locationId, userId, role, joinedAt: now });
    if (!isAdded) {
      // The rollback leaves the invite open.
      throw new ApiError('already_member', `the user is a member of location "${locationId}" already`);
    }
    await publishInvitesChange(transaction, locationId);
    return locationId;
  });
}
