import { randomBytes, randomUUID } from 'node:crypto';
import { createCamera } from '@trail-camera/server/features/cameras';
import { addMember } from '@trail-camera/server/features/locations';
import { recordBatteryReport } from './alertFactories';
import { createLocation, createUser, ingestDemoPicture } from './factories';
import { createInvite } from './inviteFactories';
import { createBlankImage } from './pictureFactories';
import { fetchBody, sendRequest } from './requests';
import { ACTORS, ALLOWED, type RoutePermission } from './routePermissions';
import type { TestServer } from './testServer';

const WRONG_SIGNATURE = '0'.repeat(32);

function generateDeviceId() {
  return randomBytes(6).toString('hex').toUpperCase();
}

async function createUsers(server: TestServer) {
  const [owner, manager, viewer, partner, stranger] = await Promise.all(
    Array.from({ length: 5 }, () => createUser(server)),
  );
  return { owner, manager, viewer, partner, stranger, signedOut: null };
}

async function createSharedLocation(server: TestServer, { owner, manager, viewer, partner }) {
  const location = await createLocation(server, owner);
  for (const [user, role] of [
    [manager, 'manager'],
    [viewer, 'viewer'],
    [partner, 'viewer'],
  ]) {
    await addMember(server.database, {
      locationId: location.id,
      userId: user.id,
      role,
      joinedAt: server.clock.now(),
    });
  }
  return location;
}

/** Creates one of everything that a route can refer to, and the value for each path parameter. */
async function createResources(server: TestServer, users, cameraKind: 'own' | 'foreign') {
  const { owner, partner } = users;
  const location = await createSharedLocation(server, users);
  const locationId = location.id;
  const deviceId = cameraKind === 'own' ? generateDeviceId() : undefined;
  const camera = {
    locationId,
    id: await createCamera(server, { locationId, name: 'Oak', kind: cameraKind, deviceId }),
  };
  await recordBatteryReport(server, camera, 80);
  const imageBytes = await createBlankImage().jpeg().toBuffer();
  const source = cameraKind === 'own' ? 'device' : 'mail';
  const pictureId = await ingestDemoPicture(server, camera, undefined, { bytes: imageBytes, source });
  const invite = await createInvite(server, owner, location);
  const pairingInput = { name: 'Oak', simType: 'own', deviceId: generateDeviceId() };
  const pairing = await fetchBody(
    server,
    owner,
    'POST',
    `/api/locations/${locationId}/pairings`,
    pairingInput,
  );
  const parameters = {
    locationId,
    pictureId,
    cameraId: camera.id,
    inviteId: invite.id,
    pairingId: pairing.id,
    userId: partner.id,
    token: invite.token,
    exportId: randomUUID(),
    messageId: randomUUID(),
    videoIndex: 0,
    variant: 'hd',
    channel: 'push',
    signature: WRONG_SIGNATURE,
  };
  return { ...users, location, invite, imageBytes, parameters, unusedDeviceId: generateDeviceId() };
}

/** Calls the route once as each actor, each time on new resources, and returns the outcomes. */
export async function requestAsEachActor(server: TestServer, { route, body, cameraKind }: RoutePermission) {
  const users = await createUsers(server);
  const [method, pattern] = route.split(' ');
  const query = new URLSearchParams({
    fileName: 'a.jpg',
    userId: users.owner.id,
    expires: '9999999999',
    signature: WRONG_SIGNATURE,
  });
  const outcomes = {};
  for (const actor of ACTORS) {
    const resources = await createResources(server, users, cameraKind ?? 'foreign');
    const path = pattern.replace(/:(\w+)/g, (_match, name) => resources.parameters[name]);
    const payload = body?.(resources);
    const headers = Buffer.isBuffer(payload) ? { 'content-type': 'image/jpeg' } : {};
    const { statusCode } = await sendRequest(
      server,
      users[actor],
      method,
      `${path}?${query}`,
      payload,
      headers,
    );
    outcomes[actor] = statusCode < 300 ? ALLOWED : statusCode;
  }
  return outcomes;
}
