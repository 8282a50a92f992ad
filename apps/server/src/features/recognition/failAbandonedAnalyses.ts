import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { listExhaustedRowIds } from '../../jobs/exhaustedJobs';
import { analyzePictureJob } from '../../jobs/sharedJobs';
import { FAILED_ANALYSIS, finishAnalysis } from './finishAnalysis';

/** Fails the queued analyses whose job has no attempt left. */
export async function failAbandonedAnalyses(database: Database): Promise<void> {
  const pictureIds = await listExhaustedRowIds(database, [analyzePictureJob]);
  const pictures = await database
    .selectFrom('pictures')
    .select('id')
    .where('id', '=', sql<string>`any(${pictureIds})`)
    .where('analysisState', '=', 'queued')
    .execute();
  for (const { id } of pictures) {
    await finishAnalysis(database, id, FAILED_ANALYSIS);
  }
}
