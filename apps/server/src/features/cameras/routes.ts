import {
  cameraChangesSchema,
  cameraInputSchema,
  cameraParamsSchema,
  cameraSchema,
  statusReportSchema,
} from '@trail-camera/contract/cameras';
import { locationParamsSchema } from '@trail-camera/contract/locations';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { requirePermission } from '../access';
import { getCameraView, listCameraViews } from './cameraViews';
import { createCamera } from './createCamera';
import { getAuthorizedCamera } from './queries';
import { removeCamera } from './removeCameras';
import { listStatusHistory } from './statusHistory';
import { updateCamera } from './updateCamera';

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

  api.patch(
    '/api/cameras/:cameraId',
    { schema: { params: cameraParamsSchema, body: cameraChangesSchema, response: { 200: cameraSchema } } },
    async ({ userId, params, body }) => {
      const camera = await getAuthorizedCamera(database, userId, params.cameraId, 'camera:manage');
      if (body.locationId && body.locationId !== camera.locationId) {
        await requirePermission(database, userId, camera.locationId, 'camera:move');
        await requirePermission(database, userId, body.locationId, 'camera:move');
      }
      await updateCamera(database, camera, body);
      return getCameraView(dependencies, userId, camera.id);
    },
  );

  api.delete(
    '/api/cameras/:cameraId',
    { schema: { params: cameraParamsSchema } },
    async ({ userId, params }, reply) => {
      const camera = await getAuthorizedCamera(database, userId, params.cameraId, 'camera:manage');
      await database.transaction().execute((transaction) => removeCamera(transaction, camera.id));
      return reply.code(204).send();
    },
  );

  api.get(
    '/api/cameras/:cameraId/status-history',
    { schema: { params: cameraParamsSchema, response: { 200: statusReportSchema.array() } } },
    async ({ userId, params }) => {
      const camera = await getAuthorizedCamera(database, userId, params.cameraId, 'location:read');
      return listStatusHistory(database, camera.id);
    },
  );
}
