import { registerCleanup } from '@trail-camera/test/server/cleanup';
import { createTestServer } from '@trail-camera/test/server/testServer';
import { waitUntil } from '@trail-camera/test/server/waitUntil';
import { connectDatabase } from '../database/connection';
import { createJobHandler, enqueueJob } from './job';
import { startWorker } from './startWorker';

const LOCK_TIMEOUT_MS = 1200;
const testJob = { name: 'test', pool: 'default', maxAttempts: 5 };

async function startWorkerWithHandler(server, runJob) {
  const app = { jobHandlers: [createJobHandler(testJob, runJob)], sweeps: [] };
  const connection = connectDatabase(server.databaseUrl, server.logger);
  registerCleanup(() => connection.pool.end());
  const worker = await startWorker({ ...server, ...connection }, app, {
    recognitionConcurrency: 1,
    lockTimeoutMs: LOCK_TIMEOUT_MS,
  });
  registerCleanup(() => worker.stop());
  return worker;
}

async function findJob(server, condition = 'true') {
  const { rows } = await server.pool.query(`select * from graphile_worker.jobs where ${condition}`);
  return rows[0];
}

function createGate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  registerCleanup(open);
  return { open, opened };
}

/** A table lock makes the completion wait, so that the cut hits exactly that statement. */
async function cutConnectionDuringCompletion({ pool }, finishJob) {
  const blockingClient = await pool.connect();
  await blockingClient.query('begin; lock graphile_worker.jobs in share mode');
  finishJob();
  await waitUntil(async () => {
    const { rowCount } = await pool.query(`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query like 'delete from%jobs%'`);
    return rowCount;
  }).finally(() => blockingClient.release(true));
}

test('keeps the lock of a job that runs longer than the lock timeout', async () => {
  const server = await createTestServer();
  await startWorkerWithHandler(server, () => gate.opened);
  const gate = createGate();

  await enqueueJob(server.database, testJob, {});

  const job = await waitUntil(() =>
    findJob(server, `locked_at < now() - interval '${2 * LOCK_TIMEOUT_MS} ms'`),
  );
  expect(job.attempts).toBe(1);
});

test('lets a running job finish before it stops', async () => {
  const server = await createTestServer();
  const worker = await startWorkerWithHandler(server, () => gate.opened);
  const gate = createGate();
  await enqueueJob(server.database, testJob, {});
  await waitUntil(() => findJob(server, 'locked_at is not null'));

  await Promise.all([worker.stop(), gate.open()]);

  expect(await findJob(server)).toBeUndefined();
});

test('runs further jobs after its connection was cut while it completed one', async () => {
  const server = await createTestServer();
  const runJob = jest.fn((payload) => gateByPayload[payload]?.opened);
  await startWorkerWithHandler(server, runJob);
  const gateByPayload = { long: createGate(), short: createGate() };
  await enqueueJob(server.database, testJob, 'long');
  await enqueueJob(server.database, testJob, 'short');
  await waitUntil(() => runJob.mock.calls.length === 2);
  await cutConnectionDuringCompletion(server, gateByPayload.short.open);

  await enqueueJob(server.database, testJob, 'next');

  expect(await waitUntil(() => runJob.mock.calls.some(([payload]) => payload === 'next'))).toBe(true);
});
