import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { deleteExpiredRateLimits } from '../../rateLimit/rateLimit';
import { registerAccountRoutes } from './accountRoutes';
import { registerAuthRoutes } from './authRoutes';
import { purgeAccount, purgeAccountJob } from './deleteAccount';
import { sendVerificationMail, sendVerificationMailJob } from './emailVerification';

const EXPIRING_TABLES = ['sessions', 'magicLinks', 'emailVerifications'] as const;

export const accountsFeature: Feature = {
  registerRoutes(api, dependencies) {
    registerAuthRoutes(api, dependencies);
    registerAccountRoutes(api, dependencies);
  },

  createJobHandlers: (dependencies) => [
    createJobHandler(sendVerificationMailJob, ({ userId }) => sendVerificationMail(dependencies, userId)),
    createJobHandler(purgeAccountJob, ({ userId }) => purgeAccount(dependencies.database, userId)),
  ],

  createSweeps: ({ database }) => [
    {
      name: 'deleteExpiredCredentials',
      intervalMinutes: 60,
      async run(now) {
        for (const table of EXPIRING_TABLES) {
          await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
        }
        await deleteExpiredRateLimits(database, now);
      },
    },
  ],
};
