import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildLocation, getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { emitEvent, pressByRole } from '@trail-camera/test/app/gallery';
import { expectToast, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse, neverRespond } from '@trail-camera/test/app/responses';

const LOCATION = buildLocation();
const INVITE_URL = 'https://app.example.com/invite/Ab3_x-9';
const EXPIRES_AT = getTimestamp(-7 * 24 * 60);

describe('creating an invite', () => {
  async function renderInviteScreen() {
    const server = installFakeServer();
    const openInvites = [];
    server.on('GET', '/locations/:locationId/invites', () => openInvites);
    server.on('POST', '/locations/:locationId/invites', ({ body }) => {
      openInvites.push({ id: 'invite', url: INVITE_URL, expiresAt: EXPIRES_AT, ...body });
      return openInvites.at(-1);
    });
    return { ...(await renderApp({ path: `location/${LOCATION.id}/invite`, server })), openInvites };
  }

  test('uses the chosen role', async () => {
    const { openInvites } = await renderInviteScreen();

    await pressByRole('radio', /Manager/);
    await pressByRole('button', 'Create invite');

    await screen.findByLabelText('QR code of the invite');
    expect(openInvites).toMatchObject([{ role: 'manager' }]);
  });

  test("never shows one role's code under the other role", async () => {
    await renderInviteScreen();
    await pressByRole('button', 'Create invite');
    await screen.findByLabelText('QR code of the invite');

    await pressByRole('radio', /Manager/);

    expect(screen.queryByLabelText('QR code of the invite')).toBeNull();
  });

  test('shares the link', async () => {
    const { services } = await renderInviteScreen();
    await pressByRole('button', 'Create invite');

    await pressByRole('button', 'Share link');

    expect(services.systemShare.sharedTexts).toEqual([expect.stringContaining(INVITE_URL)]);
  });

  test('keeps the code when a list from before its creation arrives late', async () => {
    const { server } = await renderInviteScreen();
    let answerStaleRequest;
    server.on(
      'GET',
      '/locations/:locationId/invites',
      () => new Promise((resolve) => (answerStaleRequest = resolve)),
    );
    await emitEvent(server, { type: 'resource.changed', resource: 'invites' });
    await pressByRole('button', 'Create invite');
    await screen.findByLabelText('QR code of the invite');
    server.on('GET', '/locations/:locationId/invites', neverRespond);

    answerStaleRequest([]);

    await waitFor(() =>
      expect(server.findRequests('GET', `/locations/${LOCATION.id}/invites`)).toHaveLength(3),
    );
    expect(await screen.findByLabelText('QR code of the invite')).toBeOnTheScreen();
  });

  test('removes the code once it is used', async () => {
    const { server, openInvites } = await renderInviteScreen();
    await pressByRole('button', 'Create invite');
    await screen.findByLabelText('QR code of the invite');

    openInvites.pop();
    await emitEvent(server, { type: 'resource.changed', resource: 'invites' });

    expect(await screen.findByText('This invite has been used or revoked.')).toBeOnTheScreen();
  });
});

describe('accepting an invite', () => {
  function renderRecipient(path: string, isSignedIn = true) {
    const server = installFakeServer({ locations: [], cameras: [] });
    server.on('POST', '/invites/preview', () => ({
      locationId: LOCATION.id,
      locationName: LOCATION.name,
      inviterName: 'Jonas',
      role: 'viewer',
      expiresAt: EXPIRES_AT,
    }));
    server.on('POST', '/invites/accept', () => ({ ...LOCATION, role: 'viewer' }));
    return renderApp({ path, server, isSignedIn });
  }

  test('finds the token in a pasted message', async () => {
    const { server } = await renderRecipient('scan-invite');
    await userEvent.paste(
      await screen.findByLabelText('Or paste the invite link'),
      `Join me: ${INVITE_URL}.`,
    );

    await pressByRole('button', 'Open invite');

    await screen.findByText('Jonas invites you to');
    expect(server.findRequests('POST', '/invites/preview')[0].body).toEqual({ token: 'Ab3_x-9' });
  });

  test('refuses pasted text without a link', async () => {
    await renderRecipient('scan-invite');
    await userEvent.paste(await screen.findByLabelText('Or paste the invite link'), 'Forest edge');

    await pressByRole('button', 'Open invite');

    expect(await screen.findByText(/^This is not an invite link/)).toBeOnTheScreen();
  });

  test("refuses a camera's QR code", async () => {
    const { services } = await renderRecipient('scan-invite');

    await services.qrScanner.scanCode('TC4GK7M2XQ9D');

    await expectToast('This QR code is not an invite.');
  });

  test('lands on the location', async () => {
    await renderRecipient('invite/token');

    await pressByRole('button', 'Accept invite');

    expect(await screen.findByText('Shared with you as a viewer')).toBeOnTheScreen();
  });

  test.each([
    ['already_member', 'You already belong to Forest edge'],
    ['invite_invalid', 'Invite no longer valid'],
    ['rate_limited', 'Too many attempts. Try again in a few minutes.'],
  ] as const)('explains the refusal %s', async (code, expectedText) => {
    const { server } = await renderRecipient('invite/token');
    server.on('POST', '/invites/accept', () => errorResponse(code));

    await pressByRole('button', 'Accept invite');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the offer to a user who is signed out', async () => {
    await renderRecipient('invite/token', false);

    expect(await screen.findByRole('heading', { name: 'Forest edge' })).toBeOnTheScreen();
    expect(screen.getByText('Sign in or create an account to accept.')).toBeOnTheScreen();
  });
});
