import { screen, waitFor } from '@testing-library/react-native';
import { getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { emitEvent, pressByRole } from '@trail-camera/test/app/gallery';
import { renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';
import { Linking } from 'react-native';

const READY_STATUS = {
  state: 'ready',
  requestedAt: getTimestamp(5),
  expiresAt: getTimestamp(-10_000),
  pictureCount: 1200,
  sizeBytes: 1.5 * 1024 ** 3,
  url: 'http://server.test/old',
};

async function renderExport(status) {
  const server = installFakeServer();
  server.on('GET', '/export', () => status);
  await renderApp({ server, path: 'export' });
  return server;
}

test('shows the export as soon as the server announces it', async () => {
  const server = await renderExport({ state: 'preparing' });
  await screen.findByText('Your export is being prepared');
  server.on('GET', '/export', () => READY_STATUS);

  await emitEvent(server, { type: 'resource.changed', resource: 'export' });

  expect(await screen.findByText('1,200 pictures · 1.5 GB')).toBeOnTheScreen();
});

test('downloads from a fresh URL', async () => {
  const server = await renderExport(READY_STATUS);
  await screen.findByText('Your export is ready');
  server.on('GET', '/export', () => ({ ...READY_STATUS, url: 'http://server.test/new' }));

  await pressByRole('button', 'Download ZIP');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('http://server.test/new'));
});

test('says why a request was refused', async () => {
  const server = await renderExport({ state: 'none' });
  server.on('POST', '/export', () => errorResponse('rate_limited'));

  await pressByRole('button', 'Create export');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

test('offers a new attempt after a failed export', async () => {
  await renderExport({ state: 'failed' });

  expect(await screen.findByText('The export did not work')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create export' })).toBeEnabled();
});
