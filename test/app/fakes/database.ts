import type { Databases } from '@trail-camera/mobile/src/platform/database';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { adaptSqlJsDatabase } from '../../../dev/preview/standIns/sqlJsDatabase';

/** Real SQLite, in memory. */
export async function createFakeDatabases(): Promise<Databases> {
  const sqlJs = await initSqlJs();
  return {
    cacheDatabase: adaptSqlJsDatabase(new sqlJs.Database()),
    queueDatabase: adaptSqlJsDatabase(new sqlJs.Database()),
  };
}
