import { createLocation, createMember, createUser } from '@trail-camera/test/server/factories';
import { acceptInvite, createInvite } from '@trail-camera/test/server/inviteFactories';
import { runSweeps } from '@trail-camera/test/server/jobs';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

let server, owner, location, invite, invitesUrl;

function previewInvite() {
  return sendRequest(server, null, 'POST', '/api/invites/preview', { token: invite.token });
}

beforeEach(async () => {
  server = await createTestServer();
  server.clock.setTime('2026-10-20T18:00:00Z');
  owner = await createUser(server);
  location = await createLocation(server, owner);
  invite = await createInvite(server, owner, location, 'manager');
  invitesUrl = `/api/locations/${location.id}/invites`;
});

test('shows what an invite offers without a session', async () => {
  expect((await previewInvite()).body).toEqual({
    locationId: location.id,
    locationName: 'Forest edge',
    inviterName: owner.displayName,
    role: 'manager',
    expiresAt: '2026-10-27T18:00:00.000Z',
  });
});

test('stores no token', async () => {
  const { rows } = await server.pool.query('select * from invites');

  expect(JSON.stringify(rows)).not.toContain(invite.token);
});

test('lists an open invite without its link', async () => {
  const { id, role, createdAt, expiresAt } = invite;

  expect(await fetchBody(server, owner, 'GET', invitesUrl)).toEqual([{ id, role, createdAt, expiresAt }]);
});

test("gives the accepting user the invite's role", async () => {
  const { body } = await acceptInvite(server, await createUser(server), invite);

  expect(body).toMatchObject({ id: location.id, role: 'manager' });
});

test('accepts an invite in the last second of its 7 days', async () => {
  server.clock.advanceTime({ days: 7, seconds: -1 });

  expect((await acceptInvite(server, await createUser(server), invite)).statusCode).toBe(200);
});

test('admits one of five users who accept at the same moment', async () => {
  const users = await Promise.all(Array.from({ length: 5 }, () => createUser(server)));

  const responses = await Promise.all(users.map((user) => acceptInvite(server, user, invite)));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 410, 410, 410, 410]);
  expect(await fetchBody(server, owner, 'GET', `/api/locations/${location.id}/members`)).toHaveLength(2);
});

describe.each([
  ['used', async () => acceptInvite(server, await createUser(server), invite)],
  ['revoked', () => fetchBody(server, owner, 'DELETE', `${invitesUrl}/${invite.id}`)],
  ['expired', () => server.clock.advanceTime({ days: 7 })],
])('an invite that is %s', (_status, closeInvite) => {
  beforeEach(async () => {
    await closeInvite();
  });

  test('cannot be accepted', async () => {
    expect((await acceptInvite(server, await createUser(server), invite)).body.code).toBe('invite_invalid');
  });

  test('has no preview', async () => {
    expect((await previewInvite()).body.code).toBe('invite_invalid');
  });

  test('is not listed', async () => {
    expect(await fetchBody(server, owner, 'GET', invitesUrl)).toEqual([]);
  });
});

describe("an existing member's attempt", () => {
  test('is refused', async () => {
    const viewer = await createMember(server, location, 'viewer');

    expect((await acceptInvite(server, viewer, invite)).body.code).toBe('already_member');
  });

  test('leaves the invite open', async () => {
    await acceptInvite(server, await createMember(server, location, 'viewer'), invite);

    expect((await acceptInvite(server, await createUser(server), invite)).statusCode).toBe(200);
  });
});

test('refuses an invite to a deleted location', async () => {
  await fetchBody(server, owner, 'DELETE', `/api/locations/${location.id}`);

  expect((await acceptInvite(server, await createUser(server), invite)).body.code).toBe('invite_invalid');
});

test("does not revoke an invite through another owner's location", async () => {
  const otherOwner = await createUser(server);
  const otherLocation = await createLocation(server, otherOwner);

  await sendRequest(server, otherOwner, 'DELETE', `/api/locations/${otherLocation.id}/invites/${invite.id}`);

  expect((await previewInvite()).statusCode).toBe(200);
});

test("refuses an account's 31st attempt to accept", async () => {
  const user = await createUser(server);
  await Promise.all(Array.from({ length: 30 }, () => acceptInvite(server, user, { token: 'unknown' })));

  expect((await acceptInvite(server, user, invite)).body.code).toBe('rate_limited');
});

test('deletes the row of an expired invite', async () => {
  server.clock.advanceTime({ days: 7 });

  await runSweeps(server);

  expect((await server.pool.query('select id from invites')).rows).toEqual([]);
});
