import {
  createdInviteSchema,
  inviteParamsSchema,
  invitePreviewSchema,
  inviteSchema,
  inviteTokenInputSchema,
} from '@trail-camera/contract/invites';
import {
  locationParamsSchema,
  locationSchema,
  partnerRoleInputSchema,
} from '@trail-camera/contract/locations';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { enforceRequestRateLimit, type RequestRateLimit } from '../../rateLimit/rateLimit';
import { requirePermission } from '../access';
import { getLocationView } from '../locations';
import { acceptInvite, getInvitePreview } from './acceptInvite';
import { createInvite, listOpenInvites, revokeInvite } from './invites';

// A hunting party can sit behind one address and join a dozen locations in one evening.
const CREATION_RATE_LIMIT: RequestRateLimit = {
  name: 'invite creation',
  maxCountPerClientAddress: 200,
  maxCountPerAccount: 60,
  windowSeconds: 15 * 60,
};
const TOKEN_RATE_LIMIT: RequestRateLimit = {
  name: 'invite lookup',
  maxCountPerClientAddress: 200,
  maxCountPerAccount: 30,
  windowSeconds: 15 * 60,
};

export function registerInviteRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  api.get(
    '/api/locations/:locationId/invites',
    { schema: { params: locationParamsSchema, response: { 200: inviteSchema.array() } } },
    async ({ userId, params }) => {
      await requirePermission(database, userId, params.locationId, 'member:manage');
      return listOpenInvites(dependencies, params.locationId);
    },
  );

  api.post(
    '/api/locations/:locationId/invites',
    {
      schema: {
        params: locationParamsSchema,
        body: partnerRoleInputSchema,
        response: { 201: createdInviteSchema },
      },
    },
    async (request, reply) => {
      const { userId, params, body } = request;
      await requirePermission(database, userId, params.locationId, 'member:manage');
      await enforceRequestRateLimit(dependencies, CREATION_RATE_LIMIT, request);
      const invite = await createInvite(dependencies, { ...params, ...body, createdBy: userId });
      return reply.code(201).send(invite);
    },
  );

  api.delete(
    '/api/locations/:locationId/invites/:inviteId',
    { schema: { params: inviteParamsSchema } },
    async ({ userId, params }, reply) => {
      await requirePermission(database, userId, params.locationId, 'member:manage');
      await revokeInvite(database, params.locationId, params.inviteId);
      return reply.code(204).send();
    },
  );

  api.post(
    '/api/invites/preview',
    {
      config: { isPublic: true },
      schema: { body: inviteTokenInputSchema, response: { 200: invitePreviewSchema } },
    },
    async (request) => {
      await enforceRequestRateLimit(dependencies, TOKEN_RATE_LIMIT, request);
      return getInvitePreview(dependencies, request.body.token);
    },
  );

  api.post(
    '/api/invites/accept',
    { schema: { body: inviteTokenInputSchema, response: { 200: locationSchema } } },
    async (request) => {
      await enforceRequestRateLimit(dependencies, TOKEN_RATE_LIMIT, request);
      const locationId = await acceptInvite(dependencies, request.userId, request.body.token);
      return getLocationView(dependencies, request.userId, locationId);
    },
  );
}
