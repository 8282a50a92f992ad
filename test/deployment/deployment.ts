import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '@trail-camera/dev/databaseAdministration';
import type { ModelPaths } from '@trail-camera/server/adapters/recognizer/modelManifest';
import { connectDatabase } from '@trail-camera/server/database/connection';
import { pino } from 'pino';
import { registerCleanup } from '../server/cleanup';
import { findFreePort } from '../server/freePort';
import { createTemporaryDirectory } from '../server/temporaryDirectory';
import { waitUntil } from '../server/waitUntil';
import { startMailRecorder } from './mailRecorder';
import { startPushRecorder } from './pushRecorder';
import { type Environment, startServerProcess } from './serverProcess';

const SERVER_APPLICATION_NAME = 'server_under_test';

function generateSecret() {
  return randomBytes(24).toString('hex');
}

/** What production processes share: an empty database, a file directory, secrets, and recorders for push and mail. */
export async function createDeployment({ manifestPath, modelDirectory }: ModelPaths) {
  const databaseName = `trail_camera_test_deployment_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName);
  registerCleanup(() => dropDatabase(databaseName));
  const { database, pool } = connectDatabase(getDatabaseUrl(databaseName), pino({ level: 'silent' }));
  registerCleanup(() => pool.end());
  const pushRecorder = await startPushRecorder();
  const mailRecorder = await startMailRecorder();
  const closedPort = await findFreePort();
  const environment = {
    ...pushRecorder.environment,
    DATABASE_URL: getDatabaseUrl(databaseName),
    PGAPPNAME: SERVER_APPLICATION_NAME,
    PUBLIC_URL: 'http://127.0.0.1',
    INBOUND_DOMAIN: 'in.trailcam.example',
    APP_ID: 'example.trailcam.app',
    SIGNING_SECRET: generateSecret(),
    SMTP_HOST: '127.0.0.1',
    FILE_DIRECTORY: await createTemporaryDirectory(),
    MODEL_MANIFEST: manifestPath,
    MODEL_DIRECTORY: modelDirectory,
    RECOGNIZER_PROCESS_COUNT: process.env.RECOGNIZER_PROCESS_COUNT,
    RECOGNIZER_THREAD_COUNT: process.env.RECOGNIZER_THREAD_COUNT,
    MAIL_RELAY_URL: mailRecorder.url,
    MAIL_FROM: 'alerts@trailcam.example',
    DEVICE_BACKEND_URL: `http://127.0.0.1:${closedPort}`,
    DEVICE_BACKEND_TOKEN: generateSecret(),
    DEVICE_WEBHOOK_SECRET: generateSecret(),
  };
  return {
    database,
    pool,
    environment,
    mails: mailRecorder.mails,
    pushes: pushRecorder.pushes,
    startProcess: (overrides: Environment = {}) => startServerProcess({ ...environment, ...overrides }),
    /** Ends every database connection of the server's processes. */
    cutConnections: () =>
      pool.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = $2',
        [databaseName, SERVER_APPLICATION_NAME],
      ),
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** Resolves to the number of pictures that have their analysis, preview and thumbnail. */
export async function countFinishedPictures({ pool }: Deployment) {
  const { rows } = await pool.query<{ count: number }>(`
    select count(*)::integer from pictures
    where analysis_state = 'done' and preview_key is not null and thumbnail_key is not null`);
  return rows[0]?.count ?? 0;
}

/** Resolves to the number of jobs that run, are due or wait for a retry. */
async function countOpenJobs({ pool }: Deployment) {
  const { rows } = await pool.query<{ count: number }>(`
    select count(*)::integer from graphile_worker.jobs
    where locked_at is not null or (attempts < max_attempts and (attempts > 0 or run_at <= now()))`);
  return rows[0]?.count ?? 0;
}

export async function waitForIdleQueue(deployment: Deployment, timeoutMs = 60_000) {
  await waitUntil(async () => (await countOpenJobs(deployment)) === 0, timeoutMs);
}
