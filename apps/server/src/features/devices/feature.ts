import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { unpairDeviceJob } from '../../jobs/sharedJobs';
import { downloadImage, downloadVideo } from './downloads';
import { downloadImageJob, downloadVideoJob, sendNextCommandJob } from './jobs';
import { registerPairingRoutes, registerPictureRequestRoutes, registerSettingsRoutes } from './routes';
import { sendNextCommand } from './sendNextCommand';
import { deleteOldDeviceRecords, resumeCommandQueues, timeOutCommands } from './sweeps';
import { deleteExpiredPairings, unpairDevice } from './unpairing';
import { registerWebhookRoute } from './webhookRoute';

export const devicesFeature: Feature = {
  registerRoutes(api, dependencies) {
    registerPairingRoutes(api, dependencies);
    registerSettingsRoutes(api, dependencies);
    registerPictureRequestRoutes(api, dependencies);
    registerWebhookRoute(api, dependencies);
  },
  createJobHandlers: (dependencies) => [
    createJobHandler(downloadImageJob, (download) => downloadImage(dependencies, download)),
    createJobHandler(downloadVideoJob, (download) => downloadVideo(dependencies, download)),
    // A refusal has already failed the command, where the user sees it and can retry.
    createJobHandler(sendNextCommandJob, async (queue) => void (await sendNextCommand(dependencies, queue))),
    createJobHandler(unpairDeviceJob, ({ deviceId }) => unpairDevice(dependencies, deviceId)),
  ],
  createSweeps: ({ database }) => [
    { name: 'timeOutDeviceCommands', intervalMinutes: 1, run: (now) => timeOutCommands(database, now) },
    { name: 'resumeDeviceCommandQueues', intervalMinutes: 1, run: () => resumeCommandQueues(database) },
    { name: 'deleteExpiredPairings', intervalMinutes: 5, run: (now) => deleteExpiredPairings(database, now) },
    {
      name: 'deleteOldDeviceRecords',
      intervalMinutes: 60,
      run: (now) => deleteOldDeviceRecords(database, now),
    },
  ],
};
