import type { Database } from '@trail-camera/mobile/src/platform/database';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { adaptSqlJsDatabase } from '../../../dev/preview/standIns/sqlJsDatabase';

/** Real SQLite, in memory. */
export async function createFakeDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return adaptSqlJsDatabase(new sqlJs.Database());
}
