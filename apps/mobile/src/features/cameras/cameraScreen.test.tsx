import { randomUUID } from 'node:crypto';
import { screen, userEvent } from '@testing-library/react-native';
import { buildCamera, buildLocation, getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { emitEvent, goOffline, pressByRole } from '@trail-camera/test/app/gallery';
import { expectToast, findConfirmDialog, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

const camera = buildCamera({ batteryPct: 60, signalBars: 4 });
const meadow = buildLocation({ id: randomUUID(), name: 'Meadow' });
const path = `camera/${camera.id}`;
const HISTORY = [
  { reportedAt: getTimestamp(5000), batteryPct: 90, signalBars: 2, sdUsedMb: null, sdTotalMb: null },
  { reportedAt: getTimestamp(5), batteryPct: 60, signalBars: 4, sdUsedMb: null, sdTotalMb: null },
];

function installServer(data = {}) {
  const server = installFakeServer({ cameras: [camera], locations: [buildLocation(), meadow], ...data });
  server.on('GET', '/cameras/:id/status-history', () => HISTORY);
  return server;
}

test('charts the chosen value', async () => {
  await renderApp({ path, server: installServer() });

  await pressByRole('radio', 'Signal');

  expect(await screen.findByLabelText(/^Signal: 2 of 5 on .*, now 4 of 5$/)).toBeVisible();
});

test('says so if the camera never sent the chosen value', async () => {
  await renderApp({ path, server: installServer() });

  await pressByRole('radio', 'SD card');

  expect(await screen.findByText('This camera has not sent this value so far.')).toBeVisible();
});

test('shows the stored history after a restart without a connection', async () => {
  const app = await renderApp({ path, server: installServer() });
  await screen.findByLabelText(/^Battery: 90/);
  await goOffline(app);
  app.unmount();

  await renderApp({ ...app, path });

  expect(await screen.findByLabelText(/^Battery: 90/)).toBeVisible();
});

test('says so when a partner removes the camera', async () => {
  const { server } = await renderApp({ path, server: installServer() });
  await screen.findByLabelText(/^Battery: 90/);

  await emitEvent(server, { type: 'camera.deleted', cameraId: camera.id });

  expect(await screen.findByText('This camera is gone')).toBeVisible();
});

test('a viewer has no menu', async () => {
  await renderApp({ path, server: installServer({ locations: [buildLocation({ role: 'viewer' })] }) });

  await screen.findByText('Forest edge');

  expect(screen.queryByLabelText('More')).toBeNull();
});

test('removes the camera after saying that its pictures stay', async () => {
  const { server } = await renderApp({ path, server: installServer() });
  server.on('DELETE', '/cameras/:id', () => undefined);
  await pressByRole('button', 'More');
  await pressByRole('button', 'Remove camera');
  const dialog = await findConfirmDialog();
  expect(dialog.getByText(/Its pictures stay/)).toBeVisible();

  await userEvent.press(dialog.getByRole('button', { name: 'Remove' }));

  await expectToast('Camera removed');
  expect(server.findRequests('DELETE', `/cameras/${camera.id}`)).toHaveLength(1);
});

describe('editing', () => {
  test('the owner renames and moves the camera', async () => {
    const { server } = await renderApp({ path: `${path}/edit`, server: installServer() });
    server.on('PATCH', '/cameras/:id', () => camera);
    await userEvent.paste(await screen.findByLabelText('Name'), ' Young beech');
    await pressByRole('radio', 'Meadow');

    await pressByRole('button', 'Save');

    await expectToast('Saved');
    expect(server.findRequests('PATCH', `/cameras/${camera.id}`)).toMatchObject([
      { body: { name: 'Young beech', locationId: meadow.id } },
    ]);
  });

  test('a manager is not offered to move it', async () => {
    const locations = [buildLocation({ role: 'manager' }), meadow, buildLocation({ id: randomUUID() })];
    await renderApp({ path: `${path}/edit`, server: installServer({ locations }) });

    await screen.findByLabelText('Name');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('a refusal is shown and keeps the input', async () => {
    const { server } = await renderApp({ path: `${path}/edit`, server: installServer() });
    server.on('PATCH', '/cameras/:id', () => errorResponse('forbidden'));
    await userEvent.paste(await screen.findByLabelText('Name'), 'Young beech');

    await pressByRole('button', 'Save');

    expect(await screen.findByText(/does not allow that/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Young beech');
  });
});
