import { type CreatedInvite, type Invite, INVITE_VALIDITY_DAYS } from '@trail-camera/contract/invites';
import { APP_LINK_PATHS } from '@trail-camera/contract/links';
import type { PartnerRole } from '@trail-camera/contract/locations';
import { DateTime } from 'luxon';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { generateToken, hashToken } from '../../security/tokens';

const INVITE_COLUMNS = ['id', 'role', 'createdAt', 'expiresAt'] as const;

function toInviteView(row: { id: string; role: PartnerRole; createdAt: Date; expiresAt: Date }): Invite {
  return { ...row, createdAt: row.createdAt.toISOString(), expiresAt: row.expiresAt.toISOString() };
}

export function publishInvitesChange(database: Database, locationId: string): Promise<void> {
  return publishChange(database, { locationId }, { type: 'resource', resource: 'invites' });
}

export async function createInvite(
  { database, clock, settings }: Dependencies<'database' | 'clock' | 'settings'>,
  invite: { locationId: string; role: PartnerRole; createdBy: string },
): Promise<CreatedInvite> {
  const token = generateToken();
  const createdAt = clock.now();
  const expiresAt = DateTime.fromJSDate(createdAt, { zone: 'utc' })
    .plus({ days: INVITE_VALIDITY_DAYS })
    .toJSDate();
  const row = await database
    .insertInto('invites')
    .values({ ...invite, tokenHash: hashToken(token), createdAt, expiresAt })
    .returning(INVITE_COLUMNS)
    .executeTakeFirstOrThrow();
  await publishInvitesChange(database, invite.locationId);
  const path = APP_LINK_PATHS.AcceptInvite.replace(':token', token);
  return { ...toInviteView(row), url: `${settings.publicUrl}/${path}` };
}

export async function listOpenInvites(
  { database, clock }: Dependencies<'database' | 'clock'>,
  locationId: string,
): Promise<Invite[]> {
  const rows = await database
    .selectFrom('invites')
    .select(INVITE_COLUMNS)
    .where('locationId', '=', locationId)
    .where('status', '=', 'open')
    .where('expiresAt', '>', clock.now())
    .orderBy('createdAt')
    .execute();
  return rows.map(toInviteView);
}

/** Throws `invite_invalid` unless the invite is open, so that the owner learns that someone was faster. */
export async function revokeInvite(database: Database, locationId: string, inviteId: string): Promise<void> {
  await database
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('id', '=', inviteId)
    .where('locationId', '=', locationId)
    .where('status', '=', 'open')
    .returning('id')
    .executeTakeFirstOrThrow(createInviteInvalidError);
  await publishInvitesChange(database, locationId);
}

export async function deleteExpiredInvites(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('invites').where('expiresAt', '<=', now).execute();
}

export function createInviteInvalidError(): ApiError {
  return new ApiError('invite_invalid', 'the invite is unknown, used, revoked or expired');
}
