import { registerPushDevice } from '@trail-camera/test/server/alertFactories';
import { createUser, TEST_PASSWORD } from '@trail-camera/test/server/factories';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';
import { sendPushToUser } from './sendPushToUser';

const MESSAGE = { kind: 'share', title: 'Title', body: 'Body', deepLink: 'picture/1' };

let server;
let user;

beforeEach(async () => {
  server = await createTestServer();
  user = await createUser(server);
  await registerPushDevice(server, user, 'first-token');
});

async function listReachedTokens() {
  await sendPushToUser(server, user.id, MESSAGE);
  return server.pushSender.sentMessages.map((message) => message.device.token).toSorted();
}

test('reaches every phone on which the user is signed in', async () => {
  const session = await fetchBody(server, null, 'POST', '/api/auth/sign-in', {
    email: user.email,
    password: TEST_PASSWORD,
  });

  await registerPushDevice(server, session, 'second-token');

  expect(await listReachedTokens()).toEqual(['first-token', 'second-token']);
});

test('registering a token again keeps one device', async () => {
  await registerPushDevice(server, user, 'first-token');

  expect(await listReachedTokens()).toEqual(['first-token']);
});

test("a phone's new token replaces its old one", async () => {
  await registerPushDevice(server, user, 'renewed-token');

  expect(await listReachedTokens()).toEqual(['renewed-token']);
});

test('signing out removes the token', async () => {
  await fetchBody(server, user, 'POST', '/api/auth/sign-out');

  expect(await listReachedTokens()).toEqual([]);
});

test('a phone whose session expired gets no push', async () => {
  server.clock.advanceTime({ years: 2 });

  expect(await listReachedTokens()).toEqual([]);
});

test('a phone that changes accounts gets no push for the earlier one', async () => {
  await registerPushDevice(server, await createUser(server), 'first-token');

  expect(await listReachedTokens()).toEqual([]);
});

test('removes a token that the provider no longer knows', async () => {
  server.pushSender.invalidTokens.add('first-token');
  await sendPushToUser(server, user.id, MESSAGE);

  server.pushSender.invalidTokens.clear();

  expect(await listReachedTokens()).toEqual([]);
});

test('keeps the token when the provider is unreachable', async () => {
  server.pushSender.isReachable = false;
  await sendPushToUser(server, user.id, MESSAGE);

  server.pushSender.isReachable = true;

  expect(await listReachedTokens()).toEqual(['first-token']);
});

test('refuses a token that would change the request path', async () => {
  const response = await sendRequest(server, user, 'PUT', '/api/push-device', {
    platform: 'ios',
    token: '../other',
  });

  expect(response.statusCode).toBe(400);
});
