import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { sendBatteryWarningsJob } from '../../jobs/sharedJobs';
import { deliverWarnings } from './deliverWarnings';
import { scanSilentCameras } from './scanSilentCameras';
import { sendBatteryWarnings } from './sendBatteryWarnings';

export const cameraHealthFeature: Feature = {
  createJobHandlers: (dependencies) => [
    createJobHandler(sendBatteryWarningsJob, ({ cameraId }) => sendBatteryWarnings(dependencies, cameraId)),
  ],
  createSweeps: (dependencies) => [
    { name: 'scanSilentCameras', intervalMinutes: 15, run: (now) => scanSilentCameras(dependencies, now) },
    { name: 'deliverDelayedWarnings', intervalMinutes: 5, run: (now) => deliverWarnings(dependencies, now) },
  ],
};
