import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildLocation, buildPicture, buildUser } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { goOffline } from '@trail-camera/test/app/gallery';
import { fillField, pressButton, pressDialogButton } from '@trail-camera/test/app/interactions';
import { expectToast, openLink, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

function renderAccount(path: string, data = {}) {
  const server = installFakeServer(data);
  server.on('PATCH', '/account', ({ body }) => Object.assign(server.user, body));
  server.on('GET', '/account/password', () => ({ isCurrentPasswordRequired: true }));
  server.on('GET', '/account/deletion-preview', () => ({
    ownedLocations: [{ ...buildLocation(), partnerCount: 2 }],
  }));
  server.on('POST', '/account/email-verification', () => undefined);
  server.on('DELETE', '/account', () => undefined);
  return renderApp({ server, path });
}

describe('Profile', () => {
  test('names the time zone by its city', async () => {
    const server = installFakeServer({ user: buildUser({ timezone: 'Europe/Isle_of_Man' }) });

    await renderApp({ server, path: 'account/profile' });

    expect(await screen.findByText('Isle of Man')).toBeOnTheScreen();
  });

  test('shows a saved name on the Account tab', async () => {
    await renderAccount('account');
    await pressButton(/^Profile/);

    await fillField('Name', ' Anna Jäger ');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Profile: Anna Jäger,/ })).toBeOnTheScreen();
  });

  test('keeps an edit if the user declines to discard it', async () => {
    await renderAccount('account/profile');
    await fillField('Name', 'Anna Jäger');

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna Jäger');
  });

  test('resends the link for an unverified address', async () => {
    await renderAccount('account', { user: buildUser({ isEmailVerified: false }) });

    await pressButton('Send the link again');

    await expectToast('Link sent');
  });
});

describe('Password', () => {
  async function submitPasswordChange() {
    await fillField('Current password', 'correct horse');
    await fillField('New password', 'battery staple');
    await pressButton('Save password');
  }

  test('sends the current and the new password', async () => {
    const { server } = await renderAccount('account/password');
    server.on('PUT', '/account/password', () => server.user);

    await submitPasswordChange();

    await expectToast('Password saved');
    expect(server.findRequests('PUT', '/account/password')[0].body).toEqual({
      currentPassword: 'correct horse',
      newPassword: 'battery staple',
    });
  });

  test('says that the current password is wrong', async () => {
    const { server } = await renderAccount('account/password');
    server.on('PUT', '/account/password', () => errorResponse('wrong_password'));

    await submitPasswordChange();

    expect(await screen.findByRole('alert', { name: 'That password is wrong.' })).toBeOnTheScreen();
  });
});

describe('Language', () => {
  test('switches the app and reports the choice', async () => {
    const { server } = await renderAccount('account/language');

    await userEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));

    expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
    await waitFor(() => expect(server.user.language).toBe('de'));
  });

  test("reports the phone's time zone if the server has another", async () => {
    const { server } = await renderAccount('account', { user: buildUser({ timezone: 'Pacific/Chatham' }) });

    await waitFor(() => expect(server.user.timezone).toBe(buildUser().timezone));
  });
});

describe('Sign out', () => {
  test('returns to Sign-in and deletes the stored session', async () => {
    const { services } = await renderAccount('account');

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await services.secureStorage.getItem('session')).toBeNull();
  });

  test('warns of unsent changes', async () => {
    const app = await renderAccount('', { pictures: [buildPicture()] });
    await screen.findByRole('button', { name: 'Add to favourites' });
    await goOffline(app);
    await pressButton('Add to favourites');
    await openLink('trailcamera://account');

    await pressButton('Sign out');

    expect(await screen.findByText(/1 change has not been sent yet/)).toBeOnTheScreen();
  });
});

describe('Delete my data', () => {
  test('names the locations that partners lose', async () => {
    await renderAccount('account/delete');

    expect(await screen.findByText('2 partners lose access')).toBeOnTheScreen();
  });

  test('deletes nothing if the user cancels', async () => {
    const { server } = await renderAccount('account/delete');
    await screen.findByText('2 partners lose access');

    await pressButton('Delete my data');
    await pressDialogButton('Cancel');

    expect(server.findRequests('DELETE', '/account')).toEqual([]);
  });

  test('ends at Sign-in after the confirmation', async () => {
    await renderAccount('account/delete');
    await screen.findByText('2 partners lose access');

    await pressButton('Delete my data');
    await pressDialogButton('Delete for good');

    await expectToast('Your account has been deleted');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
