import { DEVICE_WEBHOOK_PATH, deviceMessageSchema } from '../../adapters/deviceGateway/deviceProtocol';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ApiError } from '../../http/apiError';
import { getBearerToken } from '../../http/authentication';
import { isSameSecret } from '../../security/signatures';
import { receiveMessage } from './receiveMessage';

export function registerWebhookRoute(api: Api, dependencies: Dependencies): void {
  api.post(
    DEVICE_WEBHOOK_PATH,
    {
      config: { isPublic: true },
      schema: { body: deviceMessageSchema },
      // Runs before the body is read.
      onRequest: async (request) => {
        if (!isSameSecret(getBearerToken(request) ?? '', dependencies.settings.deviceWebhookSecret)) {
          throw new ApiError(
            'unauthenticated',
            'Authorization must hold the webhook secret as a Bearer token',
          );
        }
      },
    },
    async (request, reply) => {
      await receiveMessage(dependencies, request.body);
      return reply.code(202).send();
    },
  );
}
