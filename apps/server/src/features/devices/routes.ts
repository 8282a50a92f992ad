import { cameraParamsSchema } from '@trail-camera/contract/cameras';
import {
  cameraSettingsSchema,
  pairingInputSchema,
  pairingParamsSchema,
  pairingSchema,
  settingsValuesSchema,
} from '@trail-camera/contract/devices';
import { locationParamsSchema } from '@trail-camera/contract/locations';
import { pictureParamsSchema, pictureSchema } from '@trail-camera/contract/pictures';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { enforceRequestRateLimit, type RequestRateLimit } from '../../rateLimit/rateLimit';
import { requirePermission } from '../access';
import { getAuthorizedCamera } from '../cameras';
import { getPermittedPicture, getPictureView } from '../pictures';
import { findCameraSettings, saveCameraSettings } from './cameraSettings';
import { getPairingView, startPairing } from './pairing';
import { type PictureRequestType, requestPictureFile } from './pictureRequests';

// Knowing a device id is enough to pair it, so guessing must be slow.
const PAIRING_RATE_LIMIT: RequestRateLimit = {
  name: 'pairing',
  maxCountPerClientAddress: 60,
  maxCountPerAccount: 20,
  windowSeconds: 15 * 60,
};

export function registerPairingRoutes(api: Api, dependencies: Dependencies): void {
  api.post(
    '/api/locations/:locationId/pairings',
    { schema: { params: locationParamsSchema, body: pairingInputSchema, response: { 202: pairingSchema } } },
    async (request, reply) => {
      const { userId, params, body } = request;
      await requirePermission(dependencies.database, userId, params.locationId, 'camera:manage');
      await enforceRequestRateLimit(dependencies, PAIRING_RATE_LIMIT, request);
      const pairingId = await startPairing(dependencies, { ...body, ...params, userId });
      return reply.code(202).send(await getPairingView(dependencies, userId, pairingId));
    },
  );

  api.get(
    '/api/pairings/:pairingId',
    { schema: { params: pairingParamsSchema, response: { 200: pairingSchema } } },
    ({ userId, params }) => getPairingView(dependencies, userId, params.pairingId),
  );
}

export function registerSettingsRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;
  const schema = { params: cameraParamsSchema, response: { 200: cameraSettingsSchema.nullable() } };

  api.get('/api/cameras/:cameraId/settings', { schema }, async ({ userId, params }) => {
    const camera = await getAuthorizedCamera(database, userId, params.cameraId, 'location:read');
    return findCameraSettings(database, camera.id);
  });

  api.put(
    '/api/cameras/:cameraId/settings',
    { schema: { ...schema, body: settingsValuesSchema } },
    async ({ userId, params, body }) => {
      const camera = await getAuthorizedCamera(database, userId, params.cameraId, 'camera:manage');
      await saveCameraSettings(dependencies, camera, body);
      return findCameraSettings(database, camera.id);
    },
  );
}

export function registerPictureRequestRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  function registerRoute(url: string, type: PictureRequestType): void {
    const schema = { params: pictureParamsSchema, response: { 200: pictureSchema } };
    api.post(url, { schema }, async ({ userId, params }) => {
      const picture = await getPermittedPicture(database, userId, params.pictureId, 'picture:request');
      await requestPictureFile(dependencies, picture, type);
      return getPictureView(dependencies, userId, picture.id);
    });
  }

  registerRoute('/api/pictures/:pictureId/hd-request', 'requestHd');
  registerRoute('/api/pictures/:pictureId/video-request', 'requestVideo');
}
