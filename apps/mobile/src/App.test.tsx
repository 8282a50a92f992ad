import { screen } from '@testing-library/react-native';
import { SERVER_URL } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { pressButton } from '@trail-camera/test/app/interactions';
import { openLink, renderApp } from '@trail-camera/test/app/renderApp';

test('shows Onboarding without tabs to a user without locations', async () => {
  await renderApp({ server: installFakeServer({ locations: [], cameras: [] }) });

  expect(await screen.findByRole('button', { name: 'Add location' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test("opens a link on the server's host", async () => {
  await renderApp();

  await openLink(`${SERVER_URL}/account/privacy`);

  expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

test('goes back to the Gallery from the screen that a link launched', async () => {
  await renderApp({ path: 'account/licences' });

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Gallery' })).toBeSelected();
});

test('offers a way back when the screen that a link launched fails to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const server = installFakeServer();
  server.on('GET', '/account/deletion-preview', () => ({ ownedLocations: null }));
  await renderApp({ server, path: 'account/delete' });

  await pressButton('Back to the start');

  expect(await screen.findByRole('tab', { name: 'Gallery' })).toBeSelected();
  consoleError.mockRestore();
});

test('opens a link after sign-in also if the app was ended in between', async () => {
  const { server, services, unmount } = await renderApp({ path: 'account/licences', isSignedIn: false });
  server.on('POST', '/auth/magic-link/redeem', () => ({ token: 'session-token', user: server.user }));
  unmount();

  await renderApp({ server, services, path: 'sign-in/magic-token', isSignedIn: false });

  expect(await screen.findByRole('heading', { name: 'Licences and credits' })).toBeOnTheScreen();
});
