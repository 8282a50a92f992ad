import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { failAbandonedMessages } from './failAbandonedMessages';
import { processMessageJob, processSlowMessageJob } from './jobs';
import { processMessage } from './processMessage';
import { deleteExpiredMessages, deleteMessagesOfDeletedPictures } from './retention';
import { registerMessageRoutes } from './routes';

export const inboundMailFeature: Feature = {
  registerRoutes: registerMessageRoutes,
  createJobHandlers: (dependencies) => [
    createJobHandler(processMessageJob, ({ messageId }) =>
      processMessage(dependencies, messageId, { canDownload: false }),
    ),
    createJobHandler(processSlowMessageJob, ({ messageId }) =>
      processMessage(dependencies, messageId, { canDownload: true }),
    ),
  ],
  createSweeps: (dependencies) => [
    {
      name: 'failAbandonedMessages',
      intervalMinutes: 1,
      run: () => failAbandonedMessages(dependencies.database),
    },
    {
      name: 'deleteMessagesOfDeletedPictures',
      intervalMinutes: 1,
      run: () => deleteMessagesOfDeletedPictures(dependencies),
    },
    {
      name: 'deleteExpiredMessages',
      intervalMinutes: 60,
      run: (now) => deleteExpiredMessages(dependencies, now),
    },
  ],
};
