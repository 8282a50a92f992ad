import { randomUUID } from 'node:crypto';
import { screen, userEvent } from '@testing-library/react-native';
import { buildCamera, buildLocation } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { pressByRole } from '@trail-camera/test/app/gallery';
import { renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

const DEVICE_ID = 'TC4GK7M2XQ9D';
const PAIRINGS_PATH = `/locations/${buildLocation().id}/pairings`;
const PAIRED = { state: 'paired', camera: buildCamera({ name: 'Camera 1', kind: 'own' }) };

async function renderAddCamera(data = {}, path = 'add-camera') {
  const server = installFakeServer({ cameras: [], ...data });
  server.on('POST', PAIRINGS_PATH, () => ({ id: randomUUID(), state: 'pending', camera: null }));
  server.on('GET', '/pairings/:id', () => ({ state: 'pending', camera: null }));
  return renderApp({ path, server });
}

async function submitDeviceId(text = DEVICE_ID) {
  await userEvent.paste(await screen.findByLabelText('Device ID'), text);
  await pressByRole('button', 'Pair camera');
}

test('pairs with the typed id and the chosen SIM type', async () => {
  const { server } = await renderAddCamera();
  await pressByRole('radio', 'Other SIM');

  await submitDeviceId('tc4g k7m2-xq9d');

  expect(await screen.findByText('Pairing …')).toBeVisible();
  expect(server.findRequests('POST', PAIRINGS_PATH)).toMatchObject([
    { body: { name: 'Camera 1', deviceId: DEVICE_ID, simType: 'other' } },
  ]);
});

test('polls until the camera is paired', async () => {
  const { server } = await renderAddCamera();
  await submitDeviceId();
  await screen.findByText('Pairing …');

  server.on('GET', '/pairings/:id', () => PAIRED);

  expect(await screen.findByText('Camera 1 is paired')).toBeVisible();
});

test('a retry after the timeout pairs the camera', async () => {
  const { server } = await renderAddCamera();
  server.on('GET', '/pairings/:id', () => ({ state: 'timedOut', camera: null }));
  await submitDeviceId();
  await screen.findByText('The camera did not answer');
  server.on('GET', '/pairings/:id', () => PAIRED);

  await pressByRole('button', 'Try again');

  expect(await screen.findByText('Camera 1 is paired')).toBeVisible();
});

test('the form keeps its input after a timeout', async () => {
  const { server } = await renderAddCamera();
  server.on('GET', '/pairings/:id', () => errorResponse('not_found'));
  await submitDeviceId();

  await pressByRole('button', 'Change details');

  expect(await screen.findByLabelText('Device ID')).toHaveDisplayValue(DEVICE_ID);
});

test('refuses an incomplete id without a request', async () => {
  const { server } = await renderAddCamera();

  await submitDeviceId('TC4G');

  expect(await screen.findByText('A device ID has 12 letters and digits.')).toBeVisible();
  expect(server.findRequests('POST', PAIRINGS_PATH)).toEqual([]);
});

test.each([
  ['device_unknown', /no camera with this ID/],
  ['device_taken', /already paired/],
  ['device_backend_unavailable', /cannot be reached right now/],
] as const)('explains the refusal %s', async (code, expectedText) => {
  const { server } = await renderAddCamera();
  server.on('POST', PAIRINGS_PATH, () => errorResponse(code));

  await submitDeviceId();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a scanned code fills in the device id', async () => {
  const { services } = await renderAddCamera();
  await pressByRole('button', 'Scan QR code');

  await services.qrScanner.scanCode(DEVICE_ID);

  expect(screen.getByLabelText('Device ID')).toHaveDisplayValue('TC4G-K7M2-XQ9D');
});

test('says so if a scanned code is no device id', async () => {
  const { services } = await renderAddCamera();
  await pressByRole('button', 'Scan QR code');

  await services.qrScanner.scanCode('https://example.org');

  expect(screen.getByText('That is not the QR code of a 4G mini camera.')).toBeVisible();
});

test('offers the system settings if the camera permission is refused', async () => {
  const { services } = await renderAddCamera();
  services.qrScanner.isPermissionGranted = false;

  await pressByRole('button', 'Scan QR code');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('adds a camera without a modem at the given location and offers the import', async () => {
  const meadow = buildLocation({ id: randomUUID(), name: 'Meadow' });
  const { server } = await renderAddCamera(
    { locations: [buildLocation(), meadow] },
    `add-camera?locationId=${meadow.id}`,
  );
  server.on('POST', `/locations/${meadow.id}/cameras`, () =>
    buildCamera({ kind: 'manual', locationId: meadow.id }),
  );
  await pressByRole('radio', 'No modem');

  await pressByRole('button', 'Add camera');

  expect(await screen.findByRole('button', { name: 'Import pictures' })).toBeVisible();
});

test('asks for a location first if the user manages none', async () => {
  await renderAddCamera({ locations: [buildLocation({ role: 'viewer' })] });

  expect(await screen.findByText('Add a location first')).toBeVisible();
});
