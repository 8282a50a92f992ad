import { signIn, signInWithMagicLink, verifyEmail } from '@trail-camera/test/server/accountFactories';
import { createUser, TEST_PASSWORD } from '@trail-camera/test/server/factories';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer, type TestServer } from '@trail-camera/test/server/testServer';

const NEW_PASSWORD = 'battery staple';

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
});

function changePassword(session, currentPassword?: string) {
  return sendRequest(server, session, 'PUT', '/api/account/password', {
    currentPassword,
    newPassword: NEW_PASSWORD,
  });
}

/** Returns a magic-link session of an account that has a password. */
async function createRecoverySession() {
  const user = await createUser(server);
  await verifyEmail(server, user);
  return signInWithMagicLink(server, user.email);
}

test('replaces the password', async () => {
  const user = await createUser(server);

  await changePassword(user, TEST_PASSWORD);

  expect((await signIn(server, user.email, NEW_PASSWORD)).statusCode).toBe(200);
  expect((await signIn(server, user.email, TEST_PASSWORD)).statusCode).toBe(401);
});

test.each([['wrong'], [undefined]])('refuses the current password %p', async (currentPassword) => {
  const { body } = await changePassword(await createUser(server), currentPassword);

  expect(body.code).toBe('wrong_password');
});

test('ends every session but its own', async () => {
  const user = await createUser(server);
  const { body: otherSession } = await signIn(server, user.email, TEST_PASSWORD);

  await changePassword(user, TEST_PASSWORD);

  expect((await sendRequest(server, otherSession, 'GET', '/api/account')).statusCode).toBe(401);
  expect((await sendRequest(server, user, 'GET', '/api/account')).statusCode).toBe(200);
});

test('needs no current password after a magic-link sign-in', async () => {
  const { statusCode } = await changePassword(await createRecoverySession());

  expect(statusCode).toBe(200);
});

test('needs the current password 30 minutes after a magic-link sign-in', async () => {
  const session = await createRecoverySession();

  server.clock.advanceTime({ minutes: 30 });

  expect(await fetchBody(server, session, 'GET', '/api/account/password')).toEqual({
    isCurrentPasswordRequired: true,
  });
});

test('allows one change without the current password per magic link', async () => {
  const session = await createRecoverySession();
  await changePassword(session);

  const { body } = await changePassword(session);

  expect(body.code).toBe('wrong_password');
});

test('sets a first password at any time', async () => {
  const session = await signInWithMagicLink(server, 'anna@example.com');
  server.clock.advanceTime({ days: 2 });

  const { body } = await changePassword(session);

  expect(body.hasPassword).toBe(true);
});
