import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { analyzePictureJob } from '../../jobs/sharedJobs';
import { analyzePicture } from './analyzePicture';
import { failAbandonedAnalyses } from './failAbandonedAnalyses';

export const recognitionFeature: Feature = {
  createJobHandlers: (dependencies) => [
    createJobHandler(analyzePictureJob, ({ pictureId }, attempt) =>
      analyzePicture(dependencies, pictureId, attempt),
    ),
  ],
  createSweeps: ({ database }) => [
    { name: 'failAbandonedAnalyses', intervalMinutes: 1, run: () => failAbandonedAnalyses(database) },
  ],
};
