import type { PictureFilter } from '@trail-camera/contract/gallery';
import type { SqlValue } from '../../platform/database';
import type { Cursor } from './cursor';

/** Pictures older than `before` (exclusive) and down to `through` (inclusive). A missing bound is open. */
export type PictureRange = { before?: Cursor | null; through?: Cursor | null };

type Condition = { sql: string; parameters: SqlValue[] };

/** The SQLite counterpart of the server's gallery filter. */
export function buildPictureCondition(filter: Partial<PictureFilter>, range: PictureRange = {}): Condition {
  const clauses = ['TRUE'];
  const parameters: SqlValue[] = [];
  function addClause(sql: string, ...values: SqlValue[]): void {
    clauses.push(sql);
    parameters.push(...values);
  }

  if (filter.speciesCodes?.length) {
    addClause(
      'EXISTS (SELECT 1 FROM json_each(species_codes) WHERE value IN (SELECT value FROM json_each(?)))',
      JSON.stringify(filter.speciesCodes),
    );
  }
  if (filter.locationIds?.length) {
    addClause('location_id IN (SELECT value FROM json_each(?))', JSON.stringify(filter.locationIds));
  }
  if (filter.cameraId) {
    addClause('camera_id = ?', filter.cameraId);
  }
  if (filter.from) {
    addClause('captured_at_ms >= ?', Date.parse(filter.from));
  }
  if (filter.to) {
    addClause('captured_at_ms < ?', Date.parse(filter.to));
  }
  if (filter.hours?.length) {
    addClause('local_hour IN (SELECT value FROM json_each(?))', JSON.stringify(filter.hours));
  }
  if (filter.favouritesOnly) {
    addClause('is_favourite');
  }
  if (filter.sharedWithMeOnly) {
    addClause('is_shared');
  }
  if (range.before) {
    addClause('(captured_at_ms, id) < (?, ?)', Date.parse(range.before.effectiveCapturedAt), range.before.id);
  }
  if (range.through) {
    addClause(
      '(captured_at_ms, id) >= (?, ?)',
      Date.parse(range.through.effectiveCapturedAt),
      range.through.id,
    );
  }
  return { sql: clauses.join(' AND '), parameters };
}
