import type { FastifyRequest } from 'fastify';
import type { Api } from './api';
import { ApiError } from './apiError';

export type SessionLookup = (token: string) => Promise<{ id: string; userId: string } | undefined>;

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Makes every route require a session, except those with `config: { isPublic: true }`. */
export function registerAuthentication(api: Api, findSession: SessionLookup): void {
  api.decorateRequest('userId', '');
  api.decorateRequest('sessionId', '');
  api.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const token = getBearerToken(request);
    const session = token ? await findSession(token) : undefined;
    if (!session) {
      throw new ApiError('unauthenticated', 'Authorization must hold the Bearer token of a valid session');
    }
    request.userId = session.userId;
    request.sessionId = session.id;
  });
}
