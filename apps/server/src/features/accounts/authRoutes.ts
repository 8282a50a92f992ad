import {
  credentialsSchema,
  linkTokenSchema,
  magicLinkRequestSchema,
  magicLinkSessionSchema,
  registrationSchema,
  sessionSchema,
} from '@trail-camera/contract/accounts';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { enqueueJob } from '../../jobs/job';
import { enforceRequestRateLimit, resetAccountAttempts } from '../../rateLimit/rateLimit';
import { sendVerificationMailJob } from './emailVerification';
import { redeemMagicLink, sendMagicLink } from './magicLinks';
import { registerUser, signInWithPassword } from './passwordAuthentication';
import {
  MAGIC_LINK_LIMIT,
  MAGIC_LINK_REDEMPTION_LIMIT,
  REGISTRATION_LIMIT,
  SIGN_IN_LIMIT,
} from './rateLimits';
import { deleteSession } from './sessions';

export function registerAuthRoutes(api: Api, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  const config = { isPublic: true };

  api.post(
    '/api/auth/register',
    { config, schema: { body: registrationSchema, response: { 201: sessionSchema } } },
    async (request, reply) => {
      await enforceRequestRateLimit(dependencies, REGISTRATION_LIMIT, request, request.body.email);
      const session = await database.transaction().execute(async (transaction) => {
        const newSession = await registerUser({ database: transaction, clock }, request.body);
        await enqueueJob(transaction, sendVerificationMailJob, { userId: newSession.user.id });
        return newSession;
      });
      return reply.code(201).send(session);
    },
  );

  api.post(
    '/api/auth/sign-in',
    { config, schema: { body: credentialsSchema, response: { 200: sessionSchema } } },
    async (request) => {
      await enforceRequestRateLimit(dependencies, SIGN_IN_LIMIT, request, request.body.email);
      const session = await signInWithPassword(dependencies, request.body);
      await resetAccountAttempts(dependencies, SIGN_IN_LIMIT, request.body.email);
      return session;
    },
  );

  api.post(
    '/api/auth/magic-link',
    { config, schema: { body: magicLinkRequestSchema } },
    async (request, reply) => {
      await enforceRequestRateLimit(dependencies, MAGIC_LINK_LIMIT, request, request.body.email);
      await sendMagicLink(dependencies, request.body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/api/auth/magic-link/redeem',
    { config, schema: { body: linkTokenSchema, response: { 200: magicLinkSessionSchema } } },
    async (request) => {
      await enforceRequestRateLimit(dependencies, MAGIC_LINK_REDEMPTION_LIMIT, request);
      return redeemMagicLink(dependencies, request.body.token);
    },
  );

  api.post('/api/auth/sign-out', async (request, reply) => {
    await deleteSession(database, { id: request.sessionId, userId: request.userId });
    return reply.code(204).send();
  });
}
