import type { Database } from '@trail-camera/mobile/src/platform/database';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { adaptSqlJsDatabase } from './sqlJsDatabase';

/** SQLite in memory, copied to IndexedDB after each change so that it survives a reload. */
export async function openBrowserDatabase(fileName: string): Promise<Database> {
  const [sqlJs, bytes] = await Promise.all([initSqlJs(), get<Uint8Array>(fileName)]);
  const database = new sqlJs.Database(bytes);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  return adaptSqlJsDatabase(database, () => {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => void set(fileName, database.export()));
  });
}
