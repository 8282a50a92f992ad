import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { sendAlertsJob } from '../../jobs/sharedJobs';
import { saveAnalysis } from '../pictures';
import type { LabelledSubjects } from './labelSubjects';

type AnalysisResult = LabelledSubjects & { analysisState: 'done' | 'failed' };

export const FAILED_ANALYSIS: AnalysisResult = { analysisState: 'failed', detections: [], personBoxes: [] };

/** Stores `result` and queues the alerts, unless the picture is deleted or already analysed. */
export async function finishAnalysis(
  database: Database,
  pictureId: string,
  result: AnalysisResult,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const unfinishedPicture = await transaction
      .selectFrom('pictures')
      .select('id')
      .where('id', '=', pictureId)
      .where('analysisState', '!=', 'done')
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (unfinishedPicture) {
      await saveAnalysis(transaction, pictureId, result);
      await enqueueJob(transaction, sendAlertsJob, { pictureId });
    }
  });
}
