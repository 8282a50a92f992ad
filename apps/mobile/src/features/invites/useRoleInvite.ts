import type { CreatedInvite } from '@trail-camera/contract/invites';
import type { PartnerRole } from '@trail-camera/contract/locations';
import { useState } from 'react';
import { useCreateInviteMutation, useListInvitesQuery } from './invitesApi';

type RoleInvite = {
  /** The invite that this screen created for the role, while it is open. */
  invite: CreatedInvite | undefined;
  /** That invite has been used or revoked since. */
  isClosed: boolean;
  isCreating: boolean;
  error: unknown;
  createInvite: () => Promise<void>;
};

/** The server cannot show a link again, so each role's invite is kept while the user switches between them. */
export function useRoleInvite(locationId: string, role: PartnerRole): RoleInvite {
  const [creationByRole, setCreationByRole] = useState<
    Partial<Record<PartnerRole, { invite: CreatedInvite; completedAtMs: number }>>
  >({});
  const [sendInvite, { error, isLoading }] = useCreateInviteMutation();
  const { data: list } = useListInvitesQuery(locationId);
  const creation = creationByRole[role];
  const isClosed =
    creation !== undefined &&
    list !== undefined &&
    list.requestedAtMs > creation.completedAtMs &&
    !list.invites.some(({ id }) => id === creation.invite.id);

  async function createInvite(): Promise<void> {
    const { data: invite } = await sendInvite({ locationId, role });
    if (invite) {
      const completedAtMs = Date.now();
      setCreationByRole((creations) => ({ ...creations, [role]: { invite, completedAtMs } }));
    }
  }

  return {
    invite: isClosed ? undefined : creation?.invite,
    isClosed,
    isCreating: isLoading,
    error,
    createInvite,
  };
}
