import type { Database } from '@trail-camera/mobile/src/platform/database';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { adaptSqlJsDatabase } from './sqlJsDatabase';

const DATABASE_KEY = 'cache.db';

/** SQLite in memory, copied to IndexedDB after each change so that it survives a reload. */
export async function openBrowserDatabase(): Promise<Database> {
  const [sqlJs, bytes] = await Promise.all([initSqlJs(), get<Uint8Array>(DATABASE_KEY)]);
  const database = new sqlJs.Database(bytes);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  return adaptSqlJsDatabase(database, () => {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => void set(DATABASE_KEY, database.export()));
  });
}
