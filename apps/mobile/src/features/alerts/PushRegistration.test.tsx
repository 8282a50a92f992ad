import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPicture } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { createFakeServices } from '@trail-camera/test/app/fakeServices';
import { findConfirmDialog, renderApp } from '@trail-camera/test/app/renderApp';

const PROMPT_TITLE = 'Know it as it happens';

async function renderWithPush(pushState, serverData = {}) {
  const services = await createFakeServices();
  Object.assign(services.push, pushState);
  return renderApp({ services, server: installFakeServer(serverData) });
}

test('registers the token of a signed-in phone', async () => {
  const { server, services } = await renderApp();

  await waitFor(() =>
    expect(server.findRequests('PUT', '/push-device')[0]?.body).toEqual(services.push.device),
  );
});

test('gives up the token at sign-out', async () => {
  const { services } = await renderApp({ path: 'account' });

  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await userEvent.press((await findConfirmDialog()).getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(services.push.unregister).toHaveBeenCalled());
});

test('keeps the token when the app closes', async () => {
  const { services, unmount } = await renderApp();

  unmount();

  expect(services.push.unregister).not.toHaveBeenCalled();
});

test('opens the picture of the push that started the app', async () => {
  const picture = buildPicture();

  const { server } = await renderWithPush({ launchLink: `picture/${picture.id}` }, { pictures: [picture] });

  await waitFor(() => expect(server.findRequests('GET', `/pictures/${picture.id}`)).not.toEqual([]));
});

test('opens the camera of a warning that is tapped while the app runs', async () => {
  const { server, services } = await renderApp();

  act(() => services.push.tapPush(`camera/${server.cameras[0].id}`));

  expect(await screen.findByRole('heading', { name: 'Old oak' })).toBeOnTheScreen();
});

test('asks the system for permission after the explanation is accepted', async () => {
  const { services } = await renderWithPush({ permission: 'requestable' });

  await userEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));

  expect(services.push.requestPermission).toHaveBeenCalled();
});

test('does not ask a user without a camera', async () => {
  await renderWithPush({ permission: 'requestable' }, { cameras: [] });

  await screen.findByText('No pictures yet');
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test('does not ask again after "Not now"', async () => {
  const { server, services, unmount } = await renderWithPush({ permission: 'requestable' });
  await userEvent.press(await screen.findByRole('button', { name: 'Not now' }));
  unmount();

  await renderApp({ server, services });

  await screen.findByText('No pictures yet');
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});
