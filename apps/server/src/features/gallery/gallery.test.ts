import {
  createCamera,
  createCameraFixture,
  createLocation,
  ingestDemoPicture,
} from '@trail-camera/test/server/factories';
import { createAnalyzedPicture, fetchPictureIds } from '@trail-camera/test/server/pictureFactories';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

let server, owner, location, camera;

beforeEach(async () => {
  server = await createTestServer();
  ({ owner, location, camera } = await createCameraFixture(server));
});

function getTime(hour) {
  return new Date(Date.UTC(2026, 9, 3, hour));
}

function addPicture(speciesCodes, hour = 0, pictureCamera = camera) {
  return createAnalyzedPicture(server, pictureCamera, speciesCodes, { receivedAt: getTime(hour) });
}

async function addFavourite(...parameters: Parameters<typeof addPicture>) {
  const pictureId = await addPicture(...parameters);
  await fetchBody(server, owner, 'PUT', `/api/pictures/${pictureId}/favourite`);
  return pictureId;
}

async function createRemoteCamera() {
  return createCamera(server, owner, await createLocation(server, owner, { name: 'Creek' }));
}

function fetchCounts(query = '') {
  return fetchBody(server, owner, 'GET', `/api/pictures/counts?${query}`);
}

describe('pages', () => {
  test('merge all locations, newest first', async () => {
    const oldestId = await addPicture(['fox'], 1);
    const newestId = await addPicture(['fox'], 3);
    const middleId = await addPicture(['fox'], 2, await createRemoteCamera());

    expect(await fetchPictureIds(server, owner)).toEqual([newestId, middleId, oldestId]);
  });

  test('neither skip nor repeat pictures with the same time', async () => {
    const pictureIds = await Promise.all([addPicture(['fox']), addPicture(['fox']), addPicture(['fox'])]);
    const firstIds = await fetchPictureIds(server, owner, 'limit=2');

    const secondIds = await fetchPictureIds(
      server,
      owner,
      `limit=2&beforeCapturedAt=${getTime(0).toISOString()}&beforeId=${firstIds[1]}`,
    );

    expect([...firstIds, ...secondIds]).toEqual(pictureIds.sort().reverse());
  });

  test.each([
    [1, true],
    [2, false],
  ])('with a limit of %i for two pictures report hasMore %s', async (limit, expectedHasMore) => {
    await Promise.all([addPicture(['fox']), addPicture(['fox'])]);

    const page = await fetchBody(server, owner, 'GET', `/api/pictures?limit=${limit}`);

    expect(page.hasMore).toBe(expectedHasMore);
  });

  test('include a picture whose analysis is outstanding', async () => {
    const pictureId = await ingestDemoPicture(server, camera);

    expect(await fetchPictureIds(server, owner)).toEqual([pictureId]);
  });

  test.each([
    ['half a cursor', 'beforeCapturedAt=2026-10-03T00:00:00Z'],
    ['an unknown species', 'speciesCodes=dragon'],
    ['the hour 24', 'hours=24'],
    ['a limit above 200', 'limit=201'],
  ])('refuse %s', async (_title, query) => {
    const response = await sendRequest(server, owner, 'GET', `/api/pictures?${query}`);

    expect(response.body.code).toBe('invalid_request');
  });
});

describe('filters', () => {
  test('list a picture with two of the species once', async () => {
    const mixedId = await addPicture(['fox', 'hare']);
    await addPicture(['badger']);

    expect(await fetchPictureIds(server, owner, 'speciesCodes=fox&speciesCodes=hare')).toEqual([mixedId]);
  });

  test('find empty pictures', async () => {
    const emptyId = await addPicture([]);
    await addPicture(['fox']);

    expect(await fetchPictureIds(server, owner, 'speciesCodes=empty')).toEqual([emptyId]);
  });

  test('combine species and favourites', async () => {
    const starredHareId = await addFavourite(['hare']);
    await addFavourite(['fox']);
    await addPicture(['hare']);

    expect(await fetchPictureIds(server, owner, 'speciesCodes=hare&favouritesOnly=true')).toEqual([
      starredHareId,
    ]);
  });

  test('restrict the locations', async () => {
    const pictureId = await addPicture(['fox']);
    await addPicture(['fox'], 0, await createRemoteCamera());

    expect(await fetchPictureIds(server, owner, `locationIds=${location.id}`)).toEqual([pictureId]);
  });

  test.each(['', '&speciesCodes=fox', '&favouritesOnly=true'])(
    'restrict the camera in "cameraId%s"',
    async (suffix) => {
      const pictureId = await addFavourite(['fox']);
      await addFavourite(['fox'], 0, await createCamera(server, owner, location));

      expect(await fetchPictureIds(server, owner, `cameraId=${camera.id}${suffix}`)).toEqual([pictureId]);
    },
  );

  test('include the start of a date range and exclude its end', async () => {
    const [, startId] = await Promise.all([
      addPicture(['fox'], 1),
      addPicture(['fox'], 2),
      addPicture(['fox'], 3),
    ]);

    const pictureIds = await fetchPictureIds(
      server,
      owner,
      `from=${getTime(2).toISOString()}&to=${getTime(3).toISOString()}`,
    );

    expect(pictureIds).toEqual([startId]);
  });

  test('accept the earliest date that the contract allows', async () => {
    const pictureId = await addPicture(['fox']);

    expect(await fetchPictureIds(server, owner, 'from=0000-01-01T00:00:00Z')).toEqual([pictureId]);
  });

  test("match nothing at a stranger's location", async () => {
    const stranger = await createCameraFixture(server);
    await addPicture(['fox'], 0, stranger.camera);
    await addPicture(['fox']);

    expect(await fetchPictureIds(server, owner, `locationIds=${stranger.location.id}`)).toEqual([]);
  });
});

describe('hours', () => {
  function addPictureAt(time: string, pictureCamera = camera) {
    return createAnalyzedPicture(server, pictureCamera, ['fox'], { receivedAt: new Date(time) });
  }

  test.each(['', '&speciesCodes=fox', '&favouritesOnly=true'])(
    'may cross midnight in "hours%s"',
    async (suffix) => {
      const [, earlierId, laterId] = await Promise.all(
        [20, 21, 22, 23].map((hour) => addFavourite(['fox'], hour)),
      );

      expect(await fetchPictureIds(server, owner, `hours=23&hours=0${suffix}`)).toEqual([laterId, earlierId]);
    },
  );

  test('follow the local clock across a daylight saving change', async () => {
    const summerId = await addPictureAt('2026-10-24T18:30:00Z');
    await addPictureAt('2026-10-25T18:30:00Z');
    const winterId = await addPictureAt('2026-10-25T19:30:00Z');

    expect(await fetchPictureIds(server, owner, 'hours=20')).toEqual([winterId, summerId]);
  });

  test("follow each location's own time zone", async () => {
    const helsinki = await createLocation(server, owner, { timezone: 'Europe/Helsinki' });
    const pictureId = await addPictureAt('2026-10-30T20:00:00Z', await createCamera(server, owner, helsinki));
    await addPictureAt('2026-10-30T20:00:00Z');

    expect(await fetchPictureIds(server, owner, 'hours=22')).toEqual([pictureId]);
  });

  test('restrict the counts', async () => {
    await Promise.all([addPicture(['fox'], 18), addPicture(['hare'], 19)]);

    expect(await fetchCounts('hours=20')).toEqual({
      totalCount: 1,
      countBySpeciesCode: { fox: 1 },
      countByLocationId: { [location.id]: 1 },
    });
  });
});

describe('counts', () => {
  test('apply the whole filter except their own dimension', async () => {
    const remoteCamera = await createRemoteCamera();
    await Promise.all([
      addPicture(['fox']),
      addPicture(['hare']),
      addPicture(['fox', 'badger'], 0, remoteCamera),
    ]);

    expect(await fetchCounts(`speciesCodes=fox&locationIds=${location.id}`)).toEqual({
      totalCount: 1,
      countBySpeciesCode: { fox: 1, hare: 1 },
      countByLocationId: { [location.id]: 1, [remoteCamera.locationId]: 1 },
    });
  });

  test('count a picture with two of the species once', async () => {
    await addPicture(['fox', 'hare']);

    expect((await fetchCounts('speciesCodes=fox&speciesCodes=hare')).totalCount).toBe(1);
  });

  test('break favourites down by species', async () => {
    await Promise.all([addFavourite(['wild_boar']), addFavourite(['wild_boar']), addPicture(['hare'])]);

    expect((await fetchCounts('favouritesOnly=true')).countBySpeciesCode).toEqual({ wild_boar: 2 });
  });

  test('stop at 100', async () => {
    await Promise.all(Array.from({ length: 101 }, () => addPicture(['fox'])));

    expect(await fetchCounts()).toEqual({
      totalCount: 100,
      countBySpeciesCode: { fox: 100 },
      countByLocationId: { [location.id]: 100 },
    });
  });
});
