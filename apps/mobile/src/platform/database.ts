import { Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import { Platform } from 'react-native';

export type SqlValue = string | number | null;

/** The part of expo-sqlite that the cache uses. Synchronous, so that a screen's first render has its rows. */
export type Database = {
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlValue[]): void;
  getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[];
  withTransactionSync(task: () => void): void;
};

export type Databases = {
  /** What the server can restore. It holds the coordinates of locations, so no backup includes it. */
  cacheDatabase: Database;
  /** The unsent changes, which the system must never purge. */
  queueDatabase: Database;
};

function openDatabase(fileName: string, directory?: string): Database {
  const database = openDatabaseSync(fileName, {}, directory);
  // WAL with NORMAL avoids an fsync per commit on the JavaScript thread.
  database.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA secure_delete = ON');
  return database;
}

export function openNativeDatabases(): Databases {
  // iOS backs up the default directory. Android backs up nothing, and purges its cache directory even in use.
  const cacheDirectory = Platform.OS === 'ios' ? Paths.cache.uri : undefined;
  return { cacheDatabase: openDatabase('cache.db', cacheDirectory), queueDatabase: openDatabase('queue.db') };
}
