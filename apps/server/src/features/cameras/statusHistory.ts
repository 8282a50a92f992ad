import type { StatusReport } from '@trail-camera/contract/cameras';
import { Duration } from 'luxon';
import type { Database } from '../../database/connection';
import { mergeReports, type TimedValues } from './statusValues';

// Together these bound a camera's history at 181 rows, however often it reports.
const PERIOD_MS = Duration.fromObject({ hours: 4 }).toMillis();
const RETENTION_MS = Duration.fromObject({ days: 30 }).toMillis();

/** The caller holds the lock on the camera's row. */
export async function addToStatusHistory(
  transaction: Database,
  cameraId: string,
  report: TimedValues,
): Promise<void> {
  const periodStart = new Date(Math.floor(report.reportedAt.getTime() / PERIOD_MS) * PERIOD_MS);
  const stored = await transaction
    .selectFrom('statusReports')
    .selectAll()
    .where('cameraId', '=', cameraId)
    .where('periodStart', '=', periodStart)
    .executeTakeFirst();
  const { reportedAt, values } = mergeReports(stored && { ...stored, values: stored }, report);
  await transaction
    .insertInto('statusReports')
    .values({ cameraId, periodStart, reportedAt, ...values })
    .onConflict((conflict) =>
      conflict.columns(['cameraId', 'periodStart']).doUpdateSet({ reportedAt, ...values }),
    )
    .execute();
  // Relative to the report, so that a camera that went silent keeps the weeks that led up to it.
  await transaction
    .deleteFrom('statusReports')
    .where('cameraId', '=', cameraId)
    .where('periodStart', '<', new Date(periodStart.getTime() - RETENTION_MS))
    .execute();
}

/** Oldest first. */
export async function listStatusHistory(database: Database, cameraId: string): Promise<StatusReport[]> {
  const rows = await database
    .selectFrom('statusReports')
    .select(['reportedAt', 'batteryPct', 'signalBars', 'sdUsedMb', 'sdTotalMb'])
    .where('cameraId', '=', cameraId)
    .orderBy('periodStart')
    .execute();
  return rows.map((row) => ({ ...row, reportedAt: row.reportedAt.toISOString() }));
}
