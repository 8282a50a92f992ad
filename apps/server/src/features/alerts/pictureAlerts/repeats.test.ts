import {
  createAlertFixture,
  enableEmailAlerts,
  LATE_EVENING,
  listAlertMails,
  NOON,
  receivePicture,
  setAlertPrefs,
  setAlertRule,
} from '@trail-camera/test/server/alertFactories';
import { createCamera } from '@trail-camera/test/server/factories';
import { createAnalyzedPicture } from '@trail-camera/test/server/pictureFactories';
import { sendAlerts } from './sendAlerts';

function getCaptureTime(minutesBeforeNoon: number) {
  return { reportedCapturedAt: new Date(Date.parse(NOON) - minutesBeforeNoon * 60_000) };
}

function getKinds(pushes) {
  return pushes.map((push) => push.kind);
}

test('a repeat silently replaces the first push', async () => {
  const { server, camera, pushes } = await createAlertFixture();
  await receivePicture(server, camera, 'wild_boar');

  server.clock.advanceTime({ minutes: 10 });
  const pictureId = await receivePicture(server, camera, 'wild_boar');

  expect(pushes[1]).toMatchObject({
    kind: 'repeat',
    collapseKey: pushes[0].collapseKey,
    deepLink: `picture/${pictureId}`,
  });
});

test('a picture after more than 10 minutes sounds again, beside the first push', async () => {
  const { server, camera, pushes } = await createAlertFixture();
  await receivePicture(server, camera, 'wild_boar');

  server.clock.advanceTime({ minutes: 11 });
  const pictureId = await receivePicture(server, camera, 'wild_boar');

  expect(pushes[1]).toMatchObject({ kind: 'picture', collapseKey: pictureId });
});

test('each picture extends the series', async () => {
  const { server, camera, pushes } = await createAlertFixture();
  await receivePicture(server, camera, 'wild_boar');
  server.clock.advanceTime({ minutes: 9 });
  await receivePicture(server, camera, 'wild_boar');

  server.clock.advanceTime({ minutes: 9 });
  await receivePicture(server, camera, 'wild_boar');

  expect(getKinds(pushes)).toEqual(['picture', 'repeat', 'repeat']);
});

test('a species that joins the series sounds', async () => {
  const { server, camera, pushes } = await createAlertFixture();
  await sendAlerts(server, await createAnalyzedPicture(server, camera, ['wild_boar']));

  await sendAlerts(server, await createAnalyzedPicture(server, camera, ['wild_boar', 'wolf']));

  expect(getKinds(pushes)).toEqual(['picture', 'picture']);
});

test('the same species at another camera sounds', async () => {
  const { server, owner, location, camera, pushes } = await createAlertFixture();
  await receivePicture(server, camera, 'wild_boar');

  await receivePicture(server, await createCamera(server, owner, location), 'wild_boar');

  expect(getKinds(pushes)).toEqual(['picture', 'picture']);
});

test('80 pictures of one group, processed concurrently, sound once', async () => {
  const { server, camera, pushes } = await createAlertFixture();
  const pictureIds = await Promise.all(
    Array.from({ length: 80 }, (_, index) =>
      createAnalyzedPicture(server, camera, ['wild_boar'], getCaptureTime(index)),
    ),
  );

  await Promise.all(pictureIds.map((pictureId) => sendAlerts(server, pictureId)));

  expect(getKinds(pushes).toSorted()).toEqual(['picture', ...Array(79).fill('repeat')]);
});

test('a series that is processed out of order sounds once', async () => {
  const { server, camera, pushes } = await createAlertFixture();

  await receivePicture(server, camera, 'wild_boar', getCaptureTime(0));
  await receivePicture(server, camera, 'wild_boar', getCaptureTime(18));
  await receivePicture(server, camera, 'wild_boar', getCaptureTime(9));

  expect(getKinds(pushes)).toEqual(['picture', 'repeat', 'repeat']);
});

test('a picture of the series that arrives much later stays silent', async () => {
  const { server, camera, pushes } = await createAlertFixture();
  await receivePicture(server, camera, 'wild_boar', getCaptureTime(2));

  server.clock.advanceTime({ hours: 1 });
  await receivePicture(server, camera, 'wild_boar', getCaptureTime(1));

  expect(getKinds(pushes)).toEqual(['picture', 'repeat']);
});

test('the first picture after quiet hours sounds, although its series began earlier', async () => {
  const { server, owner, camera, pushes } = await createAlertFixture();
  await setAlertPrefs(server, owner, { hasQuietHours: true, quietEnd: '23:05' });
  server.clock.setTime(LATE_EVENING);
  await receivePicture(server, camera, 'wild_boar');

  server.clock.advanceTime({ minutes: 6 });
  await receivePicture(server, camera, 'wild_boar');

  expect(getKinds(pushes)).toEqual(['picture']);
});

test('"only the first picture" drops repeats on its channel alone', async () => {
  const { server, owner, camera, pushes } = await createAlertFixture();
  await setAlertRule(server, owner, 'push', { isFirstOfSeriesOnly: true });
  await enableEmailAlerts(server, owner);

  await receivePicture(server, camera, 'wild_boar');
  await receivePicture(server, camera, 'wild_boar');

  expect([pushes.length, listAlertMails(server).length]).toEqual([1, 2]);
});

test("a repeat's mail joins the thread of the first", async () => {
  const { server, owner, camera } = await createAlertFixture();
  await enableEmailAlerts(server, owner);

  await receivePicture(server, camera, 'wild_boar');
  await receivePicture(server, camera, 'wild_boar');

  const [firstMail, secondMail] = listAlertMails(server);
  expect([firstMail.inReplyTo, secondMail.inReplyTo]).toEqual([
    undefined,
    expect.stringContaining(firstMail.messageId),
  ]);
});
