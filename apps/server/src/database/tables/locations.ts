import type { PartnerRole } from '@trail-camera/contract/locations';
import type { Role } from '@trail-camera/contract/permissions';
import type { Generated } from 'kysely';

export type LocationsTables = {
  locations: {
    id: Generated<string>;
    ownerId: string;
    name: string;
    lat: number;
    lng: number;
    note: string;
    timezone: string;
    createdAt: Date;
  };
  memberships: { locationId: string; userId: string; role: Role; joinedAt: Date };
  invites: {
    id: Generated<string>;
    locationId: string;
    tokenHash: string;
    role: PartnerRole;
    status: Generated<'open' | 'used' | 'revoked'>;
    createdBy: string;
    usedBy: string | null;
    createdAt: Date;
    expiresAt: Date;
  };
};
