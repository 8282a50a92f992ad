import { once } from 'node:events';
import { registerCleanup } from '@trail-camera/test/server/cleanup';
import { createTestServer } from '@trail-camera/test/server/testServer';
import { waitUntil } from '@trail-camera/test/server/waitUntil';
import { run } from 'graphile-worker';
import { enqueueJob } from './job';
import { createPoolEvents } from './poolNotifications';
import { createWorkerLogger } from './workerLogger';

const imageJob = { name: 'test', pool: 'image', maxAttempts: 1 };

/** Starts a runner for the pool `image` that never polls, and records the channels that reach it. */
async function startImageRunner() {
  const { pool, database, logger } = await createTestServer();
  const events = createPoolEvents('image', logger);
  const channels = [];
  events.on('pool:listen:notification', ({ message }) => channels.push(message.channel));
  const jobFinished = once(events, 'job:success');
  const runner = await run({
    events,
    pgPool: pool,
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    parsedCronItems: [],
    pollInterval: 3_600_000,
    taskList: { test: () => {} },
    preset: { worker: { completeJobBatchDelay: 0 } },
  });
  registerCleanup(() => runner.stop());
  await waitUntil(async () => {
    const { rowCount } = await pool.query(`
      select from pg_stat_activity
      where datname = current_database() and state = 'idle' and query like 'listen image_jobs%'`);
    return rowCount;
  });
  return { database, channels, jobFinished };
}

test('a runner wakes for a job of its pool', async () => {
  const { database, jobFinished } = await startImageRunner();

  await enqueueJob(database, imageJob, 'payload');

  expect(await jobFinished).toMatchObject([{ job: { payload: 'payload' } }]);
});

test.each([
  ['of another pool', { ...imageJob, name: 'other', pool: 'mail' }, {}],
  ['that is not due', imageJob, { runAt: new Date('2100-01-01') }],
])('a runner does not wake for a job %s', async (_title, job, options) => {
  const { database, channels, jobFinished } = await startImageRunner();

  await enqueueJob(database, job, {}, options);
  await enqueueJob(database, imageJob, {});

  await jobFinished;
  expect(channels).toEqual(['image_jobs']);
});
