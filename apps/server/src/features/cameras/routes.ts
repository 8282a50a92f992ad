import { cameraInputSchema, cameraSchema } from '@trail-camera/contract/cameras';
import { locationParamsSchema } from '@trail-camera/contract/locations';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { requirePermission } from '../access';
import { getCameraView, listCameraViews } from './cameraViews';
import { createCamera } from './createCamera';

export function registerCameraRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  api.get('/api/cameras', { schema: { response: { 200: cameraSchema.array() } } }, (request) =>
    listCameraViews(dependencies, request.userId),
  );

  api.post(
    '/api/locations/:locationId/cameras',
    { schema: { params: locationParamsSchema, body: cameraInputSchema, response: { 201: cameraSchema } } },
    async (request, reply) => {
      const { locationId } = request.params;
      await requirePermission(database, request.userId, locationId, 'camera:manage');
      const cameraId = await createCamera(dependencies, { ...request.body, locationId });
      return reply.code(201).send(await getCameraView(dependencies, request.userId, cameraId));
    },
  );
}
