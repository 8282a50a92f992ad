import { randomUUID } from 'node:crypto';
import { createCameraFixture, createMember, ingestDemoPicture } from '@trail-camera/test/server/factories';
import { connectLiveClient } from '@trail-camera/test/server/liveClient';
import {
  analyzePictureAs,
  createAnalyzedPicture,
  fetchPicture,
  fetchPictureIds,
} from '@trail-camera/test/server/pictureFactories';
import { sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';
import { saveAnalysis } from './saveAnalysis';

let server, owner, location, camera;

beforeEach(async () => {
  server = await createTestServer();
  ({ owner, location, camera } = await createCameraFixture(server));
});

function sendCorrection(pictureId, correction, user = owner) {
  return sendRequest(server, user, 'PUT', `/api/pictures/${pictureId}/correction`, correction);
}

async function fetchDetections(pictureId) {
  return (await fetchPicture(server, owner, pictureId)).detections;
}

test("a correction keeps the model's label beside it", async () => {
  const pictureId = await createAnalyzedPicture(server, camera, ['fox']);

  const { body } = await sendCorrection(pictureId, { speciesCode: 'dog' });

  expect(body.detections).toMatchObject([{ speciesCode: 'dog', modelSpeciesCode: 'fox', isCorrected: true }]);
});

test('a correction of one box leaves the others', async () => {
  const pictureId = await createAnalyzedPicture(server, camera, ['fox', 'fox']);
  const [detection] = await fetchDetections(pictureId);

  const { body } = await sendCorrection(pictureId, { speciesCode: 'dog', detectionId: detection.id });

  expect(body.detections).toMatchObject([{ speciesCode: 'dog' }, { speciesCode: 'fox' }]);
});

test.each(['dog', 'empty'])(
  'a correction to %s moves the picture between species filters',
  async (speciesCode) => {
    const pictureId = await createAnalyzedPicture(server, camera, ['fox']);

    await sendCorrection(pictureId, { speciesCode });

    expect(await fetchPictureIds(server, owner, 'speciesCodes=fox')).toEqual([]);
    expect(await fetchPictureIds(server, owner, `speciesCodes=${speciesCode}`)).toEqual([pictureId]);
  },
);

test('simultaneous labels on an empty picture give one detection', async () => {
  const pictureId = await createAnalyzedPicture(server, camera, []);

  await Promise.all(Array.from({ length: 4 }, () => sendCorrection(pictureId, { speciesCode: 'hare' })));

  expect(await fetchDetections(pictureId)).toMatchObject([{ speciesCode: 'hare', box: null }]);
});

test('a correction of an unknown box is refused', async () => {
  const pictureId = await createAnalyzedPicture(server, camera, ['fox']);

  expect(
    (await sendCorrection(pictureId, { speciesCode: 'dog', detectionId: randomUUID() })).statusCode,
  ).toBe(404);
});

test('a viewer cannot correct', async () => {
  const pictureId = await createAnalyzedPicture(server, camera, ['fox']);
  const viewer = await createMember(server, location, 'viewer');

  expect((await sendCorrection(pictureId, { speciesCode: 'dog' }, viewer)).statusCode).toBe(403);
});

test('a partner sees a correction live', async () => {
  const pictureId = await createAnalyzedPicture(server, camera, ['fox']);
  const client = await connectLiveClient(server, await createMember(server, location, 'viewer'));

  await sendCorrection(pictureId, { speciesCode: 'dog' });

  expect((await client.waitForEvent('picture.upserted')).picture.detections).toMatchObject([
    { speciesCode: 'dog' },
  ]);
});

describe('a later analysis', () => {
  test('replaces uncorrected boxes', async () => {
    const pictureId = await createAnalyzedPicture(server, camera, ['fox', 'fox']);

    await analyzePictureAs(server, pictureId, ['badger']);

    expect(await fetchDetections(pictureId)).toMatchObject([{ speciesCode: 'badger' }]);
  });

  test('leaves a corrected box', async () => {
    const pictureId = await createAnalyzedPicture(server, camera, ['fox']);
    const { body } = await sendCorrection(pictureId, { speciesCode: 'dog' });

    await analyzePictureAs(server, pictureId, ['badger']);

    expect(await fetchDetections(pictureId)).toEqual(body.detections);
  });

  test('gives its boxes the label that a user chose before it', async () => {
    const pictureId = await ingestDemoPicture(server, camera);
    await sendCorrection(pictureId, { speciesCode: 'dog' });

    await analyzePictureAs(server, pictureId, ['fox']);

    expect(await fetchDetections(pictureId)).toMatchObject([
      { speciesCode: 'dog', modelSpeciesCode: 'fox', confidence: 0.9 },
    ]);
  });

  test("that finds nothing leaves a user's label", async () => {
    const pictureId = await ingestDemoPicture(server, camera);
    await sendCorrection(pictureId, { speciesCode: 'dog' });

    await analyzePictureAs(server, pictureId, []);

    expect(await fetchDetections(pictureId)).toMatchObject([{ speciesCode: 'dog' }]);
  });

  test('that fails leaves an earlier result', async () => {
    const pictureId = await createAnalyzedPicture(server, camera, ['fox']);

    await saveAnalysis(server.database, pictureId, { analysisState: 'failed', detections: [] });

    expect(await fetchPicture(server, owner, pictureId)).toMatchObject({
      analysisState: 'done',
      detections: [{ speciesCode: 'fox' }],
    });
  });
});
