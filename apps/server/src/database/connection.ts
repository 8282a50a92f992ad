import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

export type DatabaseConnection = { database: Database; pool: Pool };

const MAX_CONNECTION_COUNT = 20;
// A new connection is slow for its first queries, and pictures usually arrive minutes apart.
const MIN_CONNECTION_COUNT = 11;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Connects lazily. `pool.end()` closes the connection. */
export function connectDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new Pool({
    connectionString: databaseUrl,
    min: MIN_CONNECTION_COUNT,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // On large tables PostgreSQL would spend longer compiling a short query than running it.
    options: '-c jit=off',
  });
  // Without these listeners, a connection that PostgreSQL closes would end the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  return { database, pool };
}
