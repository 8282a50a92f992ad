import { createCameraFixture, createMember } from '@trail-camera/test/server/factories';
import {
  createAnalyzedPicture,
  fetchPicture,
  fetchPictureIds,
} from '@trail-camera/test/server/pictureFactories';
import { fetchBody } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

let server, owner, location, camera, pictureId;

beforeEach(async () => {
  server = await createTestServer();
  ({ owner, location, camera } = await createCameraFixture(server));
  pictureId = await createAnalyzedPicture(server, camera, ['fox']);
  await fetchBody(server, owner, 'PUT', `/api/pictures/${pictureId}/favourite`);
});

test('adding a favourite twice lists it once', async () => {
  await fetchBody(server, owner, 'PUT', `/api/pictures/${pictureId}/favourite`);

  expect(await fetchPictureIds(server, owner, 'favouritesOnly=true')).toEqual([pictureId]);
});

test('a favourite can be removed', async () => {
  await fetchBody(server, owner, 'DELETE', `/api/pictures/${pictureId}/favourite`);

  expect((await fetchPicture(server, owner, pictureId)).isFavourite).toBe(false);
});

test('a favourite is personal', async () => {
  const viewer = await createMember(server, location, 'viewer');

  expect((await fetchPicture(server, viewer, pictureId)).isFavourite).toBe(false);
});
