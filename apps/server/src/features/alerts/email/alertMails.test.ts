import {
  createAlertFixture,
  enableEmailAlerts,
  fetchAlertSettings,
  listAlertMails,
  receivePicture,
  setAlertRule,
} from '@trail-camera/test/server/alertFactories';
import { createMember } from '@trail-camera/test/server/factories';
import { runDelayedJobs } from '@trail-camera/test/server/jobs';
import { fetchPicture } from '@trail-camera/test/server/pictureFactories';
import { sendRequest } from '@trail-camera/test/server/requests';

async function createMailFixture(options?) {
  const fixture = await createAlertFixture(options);
  await enableEmailAlerts(fixture.server, fixture.owner);
  return fixture;
}

async function isEmailEnabled(server, user) {
  return (await fetchAlertSettings(server, user)).email.enabled;
}

test('an alert mail has the picture inline and a text part with its link', async () => {
  const { server, owner, camera } = await createMailFixture();

  const pictureId = await receivePicture(server, camera, 'fox');

  const [mail] = listAlertMails(server);
  expect(mail).toMatchObject({
    to: owner.email,
    subject: 'Fox – Forest edge',
    text: expect.stringContaining(`${server.url}/picture/${pictureId}`),
    html: expect.stringContaining(`src="cid:${mail.inlineImage.contentId}"`),
  });
});

test('the mail for a picture without an analysis has no image', async () => {
  const speciesRecognizer = { recognizeSpecies: () => Promise.reject(new Error('the model is unavailable')) };
  const { server, camera } = await createMailFixture({ speciesRecognizer });
  await receivePicture(server, camera, 'human');

  await runDelayedJobs(server);

  expect(listAlertMails(server)).toMatchObject([
    { inlineImage: undefined, html: expect.not.stringContaining('<img') },
  ]);
});

test('an unverified address gets no alert mail', async () => {
  const { server, owner, camera } = await createAlertFixture();
  await setAlertRule(server, owner, 'email');

  await receivePicture(server, camera, 'fox');

  expect(listAlertMails(server)).toEqual([]);
});

describe('while the relay is unreachable', () => {
  test('the picture is stored and pushed', async () => {
    const { server, owner, camera, pushes } = await createMailFixture();
    server.mailSender.isReachable = false;

    const pictureId = await receivePicture(server, camera, 'fox');

    expect(await fetchPicture(server, owner, pictureId)).toMatchObject({ analysisState: 'done' });
    expect(pushes).toHaveLength(1);
  });

  test('the mail waits, and is sent once later', async () => {
    const { server, camera } = await createMailFixture();
    server.mailSender.isReachable = false;
    await receivePicture(server, camera, 'fox');

    server.mailSender.isReachable = true;
    await runDelayedJobs(server);
    await runDelayedJobs(server);

    expect(listAlertMails(server)).toHaveLength(1);
  });

  test('a waiting mail is withdrawn when its member is removed', async () => {
    const { server, location, camera } = await createAlertFixture();
    const member = await createMember(server, location, 'viewer');
    await enableEmailAlerts(server, member);
    server.mailSender.isReachable = false;
    await receivePicture(server, camera, 'fox');

    await server.database.deleteFrom('memberships').where('userId', '=', member.id).execute();
    server.mailSender.isReachable = true;
    await runDelayedJobs(server);

    expect(listAlertMails(server)).toEqual([]);
  });

  test('a waiting mail is withdrawn when e-mail is switched off', async () => {
    const { server, owner, camera } = await createMailFixture();
    server.mailSender.isReachable = false;
    await receivePicture(server, camera, 'fox');

    await setAlertRule(server, owner, 'email', { enabled: false });
    server.mailSender.isReachable = true;
    await runDelayedJobs(server);

    expect(listAlertMails(server)).toEqual([]);
  });
});

test('a recipient that the relay rejects counts as a bounce', async () => {
  const { server, owner, camera } = await createMailFixture();
  server.mailSender.rejectedRecipients.add(owner.email);

  await receivePicture(server, camera, 'fox');

  expect(await fetchAlertSettings(server, owner)).toMatchObject({
    email: { enabled: false },
    hasEmailBounced: true,
  });
});

describe('the unsubscribe link', () => {
  let server;
  let owner;
  let url;

  beforeEach(async () => {
    const fixture = await createMailFixture();
    ({ server, owner } = fixture);
    await receivePicture(server, fixture.camera, 'fox');
    url = listAlertMails(server)[0].unsubscribeUrl;
  });

  test('only asks when it is opened', async () => {
    const response = await sendRequest(server, null, 'GET', url);

    expect(response.body).toContain('<form method="post"');
    expect(await isEmailEnabled(server, owner)).toBe(true);
  });

  test.each([
    ['application/x-www-form-urlencoded', 'List-Unsubscribe=One-Click'],
    ['application/x-www-form-urlencoded', ''],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--b--\r\n',
    ],
  ])('disables e-mail on a POST of %s (%#)', async (contentType, body) => {
    const response = await sendRequest(server, null, 'POST', url, body, { 'content-type': contentType });

    expect([response.statusCode, await isEmailEnabled(server, owner)]).toEqual([200, false]);
  });

  test('disables nothing with a wrong signature', async () => {
    const response = await sendRequest(server, null, 'POST', `${url}0`);

    expect([response.statusCode, await isEmailEnabled(server, owner)]).toEqual([404, true]);
  });
});
