import { createCameraFixture, createMember, createUser } from '@trail-camera/test/server/factories';
import { connectLiveClient } from '@trail-camera/test/server/liveClient';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer, type TestServer } from '@trail-camera/test/server/testServer';

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
});

test('updates only the fields that are sent', async () => {
  const user = await createUser(server, { language: 'de' });

  const updatedUser = await fetchBody(server, user, 'PATCH', '/api/account', { timezone: 'Europe/Warsaw' });

  expect(updatedUser).toMatchObject({
    displayName: user.displayName,
    language: 'de',
    timezone: 'Europe/Warsaw',
  });
});

test.each([[{ displayName: '  ' }], [{ timezone: 'Mars/Olympus' }], [{ email: 'other@example.com' }]])(
  'refuses the update %j',
  async (update) => {
    const { body } = await sendRequest(server, await createUser(server), 'PATCH', '/api/account', update);

    expect(body.code).toBe('invalid_request');
  },
);

test('announces a new name to partners', async () => {
  const { owner, location } = await createCameraFixture(server);
  const partnerClient = await connectLiveClient(server, await createMember(server, location, 'viewer'));

  await fetchBody(server, owner, 'PATCH', '/api/account', { displayName: 'Anna' });

  expect(await partnerClient.waitForEvent('resource.changed')).toMatchObject({ resource: 'members' });
});
