import path from 'node:path';
import { readDemoFile } from '@trail-camera/dev/demoPictures';
import {
  createCamera,
  createCameraFixture,
  createPicture,
  ingestDemoPicture,
} from '@trail-camera/test/server/factories';
import { runDelayedJobs } from '@trail-camera/test/server/jobs';
import {
  createBlankImage,
  downloadFile,
  fetchPicture,
  fetchPictureIds,
} from '@trail-camera/test/server/pictureFactories';
import { listAllFileKeys } from '@trail-camera/test/server/storedData';
import { createTestServer } from '@trail-camera/test/server/testServer';
import sharp from 'sharp';

const FOX = 'fox-night-01.jpg';
const CAPTURE_TIME = new Date('2026-10-03T04:12:00Z');

let server, owner, location, camera;

beforeEach(async () => {
  server = await createTestServer();
  ({ owner, location, camera } = await createCameraFixture(server));
});

async function listStoredFiles() {
  return (await listAllFileKeys(server)).map((key) => path.basename(key));
}

async function getJobPriority(taskName, pictureId) {
  const { rows } = await server.pool.query(
    `select priority from graphile_worker.jobs
     where task_identifier = $1 and id in (select id from graphile_worker._private_jobs where payload::text like $2)`,
    [taskName, `%${pictureId}%`],
  );
  return rows[0].priority;
}

describe('files', () => {
  test('keeps a mailed original as HD, byte for byte', async () => {
    const picture = await fetchPicture(server, owner, await createPicture(server, camera, FOX));

    const response = await downloadFile(server, picture.files.hd);

    expect(response.bytes.equals(await readDemoFile(FOX))).toBe(true);
  });

  test("treats an own camera's first image as a preview only", async () => {
    const picture = await fetchPicture(
      server,
      owner,
      await createPicture(server, camera, FOX, { source: 'device' }),
    );

    expect(picture).toMatchObject({ hdState: 'none', files: { hd: null, preview: expect.any(Object) } });
  });

  test('creates an upright preview of at most 1280 pixels without metadata', async () => {
    const bytes = await createBlankImage({ width: 1500, height: 2000 })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const picture = await fetchPicture(server, owner, await createPicture(server, camera, FOX, { bytes }));

    const { width, height, exif } = await sharp(
      (await downloadFile(server, picture.files.preview)).bytes,
    ).metadata();

    expect({ width, height, exif }).toEqual({ width: 1280, height: 960, exif: undefined });
  });

  test('creates the preview of a truncated JPEG', async () => {
    const bytes = (await readDemoFile(FOX)).subarray(0, 20_000);

    const picture = await fetchPicture(server, owner, await createPicture(server, camera, FOX, { bytes }));

    expect(picture.files.preview).not.toBeNull();
  });

  test('marks an infrared picture as night', async () => {
    const picture = await fetchPicture(server, owner, await createPicture(server, camera, FOX));

    expect(picture.isNight).toBe(true);
  });

  test('removes the file of a picture whose row could not be stored', async () => {
    await expect(ingestDemoPicture(server, camera, FOX, { source: 'invalid' })).rejects.toThrow(
      /check constraint/,
    );

    await runDelayedJobs(server);

    expect(await listStoredFiles()).toEqual([]);
  });

  test('keeps the files of a stored picture when every delayed job runs', async () => {
    await ingestDemoPicture(server, camera, FOX);

    await runDelayedJobs(server);

    expect(await listStoredFiles()).toEqual(['hd.jpg', 'preview.jpg', 'thumbnail.jpg']);
  });
});

describe('duplicates', () => {
  test.each([
    ['the same message id', { messageId: 'a' }, 1],
    ['the same capture time', { reportedCapturedAt: CAPTURE_TIME }, 1],
    ['an import', { source: 'import', messageId: null }, 1],
    ['different message ids', {}, 2],
    ['neither a message id nor a capture time', { messageId: null }, 2],
  ])('equal bytes with %s', async (_title, overrides, expectedCount) => {
    await ingestDemoPicture(server, camera, FOX, overrides);

    await ingestDemoPicture(server, camera, FOX, overrides);

    expect(await fetchPictureIds(server, owner)).toHaveLength(expectedCount);
  });

  test('keeps equal bytes from another camera', async () => {
    const otherCamera = await createCamera(server, owner, location);
    await ingestDemoPicture(server, camera, FOX, { messageId: 'a' });

    await ingestDemoPicture(server, otherCamera, FOX, { messageId: 'a' });

    expect(await fetchPictureIds(server, owner)).toHaveLength(2);
  });

  test('stores one picture and one file for simultaneous copies', async () => {
    const ingestCopy = () => ingestDemoPicture(server, camera, FOX, { messageId: 'a' });

    const pictureIds = await Promise.all(Array.from({ length: 6 }, ingestCopy));

    expect([new Set(pictureIds).size, await listStoredFiles()]).toEqual([1, ['hd.jpg']]);
  });
});

describe.each(['analyzePicture', 'createPreview'])('priority of %s', (taskName) => {
  test("equals the camera's backlog", async () => {
    await ingestDemoPicture(server, camera);
    await ingestDemoPicture(server, camera);

    const pictureId = await ingestDemoPicture(server, camera);

    expect(await getJobPriority(taskName, pictureId)).toBe(2);
  });

  test('puts an import behind a later live picture', async () => {
    const importedId = await ingestDemoPicture(server, camera, FOX, { source: 'import' });

    const liveId = await ingestDemoPicture(server, camera);

    expect(await getJobPriority(taskName, importedId)).toBeGreaterThan(
      await getJobPriority(taskName, liveId),
    );
  });
});
