import { fetchCamera } from '@trail-camera/test/server/deviceFactories';
import {
  createCamera,
  createCameraFixture,
  createLocation,
  createMember,
} from '@trail-camera/test/server/factories';
import { connectLiveClient } from '@trail-camera/test/server/liveClient';
import { createAnalyzedPicture, fetchPicture } from '@trail-camera/test/server/pictureFactories';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer, type TestServer } from '@trail-camera/test/server/testServer';

let server: TestServer;
let owner, location, camera;

beforeEach(async () => {
  server = await createTestServer();
  ({ owner, location, camera } = await createCameraFixture(server));
});

const changeCamera = (user, changes) =>
  sendRequest(server, user, 'PATCH', `/api/cameras/${camera.id}`, changes);

test('a new camera waits and has no status values', () => {
  expect(camera).toMatchObject({ status: 'waiting', lastReportAt: null, batteryPct: null, sdUsedMb: null });
});

test('a camera without a modem has no status', async () => {
  const manualCamera = await createCamera(server, owner, location, { kind: 'manual' });

  expect(manualCamera.status).toBeNull();
});

test('refuses to create an own camera without pairing', async () => {
  const response = await sendRequest(server, owner, 'POST', `/api/locations/${location.id}/cameras`, {
    name: 'Mini',
    kind: 'own',
  });

  expect(response.statusCode).toBe(400);
});

test('a manager renames a camera', async () => {
  const manager = await createMember(server, location, 'manager');

  const response = await changeCamera(manager, { name: '  Young beech ', locationId: location.id });

  expect(response.body.name).toBe('Young beech');
});

test('a request without changes returns the camera', async () => {
  const response = await changeCamera(owner, {});

  expect(response.body).toEqual(camera);
});

describe('moving', () => {
  let destination;

  beforeEach(async () => {
    destination = await createLocation(server, owner, { name: 'Meadow' });
  });

  test('leaves earlier pictures where they were taken', async () => {
    const pictureId = await createAnalyzedPicture(server, camera, ['fox']);

    const response = await changeCamera(owner, { locationId: destination.id });

    expect(response.body.locationId).toBe(destination.id);
    expect(await fetchPicture(server, owner, pictureId)).toMatchObject({ locationId: location.id });
  });

  test('shows members of the destination no picture from the previous location', async () => {
    await createAnalyzedPicture(server, camera, ['fox']);
    const viewer = await createMember(server, destination, 'viewer');

    await changeCamera(owner, { locationId: destination.id });

    expect(await fetchCamera(server, viewer, camera.id)).toMatchObject({ latestPicture: null });
  });

  test('removes the camera live for members of the previous location', async () => {
    const client = await connectLiveClient(server, await createMember(server, location, 'viewer'));

    await changeCamera(owner, { locationId: destination.id });

    expect(await client.waitForEvent('camera.deleted')).toMatchObject({ cameraId: camera.id });
  });

  test('is refused for a manager who owns the destination', async () => {
    const manager = await createMember(server, location, 'manager');
    const managersLocation = await createLocation(server, manager);

    const response = await changeCamera(manager, { locationId: managersLocation.id });

    expect(response.statusCode).toBe(403);
  });

  test("is refused for another user's location", async () => {
    const otherFixture = await createCameraFixture(server);

    const response = await changeCamera(owner, { locationId: otherFixture.location.id });

    expect(response.statusCode).toBe(404);
  });
});

test('removing a camera keeps its pictures', async () => {
  const pictureId = await createAnalyzedPicture(server, camera, ['fox']);

  await fetchBody(server, owner, 'DELETE', `/api/cameras/${camera.id}`);

  expect(await fetchCamera(server, owner, camera.id)).toBeUndefined();
  expect(await fetchPicture(server, owner, pictureId)).toMatchObject({ cameraName: null });
});
