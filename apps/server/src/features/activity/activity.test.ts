import {
  createCamera,
  createCameraFixture,
  createLocation,
  createUser,
} from '@trail-camera/test/server/factories';
import { createAnalyzedPicture } from '@trail-camera/test/server/pictureFactories';
import { fetchBody } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

let server, owner, location, camera;

function addPicture(capturedAt: string, speciesCodes = ['fox'], sourceCamera = camera) {
  return createAnalyzedPicture(server, sourceCamera, speciesCodes, {
    reportedCapturedAt: new Date(capturedAt),
  });
}

function fetchActivity(query = '', user = owner) {
  return fetchBody(server, user, 'GET', `/api/activity?${query}`);
}

/** Returns only the hours that have a sequence. */
async function fetchCountByHour() {
  const { sequenceCountByHour } = await fetchActivity();
  return Object.fromEntries(Object.entries(sequenceCountByHour).filter(([, count]) => count !== 0));
}

beforeEach(async () => {
  server = await createTestServer();
  // Clocks in Berlin went back from 03:00 to 02:00 on 25 October.
  server.clock.setTime('2026-11-01T12:00:00Z');
  ({ owner, location, camera } = await createCameraFixture(server));
});

describe('sequences', () => {
  test.each([
    ['20:10:00', 1],
    ['20:10:01', 2],
  ])('pictures at 20:00:00 and %s form %i', async (time, expectedCount) => {
    await addPicture('2026-10-30T20:00:00Z');
    await addPicture(`2026-10-30T${time}Z`);

    expect((await fetchActivity()).sequenceCount).toBe(expectedCount);
  });

  test('are joined by a late picture in their gap', async () => {
    await addPicture('2026-10-30T20:00:00Z');
    await addPicture('2026-10-30T20:16:00Z');

    await addPicture('2026-10-30T20:08:00Z');

    expect((await fetchActivity()).sequenceCount).toBe(1);
  });

  test('are not joined by an empty picture in their gap', async () => {
    await addPicture('2026-10-30T20:00:00Z');
    await addPicture('2026-10-30T20:08:00Z', []);
    await addPicture('2026-10-30T20:16:00Z');

    expect((await fetchActivity()).sequenceCount).toBe(2);
  });

  test('are separate for each camera', async () => {
    await addPicture('2026-10-30T20:00:00Z');
    await addPicture('2026-10-30T20:00:00Z', ['fox'], await createCamera(server, owner, location));

    expect((await fetchActivity()).sequenceCount).toBe(2);
  });

  test('count once in total and once for each of their species', async () => {
    await addPicture('2026-10-30T20:00:00Z', ['fox', 'badger']);
    await addPicture('2026-10-30T20:01:00Z', ['fox']);
    await addPicture('2026-10-30T23:00:00Z', ['fox']);

    expect(await fetchActivity()).toMatchObject({
      sequenceCount: 2,
      species: [
        { speciesCode: 'fox', sequenceCount: 2 },
        { speciesCode: 'badger', sequenceCount: 1 },
      ],
    });
  });
});

describe('hours', () => {
  test('count a sequence where it begins', async () => {
    await addPicture('2026-10-30T20:58:00Z');
    await addPicture('2026-10-30T21:03:00Z');

    expect(await fetchCountByHour()).toEqual({ 21: 1 });
  });

  test('follow the local clock across a daylight saving change', async () => {
    await addPicture('2026-10-24T18:30:00Z');
    await addPicture('2026-10-25T19:30:00Z');

    expect(await fetchCountByHour()).toEqual({ 20: 2 });
  });

  test("follow the location's time zone, not the user's", async () => {
    const helsinki = await createLocation(server, owner, { timezone: 'Europe/Helsinki' });
    await addPicture('2026-10-30T20:00:00Z', ['fox'], await createCamera(server, owner, helsinki));

    expect(await fetchCountByHour()).toEqual({ 22: 1 });
  });
});

test('leaves out pictures from before the period', async () => {
  await addPicture('2026-10-25T11:59:00Z');

  expect(await fetchActivity('dayCount=7')).toMatchObject({ sequenceCount: 0, locations: [], species: [] });
});

test.each([
  ['', 0],
  ['speciesCode=human', 1],
])('counts a person for the query "%s" %i times', async (query, expectedCount) => {
  await addPicture('2026-10-30T10:00:00Z', ['human']);

  expect((await fetchActivity(query)).sequenceCount).toBe(expectedCount);
});

test("ranks locations by count, each with the species' last picture", async () => {
  const meadow = await createLocation(server, owner, { name: 'Meadow' });
  const meadowCamera = await createCamera(server, owner, meadow);
  const forestPictureId = await addPicture('2026-10-30T20:00:00Z');
  await addPicture('2026-10-31T20:00:00Z', ['badger']);
  await addPicture('2026-10-28T20:00:00Z', ['fox'], meadowCamera);
  const meadowPictureId = await addPicture('2026-10-29T20:00:00Z', ['fox'], meadowCamera);

  expect((await fetchActivity('speciesCode=fox')).locations).toMatchObject([
    { locationId: meadow.id, sequenceCount: 2, latestPicture: { id: meadowPictureId } },
    { locationId: location.id, sequenceCount: 1, latestPicture: { id: forestPictureId } },
  ]);
});

test('counts only the selected locations', async () => {
  const meadow = await createLocation(server, owner, { name: 'Meadow' });
  await addPicture('2026-10-30T20:00:00Z');

  expect((await fetchActivity(`locationIds=${meadow.id}`)).sequenceCount).toBe(0);
});

test("counts nothing at another user's location", async () => {
  await addPicture('2026-10-30T20:00:00Z');

  expect(await fetchActivity(`locationIds=${location.id}`, await createUser(server))).toMatchObject({
    sequenceCount: 0,
    species: [],
  });
});
