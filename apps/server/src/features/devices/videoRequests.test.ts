import { DEMO_VIDEO_FILE_NAME, readDemoFile } from '@trail-camera/dev/demoPictures';
import {
  answerLastCommand,
  createDevicePicture,
  createOwnCameraFixture,
  deliverDeviceFile,
  type DeviceServer,
  sendDeviceMessage,
} from '@trail-camera/test/server/deviceFactories';
import { createCamera } from '@trail-camera/test/server/factories';
import { runSweeps } from '@trail-camera/test/server/jobs';
import {
  createAnalyzedPicture,
  downloadFile,
  fetchPicture,
} from '@trail-camera/test/server/pictureFactories';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { FileTooLargeError } from '../../adapters/deviceGateway/deviceGateway';
import { getPictureFileKey } from '../pictures';

let server: DeviceServer;
let owner, location, picture;

beforeEach(async () => {
  ({ server, owner, location } = await createOwnCameraFixture());
  picture = await createDevicePicture(server, owner);
  server.clock.advanceTime({ seconds: 1 });
});

const requestVideo = ({ id } = picture) =>
  sendRequest(server, owner, 'POST', `/api/pictures/${id}/video-request`);
const fetchVideoState = async () => (await fetchPicture(server, owner, picture.id)).videoState;

async function passTime(duration) {
  server.clock.advanceTime(duration);
  await runSweeps(server);
}

test('a request names the picture by the URL of its preview', async () => {
  const response = await requestVideo();

  expect(response.body.videoState).toBe('requested');
  expect(server.backend.receivedCommands).toMatchObject([
    { type: 'requestVideo', picture: { imageUrl: expect.stringContaining(server.backend.url) } },
  ]);
});

test('a video message without a file marks the video as uploading', async () => {
  await requestVideo();

  await sendDeviceMessage(server, { type: 'video' });

  expect(await fetchVideoState()).toBe('uploading');
});

test('a video message without requestId delivers the file, which is served in ranges', async () => {
  const video = await readDemoFile(DEMO_VIDEO_FILE_NAME);
  await requestVideo();

  await deliverDeviceFile(server, video, { type: 'video' });

  const { files } = await fetchPicture(server, owner, picture.id);
  const response = await downloadFile(server, files.video, { range: 'bytes=100-199' });
  expect(response).toMatchObject({ statusCode: 206, bytes: video.subarray(100, 200) });
});

test('a video that nobody requested is not stored', async () => {
  await deliverDeviceFile(server, await readDemoFile(DEMO_VIDEO_FILE_NAME), { type: 'video' });

  expect(await fetchVideoState()).toBe('none');
});

test("a deleted picture's video is not attached to the next requested picture", async () => {
  const nextPicture = await createDevicePicture(server, owner, 'hare-day-01.jpg');
  await requestVideo();
  await requestVideo(nextPicture);
  await fetchBody(server, owner, 'DELETE', `/api/pictures/${picture.id}`);
  await passTime({ minutes: 1 });

  await deliverDeviceFile(server, await readDemoFile(DEMO_VIDEO_FILE_NAME), { type: 'video' });

  expect(await fetchPicture(server, owner, nextPicture.id)).toMatchObject({ videoState: 'requested' });
});

test('a video past the size limit fails the request', async () => {
  const openFile = jest.spyOn(server.deviceGateway, 'openFile').mockRejectedValue(new FileTooLargeError());
  await requestVideo();

  await answerLastCommand(server);

  expect(openFile.mock.calls[0][1].maxBytes).toBe(200 * 1024 * 1024);
  expect(await fetchVideoState()).toBe('failed');
});

test.each([
  [59, 'uploading'],
  [60, 'failed'],
])('after %d minutes without the file the state is %s', async (minutes, expectedState) => {
  await requestVideo();
  await sendDeviceMessage(server, { type: 'video' });

  await passTime({ minutes });

  expect(await fetchVideoState()).toBe(expectedState);
});

test('a late video still counts', async () => {
  await requestVideo();
  await passTime({ hours: 2 });

  await answerLastCommand(server);

  expect(await fetchVideoState()).toBe('available');
});

test('a video expires after 30 days, and its file is removed', async () => {
  await requestVideo();
  await answerLastCommand(server);

  await passTime({ days: 30 });

  expect(await fetchVideoState()).toBe('expired');
  expect(await server.fileStore.getFileSize(getPictureFileKey(picture, 'video.mp4'))).toBeNull();
});

test('refuses a request while the camera is silent', async () => {
  await passTime({ hours: 27 });

  const response = await requestVideo();

  expect(response.body.code).toBe('camera_offline');
});

test("refuses a request for another brand's picture", async () => {
  const id = await createAnalyzedPicture(server, await createCamera(server, owner, location), ['fox']);

  const response = await requestVideo({ id });

  expect(response.body.code).toBe('unsupported_camera');
});
