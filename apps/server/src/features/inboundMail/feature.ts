import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { deleteRawMessagesJob } from '../../jobs/sharedJobs';
import { processMessageJob, processSlowMessageJob } from './jobs';
import { processMessage } from './processMessage';
import { deleteExpiredMessages, deleteMessagesOfPicture } from './retention';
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
    createJobHandler(deleteRawMessagesJob, ({ pictureId }) =>
      deleteMessagesOfPicture(dependencies, pictureId),
    ),
  ],
  createSweeps: (dependencies) => [
    {
      name: 'deleteExpiredMessages',
      intervalMinutes: 60,
      run: (now) => deleteExpiredMessages(dependencies, now),
    },
  ],
};
