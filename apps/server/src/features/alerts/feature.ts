import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { sendAlertsJob } from '../../jobs/sharedJobs';
import { sendPendingMailJob } from './email/queueMail';
import { sendPendingMail } from './email/sendPendingMail';
import { registerUnsubscribeRoutes } from './email/unsubscribeRoutes';
import { registerImageRoutes } from './image/routes';
import { sendAlerts } from './pictureAlerts/sendAlerts';
import { registerSettingsRoutes } from './settings/routes';

export const alertsFeature: Feature = {
  registerRoutes(api, dependencies) {
    registerSettingsRoutes(api, dependencies);
    registerImageRoutes(api, dependencies);
    registerUnsubscribeRoutes(api, dependencies);
  },
  createJobHandlers: (dependencies) => [
    createJobHandler(sendAlertsJob, ({ pictureId }) => sendAlerts(dependencies, pictureId)),
    createJobHandler(sendPendingMailJob, ({ mailId }, attempt) =>
      sendPendingMail(dependencies, mailId, attempt),
    ),
  ],
};
