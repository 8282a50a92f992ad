import type { Database } from '../../platform/database';

/** Increment it when a table or the JSON of a cached entity changes. The cache then reloads from the server. */
const SCHEMA_VERSION = 2;

const CACHE_TABLES = ['pictures', 'locations', 'cameras', 'stored_values'];

// In `pictures`, `json` is the server's version; the filter columns include the queued mutations.
// `local_hour` is null until the picture's location is cached.
const CREATE_TABLES = `
  CREATE TABLE pictures (
    id TEXT PRIMARY KEY,
    location_id TEXT NOT NULL,
    camera_id TEXT NOT NULL,
    captured_at_ms INTEGER NOT NULL,
    local_hour INTEGER,
    is_favourite INTEGER NOT NULL,
    is_shared INTEGER NOT NULL,
    species_codes TEXT NOT NULL,
    json TEXT NOT NULL
  );
  CREATE INDEX pictures_order ON pictures (captured_at_ms, id);
  CREATE TABLE locations (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE cameras (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE stored_values (id TEXT PRIMARY KEY, json TEXT NOT NULL);
`;

export function migrateCacheSchema(database: Database): void {
  const [row] = database.getAllSync<{ user_version: number }>('PRAGMA user_version', []);
  if (row?.user_version !== SCHEMA_VERSION) {
    database.withTransactionSync(() => {
      CACHE_TABLES.forEach((tableName) => database.execSync(`DROP TABLE IF EXISTS ${tableName}`));
      database.execSync(`${CREATE_TABLES} PRAGMA user_version = ${SCHEMA_VERSION}`);
    });
  }
}

/** It has no version, because its rows are the only data that the server cannot restore. */
export function createQueueSchema(database: Database): void {
  database.execSync('CREATE TABLE IF NOT EXISTS mutation_queues (id TEXT PRIMARY KEY, json TEXT NOT NULL)');
}
