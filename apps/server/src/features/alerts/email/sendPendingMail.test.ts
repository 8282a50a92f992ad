import {
  createAlertFixture,
  enableEmailAlerts,
  LATE_EVENING,
  listAlertMails,
  receivePicture,
  reportBattery,
  setAlertPrefs,
} from '@trail-camera/test/server/alertFactories';
import { runDelayedJobs } from '@trail-camera/test/server/jobs';
import { waitUntil } from '@trail-camera/test/server/waitUntil';
import { sendPendingMail } from './sendPendingMail';

let server, owner, camera;

beforeEach(async () => {
  ({ server, owner, camera } = await createAlertFixture());
  await enableEmailAlerts(server, owner);
  await setAlertPrefs(server, owner, { hasQuietHours: true, alwaysAlertSpeciesCodes: ['wild_boar'] });
  server.mailSender.isReachable = false;
});

async function retryAt(time: string) {
  server.clock.setTime(time);
  server.mailSender.isReachable = true;
  await runDelayedJobs(server);
}

/** Returns a function that runs the job of a mail whose first attempt failed. */
async function createWaitingMailJob() {
  await receivePicture(server, camera, 'fox');
  const { id } = await server.database.selectFrom('pendingMails').select('id').executeTakeFirstOrThrow();
  server.mailSender.isReachable = true;
  return () => sendPendingMail(server, id, { isLastAttempt: false });
}

describe('a retry that falls into quiet hours', () => {
  const NEXT_MORNING = '2026-11-11T04:00:00Z';

  test("drops a picture's mail", async () => {
    await receivePicture(server, camera, 'fox');

    await retryAt(LATE_EVENING);
    await retryAt(NEXT_MORNING);

    expect(listAlertMails(server)).toEqual([]);
  });

  test('sends the mail for an "always alert" species', async () => {
    await receivePicture(server, camera, 'wild_boar');

    await retryAt(LATE_EVENING);

    expect(listAlertMails(server)).toHaveLength(1);
  });

  test("delays a warning's mail to their end", async () => {
    await reportBattery(server, camera, 15);

    await retryAt(LATE_EVENING);
    const mailCountAtNight = listAlertMails(server).length;
    await retryAt(NEXT_MORNING);

    expect([mailCountAtNight, listAlertMails(server).length]).toEqual([0, 1]);
  });
});

test('a job that is killed while it renders the image loses no mail', async () => {
  const runMailJob = await createWaitingMailJob();
  const readFile = jest.spyOn(server.fileStore, 'readFile').mockReturnValueOnce(new Promise(() => {}));
  void runMailJob();
  await waitUntil(() => readFile.mock.calls.length > 0);

  await runDelayedJobs(server);

  expect(listAlertMails(server)).toHaveLength(1);
});

test('a job that runs twice at once sends one mail', async () => {
  const runMailJob = await createWaitingMailJob();

  await Promise.all([runMailJob(), runMailJob()]);

  expect(listAlertMails(server)).toHaveLength(1);
});
