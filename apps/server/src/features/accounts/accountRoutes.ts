import {
  accountUpdateSchema,
  deletionPreviewSchema,
  linkTokenSchema,
  passwordChangeSchema,
  passwordStatusSchema,
  userSchema,
} from '@trail-camera/contract/accounts';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { enqueueJob } from '../../jobs/job';
import { enforceRequestRateLimit } from '../../rateLimit/rateLimit';
import { changePassword, findRequiredPasswordHash } from './changePassword';
import { deleteAccount, getDeletionPreview } from './deleteAccount';
import { sendVerificationMailJob, verifyEmail } from './emailVerification';
import { PASSWORD_CHANGE_LIMIT, VERIFICATION_MAIL_LIMIT } from './rateLimits';
import { getUser, updateUser } from './users';

export function registerAccountRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  api.get('/api/account', { schema: { response: { 200: userSchema } } }, (request) =>
    getUser(database, request.userId),
  );

  api.patch(
    '/api/account',
    { schema: { body: accountUpdateSchema, response: { 200: userSchema } } },
    (request) => updateUser(database, request.userId, request.body),
  );

  api.get(
    '/api/account/password',
    { schema: { response: { 200: passwordStatusSchema } } },
    async (request) => ({
      isCurrentPasswordRequired: (await findRequiredPasswordHash(dependencies, request.sessionId)) !== null,
    }),
  );

  api.put(
    '/api/account/password',
    { schema: { body: passwordChangeSchema, response: { 200: userSchema } } },
    async (request) => {
      await enforceRequestRateLimit(dependencies, PASSWORD_CHANGE_LIMIT, request);
      return changePassword(dependencies, { id: request.sessionId, userId: request.userId }, request.body);
    },
  );

  api.post('/api/account/email-verification', async (request, reply) => {
    await enforceRequestRateLimit(dependencies, VERIFICATION_MAIL_LIMIT, request);
    await enqueueJob(database, sendVerificationMailJob, { userId: request.userId });
    return reply.code(204).send();
  });

  api.post(
    '/api/account/email-verification/confirm',
    { schema: { body: linkTokenSchema } },
    async (request, reply) => {
      await verifyEmail(dependencies, request.userId, request.body.token);
      return reply.code(204).send();
    },
  );

  api.get(
    '/api/account/deletion-preview',
    { schema: { response: { 200: deletionPreviewSchema } } },
    (request) => getDeletionPreview(database, request.userId),
  );

  api.delete('/api/account', async (request, reply) => {
    await deleteAccount(dependencies, request.userId);
    return reply.code(204).send();
  });
}
