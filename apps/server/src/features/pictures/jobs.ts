import type { Job } from '../../jobs/job';

export const createPreviewJob: Job<{ pictureId: string }> = {
  name: 'createPreview',
  pool: 'default',
  maxAttempts: 15,
};
