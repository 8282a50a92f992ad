export type JobsTables = {
  jobHeartbeats: { jobId: string; reportedAt: Date };
};
