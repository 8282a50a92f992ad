import { repeatConcurrently, signIn } from '@trail-camera/test/server/accountFactories';
import { createUser, TEST_PASSWORD } from '@trail-camera/test/server/factories';
import { sendRequest } from '@trail-camera/test/server/requests';
import { findStoredData } from '@trail-camera/test/server/storedData';
import { createTestServer, type TestServer } from '@trail-camera/test/server/testServer';
import { SIGN_IN_LIMIT } from './rateLimits';

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
});

function register(overrides = {}) {
  const registration = { email: 'anna@example.com', password: TEST_PASSWORD, ...overrides };
  return sendRequest(server, null, 'POST', '/api/auth/register', registration);
}

describe('registration', () => {
  test('starts a session for the new account', async () => {
    const { body: session } = await register({ language: 'de' });

    const { body: user } = await sendRequest(server, session, 'GET', '/api/account');

    expect(user).toMatchObject({
      email: 'anna@example.com',
      displayName: 'anna',
      language: 'de',
      isEmailVerified: false,
    });
  });

  test('refuses a password of 7 characters', async () => {
    const { body } = await register({ password: '1234567' });

    expect(body).toMatchObject({ code: 'invalid_request', message: expect.stringContaining('password') });
  });

  test('refuses a taken address in another case', async () => {
    await register();

    const { body } = await register({ email: ' ANNA@example.com ' });

    expect(body.code).toBe('email_taken');
  });

  test('stores neither the password nor the session token', async () => {
    const { body: session } = await register();

    expect(await findStoredData(server, [TEST_PASSWORD, session.token])).toEqual([]);
  });
});

describe('sign-in', () => {
  test('ignores case and spaces in the address', async () => {
    const user = await createUser(server);

    const { body } = await signIn(server, ` ${user.email.toUpperCase()} `, TEST_PASSWORD);

    expect(body.user.id).toBe(user.id);
  });

  test('accepts a decomposed umlaut for a composed one', async () => {
    const user = await createUser(server, { password: 'J\u00e4gerlatein' });

    const { statusCode } = await signIn(server, user.email, 'Ja\u0308gerlatein');

    expect(statusCode).toBe(200);
  });

  test('answers a wrong password like an unknown address', async () => {
    const user = await createUser(server);

    const wrongPasswordResponse = await signIn(server, user.email, 'wrong');
    const unknownAddressResponse = await signIn(server, 'nobody@example.com', 'wrong');

    expect(wrongPasswordResponse.body.code).toBe('wrong_credentials');
    expect(unknownAddressResponse.body).toEqual(wrongPasswordResponse.body);
  });

  test('refuses even the right password after too many failures, naming the limit', async () => {
    const user = await createUser(server);
    await repeatConcurrently(SIGN_IN_LIMIT.maxCountPerAccount, () => signIn(server, user.email, 'wrong'));

    const { statusCode, body } = await signIn(server, user.email, TEST_PASSWORD);

    expect(statusCode).toBe(429);
    expect(body.message).toBe('sign-in per account allows 10 attempts in 900 seconds');
  });

  test('resets the failure count after a success', async () => {
    const user = await createUser(server);
    await repeatConcurrently(SIGN_IN_LIMIT.maxCountPerAccount - 1, () => signIn(server, user.email, 'wrong'));
    await signIn(server, user.email, TEST_PASSWORD);

    const { statusCode } = await signIn(server, user.email, TEST_PASSWORD);

    expect(statusCode).toBe(200);
  });

  test('limits one client address across accounts', async () => {
    await repeatConcurrently(SIGN_IN_LIMIT.maxCountPerClientAddress, (index) =>
      signIn(server, `hunter-${index}@example.com`, 'wrong'),
    );

    const { body } = await signIn(server, 'another@example.com', 'wrong');

    expect(body).toMatchObject({ code: 'rate_limited', message: expect.stringContaining('client address') });
  });
});
