import {
  createCameraFixture,
  createLocation,
  createMember,
  createPicture,
} from '@trail-camera/test/server/factories';
import { connectLiveClient } from '@trail-camera/test/server/liveClient';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

let server, owner, location, camera, viewer, membersUrl;

beforeEach(async () => {
  server = await createTestServer();
  ({ owner, location, camera } = await createCameraFixture(server));
  viewer = await createMember(server, location, 'viewer');
  membersUrl = `/api/locations/${location.id}/members`;
});

test('lists the owner first, and no e-mail address', async () => {
  expect(await fetchBody(server, viewer, 'GET', membersUrl)).toEqual([
    { userId: owner.id, displayName: owner.displayName, role: 'owner', joinedAt: expect.any(String) },
    { userId: viewer.id, displayName: viewer.displayName, role: 'viewer', joinedAt: expect.any(String) },
  ]);
});

test('sends a member their new role', async () => {
  const client = await connectLiveClient(server, viewer);

  await fetchBody(server, owner, 'PUT', `${membersUrl}/${viewer.id}`, { role: 'manager' });

  expect(await client.waitForEvent('location.upserted')).toMatchObject({ location: { role: 'manager' } });
});

test('refuses to make a partner the owner', async () => {
  const { body } = await sendRequest(server, owner, 'PUT', `${membersUrl}/${viewer.id}`, { role: 'owner' });

  expect(body.code).toBe('invalid_request');
});

test.each([
  ['PUT', { role: 'viewer' }],
  ['DELETE', undefined],
] as const)("keeps the owner's membership when they %s it", async (method, body) => {
  await sendRequest(server, owner, method, `${membersUrl}/${owner.id}`, body);

  expect(await fetchBody(server, owner, 'GET', '/api/locations')).toMatchObject([{ role: 'owner' }]);
});

test('takes the location from a revoked member', async () => {
  await fetchBody(server, owner, 'DELETE', `${membersUrl}/${viewer.id}`);

  expect(await fetchBody(server, viewer, 'GET', '/api/locations')).toEqual([]);
});

test("sends a revoked member's open WebSocket nothing after location.deleted", async () => {
  const client = await connectLiveClient(server, viewer);

  await fetchBody(server, owner, 'DELETE', `${membersUrl}/${viewer.id}`);
  await createPicture(server, camera);
  // Events keep their order, so this one proves that the picture's events were dispatched.
  const ownLocation = await createLocation(server, viewer);
  await client.waitForEvent('location.upserted');

  expect(client.events).toEqual([
    { type: 'ready' },
    { type: 'location.deleted', locationId: location.id },
    { type: 'location.upserted', location: ownLocation },
  ]);
});

test('removes a member who leaves', async () => {
  await fetchBody(server, viewer, 'DELETE', `/api/locations/${location.id}/membership`);

  expect(await fetchBody(server, owner, 'GET', membersUrl)).toMatchObject([{ userId: owner.id }]);
});

test('tells the others that a member left', async () => {
  const client = await connectLiveClient(server, owner);

  await fetchBody(server, viewer, 'DELETE', `/api/locations/${location.id}/membership`);

  expect(await client.waitForEvent('resource.changed')).toMatchObject({ resource: 'members' });
});
