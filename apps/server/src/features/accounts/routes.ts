import {
  credentialsSchema,
  registrationSchema,
  sessionSchema,
  userSchema,
} from '@trail-camera/contract/accounts';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { registerUser, signInWithPassword } from './passwordAuthentication';
import { deleteSession } from './sessions';
import { getUser } from './users';

export function registerAccountRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  api.post(
    '/api/auth/register',
    { config: { isPublic: true }, schema: { body: registrationSchema, response: { 201: sessionSchema } } },
    async (request, reply) => reply.code(201).send(await registerUser(dependencies, request.body)),
  );

  api.post(
    '/api/auth/sign-in',
    { config: { isPublic: true }, schema: { body: credentialsSchema, response: { 200: sessionSchema } } },
    (request) => signInWithPassword(dependencies, request.body),
  );

  api.post('/api/auth/sign-out', async (request, reply) => {
    await deleteSession(database, { id: request.sessionId, userId: request.userId });
    return reply.code(204).send();
  });

  api.get('/api/account', { schema: { response: { 200: userSchema } } }, (request) =>
    getUser(database, request.userId),
  );
}
