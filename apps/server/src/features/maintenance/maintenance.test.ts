import { runSweeps } from '@trail-camera/test/server/jobs';
import { createTestServer } from '@trail-camera/test/server/testServer';

test.each([
  { ageDays: 15, attempts: 3, expectedCount: 0 },
  { ageDays: 13, attempts: 3, expectedCount: 1 },
  { ageDays: 15, attempts: 2, expectedCount: 1 },
])(
  'keeps $expectedCount of a job that is $ageDays days old and used $attempts of 3 attempts',
  async ({ ageDays, attempts, expectedCount }) => {
    const server = await createTestServer();
    await server.pool.query(`select graphile_worker.add_job('unhandled', max_attempts => 3)`);
    await server.pool.query(
      `select graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs), attempts => $1, run_at => now() - make_interval(days => $2))`,
      [attempts, ageDays],
    );

    await runSweeps(server);

    expect((await server.pool.query('select from graphile_worker.jobs')).rowCount).toBe(expectedCount);
  },
);
