import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildCamera, buildLocation, getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { emitEvent, goOffline, pressByRole } from '@trail-camera/test/app/gallery';
import { expectToast, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

const camera = buildCamera({ kind: 'own', deviceId: 'TC4GK7M2XQ9D', simType: 'own' });
const SETTINGS_PATH = `/cameras/${camera.id}/settings`;
const VALUES = { mode: 'both', sensitivity: 'low', imageSizeMp: 8, intervalSec: 45 };

const buildSettings = (state: string) => ({ ...VALUES, state, requestedAt: getTimestamp(1500) });

function renderSettings(state = 'applied', data = {}) {
  const server = installFakeServer({ cameras: [camera], ...data });
  server.on('GET', '/cameras/:id/status-history', () => []);
  server.on('GET', SETTINGS_PATH, () => buildSettings(state));
  server.on('PUT', SETTINGS_PATH, () => buildSettings('pending'));
  return renderApp({ path: `camera/${camera.id}`, server });
}

async function saveInterval(text: string) {
  await userEvent.paste(await screen.findByLabelText('Interval'), text);
  await pressByRole('button', 'Save settings');
}

function expectSavedValues(server, expectedValues) {
  return waitFor(() =>
    expect(server.findRequests('PUT', SETTINGS_PATH)).toMatchObject([{ body: expectedValues }]),
  );
}

test('saves the chosen values', async () => {
  const { server } = await renderSettings();
  await pressByRole('radio', '12 MP');

  await saveInterval(' 1 800');

  await expectSavedValues(server, { ...VALUES, imageSizeMp: 12, intervalSec: 1800 });
});

test('confirms that the settings were sent', async () => {
  await renderSettings();

  await saveInterval('30');

  await expectToast('Sent to the camera');
});

test.each(['3601', '7,5', ''])('refuses the interval %j with the range', async (text) => {
  const { server } = await renderSettings();

  await saveInterval(text);

  expect(await screen.findByText(/^Enter 5 to 3600 seconds/)).toBeVisible();
  expect(server.findRequests('PUT', SETTINGS_PATH)).toEqual([]);
});

test("the camera's confirmation keeps what is being typed", async () => {
  const { server } = await renderSettings('pending');
  await userEvent.paste(await screen.findByLabelText('Interval'), '90');
  server.on('GET', SETTINGS_PATH, () => buildSettings('applied'));

  await emitEvent(server, { type: 'resource.changed', resource: 'cameraSettings' });

  await screen.findByText('Applied');
  expect(screen.getByLabelText('Interval')).toHaveDisplayValue('90');
});

test('failed settings can be sent again', async () => {
  const { server } = await renderSettings('failed');

  await pressByRole('button', 'Send again');

  await expectSavedValues(server, VALUES);
});

test('says so if the device backend is down', async () => {
  const { server } = await renderSettings();
  server.on('PUT', SETTINGS_PATH, () => errorResponse('device_backend_unavailable'));

  await saveInterval('30');

  expect(await screen.findByText(/Cameras cannot be reached right now/)).toBeVisible();
});

test('saving is not offered offline', async () => {
  const app = await renderSettings();
  await screen.findByLabelText('Save settings');

  await goOffline(app);

  expect(screen.getByText('Changing settings needs a connection.')).toBeVisible();
  expect(screen.queryByLabelText('Save settings')).toBeNull();
});

test('a viewer sees the values without controls', async () => {
  await renderSettings('applied', { locations: [buildLocation({ role: 'viewer' })] });

  expect(await screen.findByText('45 s')).toBeVisible();
  expect(screen.queryByLabelText('Save settings')).toBeNull();
});
