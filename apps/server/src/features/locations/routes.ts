import { locationInputSchema, locationSchema } from '@trail-camera/contract/locations';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { createLocation } from './createLocation';
import { getLocationView, listLocationViews } from './locationViews';

export function registerLocationRoutes(api: Api, dependencies: Dependencies): void {
  api.get('/api/locations', { schema: { response: { 200: locationSchema.array() } } }, (request) =>
    listLocationViews(dependencies, request.userId),
  );

  api.post(
    '/api/locations',
    { schema: { body: locationInputSchema, response: { 201: locationSchema } } },
    async (request, reply) => {
      const locationId = await createLocation(dependencies, request.userId, request.body);
      return reply.code(201).send(await getLocationView(dependencies, request.userId, locationId));
    },
  );
}
