import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { deleteDirectoryJob } from '../../jobs/sharedJobs';
import { expireVideos } from './attachments';
import { createPreview, createThumbnail } from './derivedImages';
import { registerFileRoute } from './fileRoute';
import { createPreviewJob, createThumbnailJob } from './jobs';
import { registerPictureRoutes } from './routes';

export const picturesFeature: Feature = {
  registerRoutes(api, dependencies) {
    registerPictureRoutes(api, dependencies);
    registerFileRoute(api, dependencies);
  },
  createJobHandlers: (dependencies) => [
    createJobHandler(createPreviewJob, (picture) => createPreview(dependencies, picture)),
    createJobHandler(createThumbnailJob, (picture) => createThumbnail(dependencies, picture)),
    createJobHandler(deleteDirectoryJob, ({ directory }) =>
      dependencies.fileStore.deleteDirectory(directory),
    ),
  ],
  createSweeps: (dependencies) => [
    { name: 'expireVideos', intervalMinutes: 60, run: (now) => expireVideos(dependencies, now) },
  ],
};
