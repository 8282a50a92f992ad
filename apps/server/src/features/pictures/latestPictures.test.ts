import { createCameraFixture, ingestDemoPicture } from '@trail-camera/test/server/factories';
import { connectLiveClient } from '@trail-camera/test/server/liveClient';
import { createAnalyzedPicture } from '@trail-camera/test/server/pictureFactories';
import { fetchBody } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

const YESTERDAY = { receivedAt: new Date(Date.now() - 86_400_000) };

let server, owner, camera;

beforeEach(async () => {
  server = await createTestServer();
  ({ owner, camera } = await createCameraFixture(server));
});

async function fetchLatestPictureId(path) {
  const [entity] = await fetchBody(server, owner, 'GET', path);
  return entity.latestPicture?.id;
}

test.each(['/api/locations', '/api/cameras'])('%s skips empty and unanalysed pictures', async (path) => {
  const foxId = await createAnalyzedPicture(server, camera, ['fox'], YESTERDAY);
  await createAnalyzedPicture(server, camera, []);
  await ingestDemoPicture(server, camera);

  expect(await fetchLatestPictureId(path)).toBe(foxId);
});

test('a camera with only empty pictures shows the newest of them', async () => {
  await createAnalyzedPicture(server, camera, [], YESTERDAY);
  const newestId = await createAnalyzedPicture(server, camera, []);

  expect(await fetchLatestPictureId('/api/cameras')).toBe(newestId);
});

test('deleting the latest picture announces its predecessor', async () => {
  const olderId = await createAnalyzedPicture(server, camera, ['fox'], YESTERDAY);
  const newerId = await createAnalyzedPicture(server, camera, ['hare']);
  const client = await connectLiveClient(server, owner);

  await fetchBody(server, owner, 'DELETE', `/api/pictures/${newerId}`);

  expect((await client.waitForEvent('location.upserted')).location.latestPicture.id).toBe(olderId);
});
