import { openDatabaseSync } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** The part of expo-sqlite that the cache uses. Synchronous, so that a screen's first render has its rows. */
export type Database = {
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlValue[]): void;
  getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[];
  withTransactionSync(task: () => void): void;
};

export function openNativeDatabase(): Database {
  const database = openDatabaseSync('cache.db');
  // WAL with NORMAL avoids an fsync per commit on the JavaScript thread.
  database.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA secure_delete = ON');
  return database;
}
