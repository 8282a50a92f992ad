import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildLocation, buildPicture, getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { goOffline, pressByRole } from '@trail-camera/test/app/gallery';
import { renderApp } from '@trail-camera/test/app/renderApp';

const FOREST_EDGE = buildLocation({
  latestPicture: buildPicture({ speciesCodes: ['wild_boar'], capturedAt: getTimestamp(4 * 60) }),
});

function buildMeadow(latOffset: number) {
  return buildLocation({ id: randomUUID(), name: 'Meadow', lat: FOREST_EDGE.lat + latOffset });
}

async function renderMap(locations = [FOREST_EDGE]) {
  const app = await renderApp({ path: 'map', server: installFakeServer({ locations }) });
  await screen.findByTestId('map');
  return app;
}

test('opens a location from its pin, which names the latest detection', async () => {
  await renderMap();

  await pressByRole('button', 'Forest edge, Wild boar · 4 h ago');

  expect(await screen.findByRole('heading', { name: 'Forest edge' })).toBeOnTheScreen();
});

test('merges pins that overlap after zooming out', async () => {
  await renderMap([FOREST_EDGE, buildMeadow(0.01)]);
  await screen.findByRole('button', { name: 'Meadow, No pictures yet' });

  await act(async () => fireEvent(screen.getByTestId('map'), 'zoomChange', 9));

  expect(screen.getByRole('button', { name: 'Forest edge, Meadow' })).toHaveTextContent(/\+1/);
});

test('lists locations that no zoom separates', async () => {
  await renderMap([FOREST_EDGE, buildMeadow(0)]);

  await pressByRole('button', 'Forest edge, Meadow');

  expect(await screen.findByRole('heading', { name: '2 locations' })).toBeOnTheScreen();
});

test('shows a list when the map fails to load', async () => {
  await renderMap();

  await act(async () => fireEvent(screen.getByTestId('map'), 'loadError'));

  expect(screen.getByText('The map cannot be loaded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Forest edge/ })).toBeOnTheScreen();
});

test('shows a list while offline', async () => {
  await goOffline(await renderMap());

  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByRole('button', { name: /Forest edge/ })).toBeOnTheScreen();
});

test("shows the user's position on request", async () => {
  await renderMap();

  await pressByRole('button', 'Show my position');

  expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
});

test('dismisses the notice of a refused position at a tap on the map', async () => {
  const { services } = await renderMap();
  services.geolocation.result = { status: 'refused' };
  await pressByRole('button', 'Show my position');
  await screen.findByText('No access to your position');

  await act(async () => fireEvent(screen.getByTestId('map'), 'press'));

  expect(screen.queryByText('No access to your position')).toBeNull();
});

test.each([
  ['Add location', 'New location'],
  ['Scan an invite', 'Scan an invite'],
])('keeps "%s" reachable after onboarding', async (action, heading) => {
  await renderMap();

  await pressByRole('button', 'Add');
  await pressByRole('button', action);

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});
