import { randomUUID } from 'node:crypto';
import { readDemoFile } from '@trail-camera/dev/demoPictures';
import { registerUser } from '@trail-camera/server/features/accounts';
import { ingestPicture } from '@trail-camera/server/features/pictures';
import { runPendingJobs } from './jobs';
import { fetchBody } from './requests';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'correct horse';

/** Returns the user with its session `token`. */
export async function createUser(server: TestServer, overrides = {}) {
  const registration = {
    email: `hunter-${randomUUID().slice(0, 8)}@example.com`,
    password: TEST_PASSWORD,
    language: 'en' as const,
    timezone: 'Europe/Berlin',
    ...overrides,
  };
  const { token, user } = await registerUser(server, registration);
  return { ...user, token };
}

export function createLocation(server: TestServer, owner, overrides = {}) {
  return fetchBody(server, owner, 'POST', '/api/locations', {
    name: 'Forest edge',
    lat: 50.62,
    lng: 9.31,
    ...overrides,
  });
}

export function createCamera(server: TestServer, owner, location, overrides = {}) {
  return fetchBody(server, owner, 'POST', `/api/locations/${location.id}/cameras`, {
    name: 'Old oak',
    kind: 'foreign',
    ...overrides,
  });
}

/** Returns a new user who has `role` at `location`. */
export async function createMember(server: TestServer, location, role: 'manager' | 'viewer', overrides = {}) {
  const member = await createUser(server, overrides);
  await server.database
    .insertInto('memberships')
    .values({ locationId: location.id, userId: member.id, role, joinedAt: server.clock.now() })
    .execute();
  return member;
}

/** Returns an owner with one location and one camera of another brand. */
export async function createCameraFixture(server: TestServer) {
  const owner = await createUser(server);
  const location = await createLocation(server, owner);
  return { owner, location, camera: await createCamera(server, owner, location) };
}

/** Ingests a demo picture without running its jobs, and returns its id. */
export async function ingestDemoPicture(
  server: TestServer,
  camera,
  fileName = 'fox-night-01.jpg',
  overrides = {},
) {
  const { pictureId } = await ingestPicture(server, {
    cameraId: camera.id,
    locationId: camera.locationId,
    source: 'mail',
    bytes: await readDemoFile(fileName),
    fileName,
    messageId: randomUUID(),
    reportedCapturedAt: null,
    receivedAt: server.clock.now(),
    temperatureC: null,
    ...overrides,
  });
  return pictureId;
}

/** Ingests a demo picture, runs its jobs, and returns its id. */
export async function createPicture(...parameters: Parameters<typeof ingestDemoPicture>) {
  const pictureId = await ingestDemoPicture(...parameters);
  await runPendingJobs(parameters[0]);
  return pictureId;
}
