import {
  createCameraFixture,
  createLocation,
  createMember,
  createUser,
  ingestDemoPicture,
} from '@trail-camera/test/server/factories';
import { connectLiveClient, openLiveSocket } from '@trail-camera/test/server/liveClient';
import { fetchBody } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

let server;

beforeEach(async () => {
  server = await createTestServer();
});

test('sends a new picture to a member of its location', async () => {
  const { location, camera } = await createCameraFixture(server);
  const client = await connectLiveClient(server, await createMember(server, location, 'viewer'));

  const pictureId = await ingestDemoPicture(server, camera);

  expect(await client.waitForEvent('picture.upserted')).toMatchObject({ picture: { id: pictureId } });
});

test('sends a stranger nothing about a new picture', async () => {
  const { camera } = await createCameraFixture(server);
  const stranger = await createUser(server);
  const client = await connectLiveClient(server, stranger);

  await ingestDemoPicture(server, camera);
  await createLocation(server, stranger);
  await client.waitForEvent('location.upserted');

  expect(client.events.map((event) => event.type)).toEqual(['ready', 'location.upserted']);
});

test('closes a socket with an unknown token as unauthenticated', async () => {
  const client = await openLiveSocket(server, { token: 'unknown' });

  expect(await client.closeCode).toBe(4401);
});

test('closes the socket of a session that signs out', async () => {
  const user = await createUser(server);
  const client = await connectLiveClient(server, user);

  await fetchBody(server, user, 'POST', '/api/auth/sign-out');

  expect(await client.closeCode).toBe(4401);
});

describe('after the connection that listens for changes is cut', () => {
  async function cutListenConnection() {
    await server.pool.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen changes'",
    );
  }

  test('asks clients to reconnect', async () => {
    const client = await connectLiveClient(server, await createUser(server));

    await cutListenConnection();

    expect(await client.closeCode).toBe(1013);
  });

  test('sends changes to a client that reconnected', async () => {
    const user = await createUser(server);
    const firstClient = await connectLiveClient(server, user);
    await cutListenConnection();
    await firstClient.closeCode;
    const secondClient = await connectLiveClient(server, user);

    const location = await createLocation(server, user);

    expect(await secondClient.waitForEvent('location.upserted')).toMatchObject({
      location: { id: location.id },
    });
  });
});
