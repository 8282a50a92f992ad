import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { buildExport } from './buildExport';
import { buildExportJob, deleteExpiredExports, failAbandonedExports } from './exportRecords';
import { registerExportRoutes } from './routes';

export const exportsFeature: Feature = {
  registerRoutes: registerExportRoutes,
  createJobHandlers: (dependencies) => [
    createJobHandler(buildExportJob, (identity, attempt) => buildExport(dependencies, identity, attempt)),
  ],
  createSweeps: ({ database }) => [
    { name: 'failAbandonedExports', intervalMinutes: 1, run: () => failAbandonedExports(database) },
    { name: 'deleteExpiredExports', intervalMinutes: 15, run: (now) => deleteExpiredExports(database, now) },
  ],
};
