import type { Job } from '../../jobs/job';

export const processMessageJob: Job<{ messageId: string }> = {
  name: 'processMessage',
  pool: 'default',
  maxAttempts: 20,
};

/** For large messages and linked pictures, which must not occupy the slots that alerts need. */
export const processSlowMessageJob: Job<{ messageId: string }> = {
  name: 'processSlowMessage',
  pool: 'download',
  maxAttempts: 20,
};
