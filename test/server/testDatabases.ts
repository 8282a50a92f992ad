import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
} from '@trail-camera/dev/databaseAdministration';
import { connectDatabase } from '@trail-camera/server/database/connection';
import { migrateDatabase } from '@trail-camera/server/database/migrateDatabase';
import { pino } from 'pino';

function generateSuffix() {
  return randomBytes(4).toString('hex');
}

/** Each run has its own prefix, which jest's workers inherit, so that runs do not disturb each other. */
function getRunPrefix() {
  process.env.TEST_DATABASE_PREFIX ??= `trail_camera_test_${generateSuffix()}_`;
  return process.env.TEST_DATABASE_PREFIX;
}

export async function createTemplateDatabase() {
  const templateName = `${getRunPrefix()}template`;
  await createDatabase(templateName);
  const logger = pino({ level: 'error' });
  const connection = connectDatabase(getDatabaseUrl(templateName), logger);
  await migrateDatabase({ ...connection, logger }).finally(() => connection.pool.end());
}

/** Returns a migrated, empty database. */
export async function createTestDatabase() {
  const databaseName = `${getRunPrefix()}${generateSuffix()}`;
  await createDatabase(databaseName, `${getRunPrefix()}template`);
  return { databaseName, databaseUrl: getDatabaseUrl(databaseName), drop: () => dropDatabase(databaseName) };
}

export async function dropTestDatabases() {
  for (const databaseName of await listDatabaseNames(getRunPrefix())) {
    await dropDatabase(databaseName);
  }
}
