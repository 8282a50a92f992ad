import {
  locationParamsSchema,
  memberParamsSchema,
  memberSchema,
  partnerRoleInputSchema,
} from '@trail-camera/contract/locations';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { requirePermission } from '../access';
import { listMemberViews, removeMember, setMemberRole } from './members';

export function registerMemberRoutes(api: Api, { database }: Dependencies<'database'>): void {
  api.get(
    '/api/locations/:locationId/members',
    { schema: { params: locationParamsSchema, response: { 200: memberSchema.array() } } },
    async ({ userId, params }) => {
      await requirePermission(database, userId, params.locationId, 'location:read');
      return listMemberViews(database, params.locationId);
    },
  );

  api.put(
    '/api/locations/:locationId/members/:userId',
    { schema: { params: memberParamsSchema, body: partnerRoleInputSchema } },
    async ({ userId, params, body }, reply) => {
      await requirePermission(database, userId, params.locationId, 'member:manage');
      await database
        .transaction()
        .execute((transaction) => setMemberRole(transaction, params.locationId, params.userId, body.role));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/api/locations/:locationId/members/:userId',
    { schema: { params: memberParamsSchema } },
    async ({ userId, params }, reply) => {
      await requirePermission(database, userId, params.locationId, 'member:manage');
      await database
        .transaction()
        .execute((transaction) => removeMember(transaction, params.locationId, params.userId));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/api/locations/:locationId/membership',
    { schema: { params: locationParamsSchema } },
    async ({ userId, params }, reply) => {
      await requirePermission(database, userId, params.locationId, 'location:leave');
      await database
        .transaction()
        .execute((transaction) => removeMember(transaction, params.locationId, userId));
      return reply.code(204).send();
    },
  );
}
