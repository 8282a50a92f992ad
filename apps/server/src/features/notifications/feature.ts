import { pushDeviceSchema } from '@trail-camera/contract/push';
import type { Feature } from '../../feature';
import { savePushDevice } from './pushDevices';

export const notificationsFeature: Feature = {
  registerRoutes(api, { database }) {
    api.put('/api/push-device', { schema: { body: pushDeviceSchema } }, async (request, reply) => {
      await savePushDevice(database, request.sessionId, request.body);
      return reply.code(204).send();
    });
  },
};
