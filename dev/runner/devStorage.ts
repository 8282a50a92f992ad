import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import {
  createDatabase,
  dropDatabase,
  getAdministrationUrl,
  getDatabaseUrl,
  listDatabaseNames,
} from '../databaseAdministration';
import { StartupError } from './startupError';

const DATABASE_NAME = 'trail_camera_dev';

// All checkouts share the database, so they must share its files too.
const DATA_DIRECTORY = path.join(homedir(), '.cache', DATABASE_NAME);
const SEED_MARKER_PATH = path.join(DATA_DIRECTORY, 'seeded');

export type DevStorage = { databaseUrl: string; fileDirectory: string; needsSeed: boolean };

function throwDatabaseError(error: NodeJS.ErrnoException): never {
  const { host } = new URL(getAdministrationUrl());
  throw new StartupError(
    `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, create the role as the README shows, or set DATABASE_URL.`,
  );
}

async function recreateStorage(): Promise<void> {
  await dropDatabase(DATABASE_NAME);
  await createDatabase(DATABASE_NAME);
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await mkdir(DATA_DIRECTORY, { recursive: true });
}

/** Keeps the database and files of an earlier start, unless `shouldReset` is set or its seed never finished. */
export async function prepareDevStorage(shouldReset: boolean): Promise<DevStorage> {
  if (!URL.canParse(getAdministrationUrl())) {
    throw new StartupError('DATABASE_URL must have the form postgres://user:password@host:port/database.');
  }
  const databaseNames = await listDatabaseNames(DATABASE_NAME).catch(throwDatabaseError);
  const needsSeed = shouldReset || !databaseNames.includes(DATABASE_NAME) || !existsSync(SEED_MARKER_PATH);
  if (needsSeed) {
    await recreateStorage().catch(throwDatabaseError);
  }
  return {
    databaseUrl: getDatabaseUrl(DATABASE_NAME),
    fileDirectory: path.join(DATA_DIRECTORY, 'files'),
    needsSeed,
  };
}

export function markSeedFinished(): Promise<void> {
  return writeFile(SEED_MARKER_PATH, '');
}
