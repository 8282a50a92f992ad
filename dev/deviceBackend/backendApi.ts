import {
  DEVICE_COMMAND_PATH,
  type DeviceCommand,
  deviceCommandSchema,
} from '@trail-camera/server/adapters/deviceGateway/deviceProtocol';
import fastify, { type FastifyInstance } from 'fastify';

export const BACKEND_TOKEN = 'development-device-backend-token';

type BackendHandlers = {
  /** Returns false for an unknown device. */
  acceptCommand: (command: DeviceCommand) => boolean;
  findFile: (filePath: string) => Buffer | undefined;
};

export function createBackendApi({ acceptCommand, findFile }: BackendHandlers): FastifyInstance {
  const api = fastify({ forceCloseConnections: true });

  api.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${BACKEND_TOKEN}`) {
      return reply.code(401).send();
    }
  });

  api.post(DEVICE_COMMAND_PATH, (request, reply) => {
    const { data: command, error } = deviceCommandSchema.safeParse(request.body);
    if (!command) {
      return reply.code(400).send(error.message);
    }
    return reply.code(acceptCommand(command) ? 202 : 422).send();
  });

  api.get('/files/*', (request, reply) => {
    const bytes = findFile(request.url);
    return bytes ? reply.send(bytes) : reply.code(404).send();
  });

  return api;
}
