import { signIn } from '@trail-camera/test/server/accountFactories';
import { createUser, TEST_PASSWORD } from '@trail-camera/test/server/factories';
import { runSweeps } from '@trail-camera/test/server/jobs';
import { fetchBody, sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer, type TestServer } from '@trail-camera/test/server/testServer';

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
});

async function getAccountStatusCode(session) {
  return (await sendRequest(server, session, 'GET', '/api/account')).statusCode;
}

test('a session expires after 180 days without use', async () => {
  const user = await createUser(server);

  server.clock.advanceTime({ days: 180 });

  expect(await getAccountStatusCode(user)).toBe(401);
});

test('using a session extends it', async () => {
  const user = await createUser(server);
  server.clock.advanceTime({ days: 100 });
  await fetchBody(server, user, 'GET', '/api/account');

  server.clock.advanceTime({ days: 100 });

  expect(await getAccountStatusCode(user)).toBe(200);
});

test('signing out ends only that session', async () => {
  const user = await createUser(server);
  const { body: otherSession } = await signIn(server, user.email, TEST_PASSWORD);

  await fetchBody(server, user, 'POST', '/api/auth/sign-out');

  expect(await getAccountStatusCode(user)).toBe(401);
  expect(await getAccountStatusCode(otherSession)).toBe(200);
});

test('the sweep deletes expired sessions', async () => {
  await createUser(server);
  server.clock.advanceTime({ days: 180 });

  await runSweeps(server);

  expect(await server.database.selectFrom('sessions').select('id').execute()).toEqual([]);
});
