import type { Database } from '../database/connection';
import { enqueueJob } from './job';
import { sendAlertsJob } from './sharedJobs';

const ANALYSIS_DEADLINE_MS = 2 * 60_000;

function enqueueAlertsJob(transaction: Database, pictureId: string, runAt?: Date): Promise<void> {
  return enqueueJob(transaction, sendAlertsJob, { pictureId }, { jobKey: `sendAlerts:${pictureId}`, runAt });
}

/** Call when a picture is stored. Unless its analysis is done in 2 minutes, it is announced as `unknown`. */
export function scheduleFallbackAlerts(transaction: Database, pictureId: string): Promise<void> {
  // The queue compares `runAt` with the database's time, which the injected clock does not move.
  return enqueueAlertsJob(transaction, pictureId, new Date(Date.now() + ANALYSIS_DEADLINE_MS));
}

/** Call when an analysis is done. The job replaces the fallback job if that is still waiting. */
export function enqueueAlerts(transaction: Database, pictureId: string): Promise<void> {
  return enqueueAlertsJob(transaction, pictureId);
}
