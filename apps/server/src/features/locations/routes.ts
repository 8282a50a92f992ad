import { locationInputSchema, locationParamsSchema, locationSchema } from '@trail-camera/contract/locations';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { requirePermission } from '../access';
import { createLocation } from './createLocation';
import { deleteLocation } from './deleteLocation';
import { getLocationView, listLocationViews } from './locationViews';
import { requireKnownTimezone } from './requireKnownTimezone';
import { updateLocation } from './updateLocation';

export function registerLocationRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  api.get('/api/locations', { schema: { response: { 200: locationSchema.array() } } }, (request) =>
    listLocationViews(dependencies, request.userId),
  );

  api.post(
    '/api/locations',
    { schema: { body: locationInputSchema, response: { 201: locationSchema } } },
    async (request, reply) => {
      await requireKnownTimezone(database, request.body.timezone);
      const locationId = await createLocation(dependencies, request.userId, request.body);
      return reply.code(201).send(await getLocationView(dependencies, request.userId, locationId));
    },
  );

  api.put(
    '/api/locations/:locationId',
    {
      schema: { params: locationParamsSchema, body: locationInputSchema, response: { 200: locationSchema } },
    },
    async ({ userId, params, body }) => {
      await requirePermission(database, userId, params.locationId, 'location:edit');
      await requireKnownTimezone(database, body.timezone);
      await updateLocation(database, params.locationId, body);
      return getLocationView(dependencies, userId, params.locationId);
    },
  );

  api.delete(
    '/api/locations/:locationId',
    { schema: { params: locationParamsSchema } },
    async ({ userId, params }, reply) => {
      await requirePermission(database, userId, params.locationId, 'location:delete');
      await database.transaction().execute((transaction) => deleteLocation(transaction, params.locationId));
      return reply.code(204).send();
    },
  );
}
