import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MAX_JSON_BODY_BYTES } from '@trail-camera/contract/limits';
import fastify, { type FastifyBaseLogger, type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import type { Api } from './api';
import { ApiError } from './apiError';
import { registerAuthentication, type SessionLookup } from './authentication';
import { handleError } from './handleError';

const MAX_WEBSOCKET_MESSAGE_BYTES = 1024;

/** Logs the route pattern instead of the URL, because paths and queries carry tokens and signatures. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

export async function createApi(
  { settings, logger }: Dependencies<'settings' | 'logger'>,
  findSession: SessionLookup,
): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = logger.child({}, { serializers: { req: serializeRequest } });
  const api = fastify({
    loggerInstance,
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: settings.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route matches this path`);
  });

  // The app erases its own cache on sign-out; the HTTP cache of iOS would keep coordinates and logins.
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  // Signed picture URLs are embedded by clients on other origins.
  await api.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await api.register(cors, {
    origin: settings.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await api.register(websocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  await api.register(swagger, {
    openapi: {
      info: { title: 'Trail Camera Photo API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { schema, url } = jsonSchemaTransform(document);
      return {
        url,
        schema: { ...schema, security: document.route.config?.isPublic ? [] : [{ session: [] }] },
      };
    },
  });
  registerAuthentication(api, findSession);
  api.get('/api/openapi.json', { config: { isPublic: true } }, () => api.swagger());
  return api;
}
