import { screen } from '@testing-library/react-native';
import { LIVE_CLOSE_UNAUTHENTICATED } from '@trail-camera/contract/liveEvents';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { fillField, pressButton } from '@trail-camera/test/app/interactions';
import { openLink, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

async function renderSignedOut(options = {}) {
  const server = installFakeServer();
  const session = { token: 'token', user: server.user };
  server.on('POST', '/auth/sign-in', () => session);
  server.on('POST', '/auth/register', () => session);
  server.on('POST', '/auth/magic-link', () => undefined);
  server.on('POST', '/auth/magic-link/redeem', () => ({ ...session, isPasswordRevoked: false }));
  server.on('GET', '/account/password', () => ({ isCurrentPasswordRequired: false }));
  await renderApp({ server, isSignedIn: false, ...options });
  return server;
}

async function submitCredentials(buttonName: string, password = 'correct horse') {
  await fillField('E-mail', ' Anna@Example.org ');
  await fillField('Password', password);
  await pressButton(buttonName);
}

describe('Sign-in', () => {
  test('leads to the Gallery', async () => {
    await renderSignedOut();

    await submitCredentials('Sign in');

    expect(await screen.findByRole('tab', { name: 'Gallery' })).toBeSelected();
  });

  test('continues to the link that was opened while signed out', async () => {
    await renderSignedOut({ path: 'account/language' });

    await submitCredentials('Sign in');

    expect(await screen.findByRole('heading', { name: 'Language' })).toBeOnTheScreen();
  });

  test.each([
    ['wrong_credentials', 'E-mail or password is wrong.'],
    ['rate_limited', 'Too many attempts. Try again in a few minutes.'],
    ['internal_error', 'Sign-in unavailable, try again'],
  ])('explains the error %s and keeps the input', async (code, expectedText) => {
    const server = await renderSignedOut();
    server.on('POST', '/auth/sign-in', () => errorResponse(code));

    await submitCredentials('Sign in');

    expect(await screen.findByRole('alert', { name: expectedText })).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  test('says that it is unavailable without a connection', async () => {
    const server = await renderSignedOut();
    server.isReachable = false;

    await submitCredentials('Sign in');

    expect(await screen.findByText('Sign-in unavailable, try again')).toBeOnTheScreen();
  });

  test('is skipped with a stored session while the server is unreachable', async () => {
    const server = installFakeServer();
    server.isReachable = false;

    await renderApp({ server });

    expect(await screen.findByRole('tab', { name: 'Gallery' })).toBeSelected();
  });

  test('says so when the session has expired', async () => {
    const server = installFakeServer();
    server.on('GET', '/account', () => errorResponse('unauthenticated'));

    await renderApp({ server });

    expect(await screen.findByText('Your session has ended. Please sign in again.')).toBeOnTheScreen();
  });
});

describe('Register', () => {
  test("sends the normalised address with the phone's language", async () => {
    const server = await renderSignedOut({ path: 'register', phoneLanguage: 'de' });

    await fillField('E-Mail', ' Anna@Example.org ');
    await fillField('Passwort', 'correct horse');
    await pressButton('Registrieren');

    expect(server.findRequests('POST', '/auth/register')).toMatchObject([
      { body: { email: 'anna@example.org', language: 'de' } },
    ]);
  });

  test('refuses a short password without a request', async () => {
    const server = await renderSignedOut({ path: 'register' });

    await submitCredentials('Create account', 'short');

    expect(await screen.findByRole('alert', { name: 'Use at least 8 characters.' })).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('says that an address is taken', async () => {
    const server = await renderSignedOut({ path: 'register' });
    server.on('POST', '/auth/register', () => errorResponse('email_taken'));

    await submitCredentials('Create account');

    expect(await screen.findByRole('alert', { name: /already an account/ })).toBeOnTheScreen();
  });
});

describe('a magic link', () => {
  test('is requested with the address alone', async () => {
    await renderSignedOut();

    await fillField('E-mail', 'anna@example.org');
    await pressButton('E-mail me a sign-in link');

    expect(await screen.findByText(/We sent a sign-in link to anna@example.org/)).toBeOnTheScreen();
  });

  test('signs in when it is opened', async () => {
    await renderSignedOut({ path: 'sign-in/abc' });

    expect(await screen.findByRole('tab', { name: 'Gallery' })).toBeSelected();
  });

  test('says that it has expired', async () => {
    const server = await renderSignedOut();
    server.on('POST', '/auth/magic-link/redeem', () => errorResponse('link_invalid'));

    await openLink('trailcamera://sign-in/abc');

    expect(await screen.findByRole('heading', { name: 'Link no longer valid' })).toBeOnTheScreen();
  });

  test('asks for a new password after the earlier one was revoked', async () => {
    const server = await renderSignedOut();
    server.on('POST', '/auth/magic-link/redeem', () => ({
      token: 'token',
      user: server.user,
      isPasswordRevoked: true,
    }));

    await openLink('trailcamera://sign-in/abc');

    expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
  });

  test('for a forgotten password leads to the Password screen', async () => {
    const server = await renderSignedOut();
    server.on('POST', '/auth/sign-in', () => errorResponse('wrong_credentials'));
    await submitCredentials('Sign in');
    await pressButton('Forgot your password?');

    await openLink('trailcamera://sign-in/abc');

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  });

  test('signs in although the end of the earlier session is reported before the response', async () => {
    const { server } = await renderApp({ path: 'sign-in/abc' });
    server.on('POST', '/auth/magic-link/redeem', () => {
      server.sockets.at(-1).close(LIVE_CLOSE_UNAUTHENTICATED);
      return { token: 'new-token', user: server.user, isPasswordRevoked: true };
    });
    server.on('GET', '/account/password', () => ({ isCurrentPasswordRequired: false }));

    await pressButton('Continue');

    expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
  });

  test('ends the session that it replaces', async () => {
    const { server } = await renderApp({ path: 'sign-in/abc' });
    server.on('POST', '/auth/magic-link/redeem', () => ({
      token: 'new-token',
      user: server.user,
      isPasswordRevoked: false,
    }));

    await pressButton('Continue');

    const [signOutRequest] = server.findRequests('POST', '/auth/sign-out');
    expect(signOutRequest.headers.get('authorization')).toBe('Bearer session-token');
  });

  test('does not replace a session without a question', async () => {
    const { server } = await renderApp({ path: 'sign-in/abc' });

    expect(await screen.findByRole('heading', { name: 'Continue with this link?' })).toBeOnTheScreen();
    expect(server.findRequests('POST', '/auth/magic-link/redeem')).toEqual([]);
  });
});

test('a verification link confirms the address', async () => {
  const server = installFakeServer();
  server.on('POST', '/account/email-verification/confirm', () => undefined);

  await renderApp({ server, path: 'verify-email/abc' });

  expect(await screen.findByRole('heading', { name: 'Address confirmed' })).toBeOnTheScreen();
});
