import { screen, waitFor } from '@testing-library/react-native';
import { buildLocation, buildPicture, getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { expectNoTile, findTile, pressByRole } from '@trail-camera/test/app/gallery';
import { renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

function buildActivity(countByHour: Record<number, number>) {
  const sequenceCount = Object.values(countByHour).reduce((sum, count) => sum + count, 0);
  return {
    from: getTimestamp(30 * 24 * 60),
    to: getTimestamp(0),
    sequenceCount,
    sequenceCountByHour: Array.from({ length: 24 }, (_, hour) => countByHour[hour] ?? 0),
    locations: [{ locationId: buildLocation().id, sequenceCount, latestPicture: buildPicture() }],
    species: [{ speciesCode: 'fox', sequenceCount }],
  };
}

function renderActivity(response: unknown = buildActivity({ 20: 8, 21: 9, 22: 8, 4: 5 })) {
  const server = installFakeServer();
  server.on('GET', '/activity', () => response);
  return renderApp({ path: 'activity', server });
}

function expectLastQuery(server, path: string, expectedQuery: object) {
  return waitFor(() => expect(server.findRequests('GET', path).at(-1)?.query).toMatchObject(expectedQuery));
}

test('shows the most active hours with the sample size', async () => {
  await renderActivity();

  expect(await screen.findByText('20:00 – 23:00')).toBeOnTheScreen();
  expect(screen.getByText(/^25 of 30 series/)).toBeOnTheScreen();
});

test('shows the sample size but no pattern for too few sequences', async () => {
  await renderActivity(buildActivity({ 21: 6 }));

  expect(await screen.findByText('6 series · a pattern needs at least 15')).toBeOnTheScreen();
  expect(screen.queryByText('Most active')).toBeNull();
});

test('offers a longer period when nothing was seen', async () => {
  const { server } = await renderActivity(buildActivity({}));

  await pressByRole('button', 'Show all activity');

  await expectLastQuery(server, '/activity', { dayCount: '365' });
});

test('requests the picked species', async () => {
  const { server } = await renderActivity();

  await pressByRole('button', 'All species');
  await pressByRole('radio', /Wild boar/);

  await expectLastQuery(server, '/activity', { speciesCode: 'wild_boar' });
});

test.each([
  [/^Forest edge, 30 series/, { locationIds: buildLocation().id }],
  [/^Fox, 30 series/, { speciesCodes: 'fox' }],
])('opens the gallery filtered by the row %s and the period', async (name, expectedQuery) => {
  const activity = buildActivity({ 21: 30 });
  const { server } = await renderActivity(activity);

  await pressByRole('button', name);

  await expectLastQuery(server, '/pictures', { ...expectedQuery, from: activity.from });
});

describe('hours', () => {
  // Berlin's clock shows 20:30 and 04:30.
  const pictures = [
    buildPicture({ capturedAt: '2026-01-05T19:30:00.000Z' }),
    buildPicture({ capturedAt: '2026-01-05T03:30:00.000Z', speciesCodes: ['badger'] }),
  ];

  function renderWithPictures() {
    const server = installFakeServer({ pictures });
    const activity = buildActivity({ 20: 8, 21: 9, 22: 8, 4: 5 });
    server.on('GET', '/activity', () => ({ ...activity, from: '2026-01-01T00:00:00.000Z' }));
    return renderApp({ path: 'activity', server });
  }

  test('a bar opens the gallery with the pictures of its hour', async () => {
    await renderWithPictures();

    await pressByRole('button', '04:00 – 05:00, 5 series');

    expect(await findTile('Badger')).toBeOnTheScreen();
    await expectNoTile('Fox');
  });

  test('the most active hours open the gallery with all three', async () => {
    const { server } = await renderWithPictures();

    await pressByRole('button', /^Most active/);

    await expectLastQuery(server, '/pictures', { hours: ['20', '21', '22'] });
  });

  test("the gallery's chip removes the hours", async () => {
    await renderWithPictures();
    await pressByRole('button', '04:00 – 05:00, 5 series');

    await pressByRole('checkbox', '04:00 – 05:00');

    expect(await findTile('Fox')).toBeOnTheScreen();
  });
});

test('shows the last result after a restart without a connection', async () => {
  const { server, services, unmount } = await renderActivity();
  await screen.findByText('20:00 – 23:00');
  unmount();
  server.isReachable = false;

  await renderApp({ path: 'activity', server, services });

  expect(await screen.findByText(/^As of: Today/)).toBeOnTheScreen();
  expect(screen.getByText('20:00 – 23:00')).toBeOnTheScreen();
});

test('does not show the last result for another period', async () => {
  const { server } = await renderActivity();
  await screen.findByText('20:00 – 23:00');
  server.on('GET', '/activity', () => errorResponse('internal_error'));

  await pressByRole('button', '30 days');
  await pressByRole('radio', '7 days');

  expect(await screen.findByText('That did not load')).toBeOnTheScreen();
});
