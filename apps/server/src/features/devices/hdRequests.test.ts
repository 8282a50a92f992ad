import { readDemoFile } from '@trail-camera/dev/demoPictures';
import { createDevicePreview } from '@trail-camera/dev/deviceBackend/deviceFiles';
import {
  answerLastCommand,
  createDevicePicture,
  createOwnCameraFixture,
  deliverDeviceFile,
  type DeviceServer,
} from '@trail-camera/test/server/deviceFactories';
import { createCamera } from '@trail-camera/test/server/factories';
import { runSweeps } from '@trail-camera/test/server/jobs';
import {
  createAnalyzedPicture,
  downloadFile,
  fetchPicture,
  fetchPictureIds,
} from '@trail-camera/test/server/pictureFactories';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';

let server: DeviceServer;
let owner, location, camera, picture;

beforeEach(async () => {
  ({ server, owner, location, camera } = await createOwnCameraFixture());
  picture = await createDevicePicture(server, owner);
  server.clock.advanceTime({ seconds: 1 });
});

const requestHd = ({ id } = picture) => sendRequest(server, owner, 'POST', `/api/pictures/${id}/hd-request`);
const fetchHdState = async ({ id } = picture) => (await fetchPicture(server, owner, id)).hdState;
const deletePicture = ({ id }) => fetchBody(server, owner, 'DELETE', `/api/pictures/${id}`);
const readOriginal = () => readDemoFile('fox-night-01.jpg');

async function passMinutes(minutes: number) {
  server.clock.advanceTime({ minutes });
  await runSweeps(server);
}

test('two requests at once send one command', async () => {
  const responses = await Promise.all([requestHd(), requestHd()]);

  expect(responses).toMatchObject([{ body: { hdState: 'requested' } }, { body: { hdState: 'requested' } }]);
  expect(server.backend.receivedCommands).toHaveLength(1);
});

test('the reply becomes the HD file byte for byte, and the boxes stay', async () => {
  await requestHd();

  await answerLastCommand(server);

  const { hdState, files, detections } = await fetchPicture(server, owner, picture.id);
  expect({ hdState, detections }).toEqual({ hdState: 'available', detections: picture.detections });
  expect((await downloadFile(server, files.hd)).bytes.equals(await readOriginal())).toBe(true);
});

test('without requestId, an image larger than the preview is the reply', async () => {
  await requestHd();

  await deliverDeviceFile(server, await readOriginal());

  expect(await fetchHdState()).toBe('available');
  expect(await fetchPictureIds(server, owner)).toEqual([picture.id]);
});

test('without requestId, an image as small as the preview is a new picture', async () => {
  await requestHd();

  await deliverDeviceFile(server, await createDevicePreview(await readDemoFile('hare-day-01.jpg')));

  expect(await fetchHdState()).toBe('requested');
  expect(await fetchPictureIds(server, owner)).toHaveLength(2);
});

test('a large image that is declared a preview is a new picture', async () => {
  await requestHd();

  await deliverDeviceFile(server, await readOriginal(), { imageVariant: 'preview' });

  expect(await fetchHdState()).toBe('requested');
});

test.each([
  [9, 'requested'],
  [10, 'failed'],
])('after %d minutes without a reply the state is %s', async (minutes, expectedState) => {
  await requestHd();

  await passMinutes(minutes);

  expect(await fetchHdState()).toBe(expectedState);
});

test('a late delivery still counts', async () => {
  await requestHd();
  await passMinutes(45);

  await deliverDeviceFile(server, await readOriginal());

  expect(await fetchHdState()).toBe('available');
});

test('the timeout of a retry leaves a late delivery of the first request available', async () => {
  await requestHd();
  await passMinutes(10);
  await requestHd();
  await deliverDeviceFile(server, await readOriginal(), {
    requestId: server.backend.receivedCommands[0].requestId,
  });

  await passMinutes(10);

  expect(server.backend.receivedCommands).toHaveLength(2);
  expect(await fetchHdState()).toBe('available');
});

test('an unreadable reply fails the request', async () => {
  await requestHd();

  await deliverDeviceFile(server, Buffer.from('not an image'), { imageVariant: 'hd' });

  expect(await fetchHdState()).toBe('failed');
});

test.each([
  ['with', () => answerLastCommand(server)],
  ['without', async () => deliverDeviceFile(server, await readOriginal())],
])('a reply %s requestId does not bring a deleted picture back', async (_title, sendReply) => {
  await requestHd();
  await deletePicture(picture);

  await sendReply();

  expect(await fetchPictureIds(server, owner)).toEqual([]);
});

test('a request times out after its camera was removed', async () => {
  await requestHd();
  await fetchBody(server, owner, 'DELETE', `/api/cameras/${camera.id}`);

  await passMinutes(10);

  expect(await fetchHdState()).toBe('failed');
});

test('a request fails at once if the device backend is down', async () => {
  await server.backend.stop();

  const response = await requestHd();

  expect(response.body.code).toBe('device_backend_unavailable');
  expect(await fetchHdState()).toBe('failed');
});

test("another brand's picture is already HD and causes no command", async () => {
  const id = await createAnalyzedPicture(server, await createCamera(server, owner, location), ['fox']);

  const response = await requestHd({ id });

  expect(response.body.hdState).toBe('available');
  expect(server.backend.receivedCommands).toEqual([]);
});

describe('a request for a second picture', () => {
  const getRequestedFileNames = () =>
    server.backend.receivedCommands.map((command) => command['picture'].fileName);

  let secondPicture;

  beforeEach(async () => {
    await requestHd();
    secondPicture = await createDevicePicture(server, owner, 'hare-day-01.jpg');
    await requestHd(secondPicture);
  });

  test('waits while the first is outstanding', async () => {
    await passMinutes(1);

    expect(getRequestedFileNames()).toEqual(['fox-night-01.jpg']);
  });

  test('is sent when the first is answered', async () => {
    await answerLastCommand(server);

    expect(getRequestedFileNames()).toEqual(['fox-night-01.jpg', 'hare-day-01.jpg']);
  });

  test('is sent when the first is answered after its picture was deleted', async () => {
    await deletePicture(picture);

    await answerLastCommand(server);

    expect(getRequestedFileNames()).toEqual(['fox-night-01.jpg', 'hare-day-01.jpg']);
  });

  test('does not take the reply for a deleted first picture as its own', async () => {
    await deletePicture(picture);
    await passMinutes(1);

    await deliverDeviceFile(server, await readOriginal());

    expect(await fetchHdState(secondPicture)).toBe('requested');
  });

  test('is withdrawn when its picture is deleted', async () => {
    await deletePicture(secondPicture);

    await answerLastCommand(server);

    expect(getRequestedFileNames()).toEqual(['fox-night-01.jpg']);
  });
});
