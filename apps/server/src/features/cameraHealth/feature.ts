import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { sendBatteryWarningsJob } from '../../jobs/sharedJobs';
import { deliverWarnings, deliverWarningsJob, enqueuePendingWarnings } from './deliverWarnings';
import { scanSilentCameras } from './scanSilentCameras';
import { sendBatteryWarnings } from './sendBatteryWarnings';

export const cameraHealthFeature: Feature = {
  createJobHandlers: (dependencies) => [
    createJobHandler(sendBatteryWarningsJob, ({ cameraId }) => sendBatteryWarnings(dependencies, cameraId)),
    createJobHandler(deliverWarningsJob, ({ cameraId }) => deliverWarnings(dependencies, cameraId)),
  ],
  createSweeps: ({ database }) => [
    { name: 'scanSilentCameras', intervalMinutes: 15, run: (now) => scanSilentCameras(database, now) },
    { name: 'enqueuePendingWarnings', intervalMinutes: 5, run: () => enqueuePendingWarnings(database) },
  ],
};
