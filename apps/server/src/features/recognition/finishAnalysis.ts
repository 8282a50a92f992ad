import type { Database } from '../../database/connection';
import { enqueueAlerts } from '../../jobs/alertJobs';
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
    if (!unfinishedPicture) {
      return;
    }
    await saveAnalysis(transaction, pictureId, result);
    // After a failure, the job that was scheduled at ingestion announces the picture.
    if (result.analysisState === 'done') {
      await enqueueAlerts(transaction, pictureId);
    }
  });
}
