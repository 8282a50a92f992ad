import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildLocation } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { pressByRole } from '@trail-camera/test/app/gallery';
import { fillField } from '@trail-camera/test/app/interactions';
import { findConfirmDialog, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';
import { GERMANY_VIEWPORT } from '../map/viewport';

async function renderForm(locationId = '', locations = [buildLocation()]) {
  const server = installFakeServer({ locations });
  server.on('POST', '/locations', ({ body }) => buildLocation(body));
  server.on('PUT', '/locations/:locationId', ({ body }) => buildLocation(body));
  return renderApp({ path: `edit-location/${locationId}`, server });
}

test('saves a new location and opens it', async () => {
  const { server } = await renderForm();
  await fillField('Name', ' Bait site ');
  await fillField('Coordinates', '50,62 9,31');

  await pressByRole('button', 'Save');

  expect(await screen.findByRole('heading', { name: 'Bait site' })).toBeOnTheScreen();
  expect(server.findRequests('POST', '/locations')).toMatchObject([
    { body: { name: 'Bait site', lat: 50.62, lng: 9.31 } },
  ]);
});

test.each([
  ['Name', '  ', 'Give the location a name.'],
  ['Name', 'x'.repeat(61), 'The name can have at most 60 characters.'],
  ['Coordinates', '', 'Place the pin on the map, or enter coordinates.'],
  ['Coordinates', '95, 9', /^Enter latitude/],
])('explains why %s = %j is refused', async (label, text, expectedMessage) => {
  await renderForm();
  await fillField(label, text);

  await pressByRole('button', 'Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('places the pin where the map is tapped', async () => {
  await renderForm();
  const map = await screen.findByTestId('map');

  await act(async () => fireEvent(map, 'press', { lat: 50.123456, lng: 9.4 }));

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('50.12346, 9.40000');
});

test('zooms in towards a pin that was placed on the overview', async () => {
  const { services } = await renderForm('', []);
  const map = await screen.findByTestId('map');

  await act(async () => fireEvent(map, 'press', { lat: 48.1, lng: 11.5 }));

  expect(screen.UNSAFE_getByType(services.mapView.MapCanvas).props.viewport).toEqual({
    center: { lat: 48.1, lng: 11.5 },
    zoom: GERMANY_VIEWPORT.zoom + 3,
  });
});

test('places the pin at the current position', async () => {
  await renderForm();

  await pressByRole('button', 'Use my current position');

  expect(await screen.findByDisplayValue('50.62000, 9.31000')).toBeOnTheScreen();
});

test("leads to the system's settings when the position is refused", async () => {
  const { services } = await renderForm();
  services.geolocation.result = { status: 'refused' };

  await pressByRole('button', 'Use my current position');
  await pressByRole('button', 'Open settings');

  expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
});

test('asks for coordinates when the map fails to load', async () => {
  await renderForm();
  const map = await screen.findByTestId('map');

  await act(async () => fireEvent(map, 'loadError'));

  expect(screen.getByText('Use your current position, or enter the coordinates below.')).toBeOnTheScreen();
});

test('keeps the input when the server refuses it', async () => {
  const { server } = await renderForm();
  server.on('POST', '/locations', () => errorResponse('internal_error'));
  await fillField('Name', 'Bait site');
  await fillField('Coordinates', '50.62, 9.31');

  await pressByRole('button', 'Save');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bait site');
});

test('asks before discarding the input', async () => {
  await renderForm();
  await fillField('Name', 'Bait site');

  await pressByRole('button', 'Back');

  expect((await findConfirmDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saves a time zone that was found by its city', async () => {
  const location = buildLocation();
  const { server } = await renderForm(location.id);
  await pressByRole('button', /Time zone/);
  await fillField('Search for a city', 'zürich');
  await pressByRole('radio', /Zurich/);

  await pressByRole('button', 'Save');

  await screen.findByRole('heading', { name: 'Forest edge' });
  expect(server.findRequests('PUT', `/locations/${location.id}`)).toMatchObject([
    { body: { timezone: 'Europe/Zurich' } },
  ]);
});

test('finds and shows a time zone by its German name', async () => {
  await renderApp({ path: `edit-location/${buildLocation().id}`, phoneLanguage: 'de' });
  await pressByRole('button', /Zeitzone/);
  await fillField('Stadt suchen', 'Wien');

  await pressByRole('radio', /Wien/);

  expect(await screen.findByRole('button', { name: /Zeitzone/ })).toHaveTextContent(/Wien/);
});

test('shows a manager no form', async () => {
  const location = buildLocation({ role: 'manager' });

  await renderForm(location.id, [location]);

  expect(await screen.findByText('Only for the owner')).toBeOnTheScreen();
});
