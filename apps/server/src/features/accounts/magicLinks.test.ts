import {
  redeemMagicLink,
  repeatConcurrently,
  requestMagicLink,
  signIn,
  signInWithMagicLink,
  verifyEmail,
} from '@trail-camera/test/server/accountFactories';
import { createUser, TEST_PASSWORD } from '@trail-camera/test/server/factories';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { findStoredData } from '@trail-camera/test/server/storedData';
import { createTestServer, type TestServer } from '@trail-camera/test/server/testServer';
import { MAGIC_LINK_LIMIT } from './rateLimits';

const EMAIL = 'anna@example.com';

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
});

test('registers an unknown address as verified and without a password', async () => {
  const token = await requestMagicLink(server, EMAIL, { language: 'de', timezone: 'Europe/Vienna' });

  const { body } = await redeemMagicLink(server, token);

  expect(body).toMatchObject({
    isPasswordRevoked: false,
    user: {
      email: EMAIL,
      language: 'de',
      timezone: 'Europe/Vienna',
      isEmailVerified: true,
      hasPassword: false,
    },
  });
});

test('mails the link in the requested language', async () => {
  await requestMagicLink(server, EMAIL, { language: 'de' });

  expect(server.mailSender.sentMails).toMatchObject([{ to: EMAIL, subject: 'Dein Anmeldelink' }]);
});

test('keeps the password of a verified account', async () => {
  const user = await createUser(server);
  await verifyEmail(server, user);

  const session = await signInWithMagicLink(server, user.email);

  expect(session).toMatchObject({ isPasswordRevoked: false, user: { id: user.id, hasPassword: true } });
});

test('revokes the password of an unverified account', async () => {
  const { email } = await createUser(server);

  const session = await signInWithMagicLink(server, email);

  expect(session.isPasswordRevoked).toBe(true);
  expect((await signIn(server, email, TEST_PASSWORD)).statusCode).toBe(401);
});

test('revokes the sessions of an unverified account', async () => {
  const stranger = await createUser(server);

  await signInWithMagicLink(server, stranger.email);

  expect((await sendRequest(server, stranger, 'GET', '/api/account')).statusCode).toBe(401);
});

test('works once, also for simultaneous requests', async () => {
  const token = await requestMagicLink(server, EMAIL);

  const responses = await repeatConcurrently(3, () => redeemMagicLink(server, token));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 410, 410]);
});

test.each([
  [14, 200],
  [15, 410],
])('after %i minutes answers %i', async (minutes, expectedStatusCode) => {
  const token = await requestMagicLink(server, EMAIL);
  server.clock.advanceTime({ minutes });

  const { statusCode } = await redeemMagicLink(server, token);

  expect(statusCode).toBe(expectedStatusCode);
});

test('stays valid after a mail scanner opens it', async () => {
  const token = await requestMagicLink(server, EMAIL);
  await fetchBody(server, null, 'GET', `/sign-in/${token}`);

  const { statusCode } = await redeemMagicLink(server, token);

  expect(statusCode).toBe(200);
});

test('stores only a hash of the token', async () => {
  const token = await requestMagicLink(server, EMAIL);

  expect(await findStoredData(server, [token])).toEqual([]);
});

test('reports an unreachable mail relay', async () => {
  server.mailSender.isReachable = false;

  const { body } = await sendRequest(server, null, 'POST', '/api/auth/magic-link', { email: EMAIL });

  expect(body.code).toBe('mail_unavailable');
});

test('limits the mails to one address', async () => {
  await repeatConcurrently(MAGIC_LINK_LIMIT.maxCountPerAccount + 2, () =>
    sendRequest(server, null, 'POST', '/api/auth/magic-link', { email: EMAIL }),
  );

  expect(server.mailSender.sentMails).toHaveLength(MAGIC_LINK_LIMIT.maxCountPerAccount);
});
