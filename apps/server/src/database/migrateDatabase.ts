import { SPECIES } from '@trail-camera/contract/species';
import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Dependencies } from '../dependencies';
import { createWorkerLogger } from '../jobs/workerLogger';
import type { Database } from './connection';
import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK_NAME = 'trail_camera_migration';

async function applyMigrations(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('database migration failed', { cause: error });
  }
}

async function storeSpecies(database: Database): Promise<void> {
  await database
    .insertInto('species')
    .values(SPECIES.map(({ code, nameEn, nameDe, taxonId }) => ({ code, nameEn, nameDe, taxonId })))
    .onConflict((conflict) =>
      conflict.column('code').doUpdateSet(({ ref }) => ({
        nameEn: ref('excluded.nameEn'),
        nameDe: ref('excluded.nameDe'),
        taxonId: ref('excluded.taxonId'),
      })),
    )
    .execute();
}

/** Brings schema, job queue and species list up to date. Processes that start together take turns. */
export async function migrateDatabase({
  database,
  pool,
  logger,
}: Dependencies<'database' | 'pool' | 'logger'>): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock(hashtext($1))', [MIGRATION_LOCK_NAME]);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    await applyMigrations(database);
    await storeSpecies(database);
  } finally {
    // Closing the connection releases its advisory lock.
    lockClient.release(true);
  }
}
