import type { Feature } from '../../feature';
import { pruneExhaustedJobs } from './pruneExhaustedJobs';

export const maintenanceFeature: Feature = {
  createSweeps: (dependencies) => [
    { name: 'pruneExhaustedJobs', intervalMinutes: 60, run: () => pruneExhaustedJobs(dependencies) },
  ],
};
