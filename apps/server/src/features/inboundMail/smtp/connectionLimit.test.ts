import { once } from 'node:events';
import { connect } from 'node:net';
import { registerCleanup } from '@trail-camera/test/server/cleanup';
import { createTestServer } from '@trail-camera/test/server/testServer';
import { waitUntil } from '@trail-camera/test/server/waitUntil';
import { createConnectionLimit, MAX_CONNECTION_COUNT_PER_ADDRESS } from './connectionLimit';

async function openConnection(server) {
  const socket = connect(server.smtpPort, '127.0.0.1');
  registerCleanup(() => socket.destroy());
  const [greeting] = await once(socket, 'data');
  return { socket, greeting: String(greeting) };
}

/** Opens them one by one, because the listen backlog is small on some systems. */
async function openAllowedConnections(server) {
  const connections = [];
  while (connections.length < MAX_CONNECTION_COUNT_PER_ADDRESS) {
    connections.push(await openConnection(server));
  }
  return connections;
}

/** Returns the refusal of a session from `remoteAddress` while `busyAddress` is at its limit. */
function getRefusal(busyAddress: string, remoteAddress: string) {
  const { onConnect } = createConnectionLimit();
  for (let index = 0; index < MAX_CONNECTION_COUNT_PER_ADDRESS; index += 1) {
    onConnect({ id: `${index}`, remoteAddress: busyAddress }, jest.fn());
  }
  return new Promise((resolve) => onConnect({ id: 'next', remoteAddress }, resolve));
}

test('greets 200 connections of one address, and answers the next with 421 and the limit', async () => {
  const server = await createTestServer();
  const connections = await openAllowedConnections(server);

  const { greeting } = await openConnection(server);

  expect([connections.at(-1).greeting, greeting]).toEqual([
    expect.stringMatching(/^220 /),
    expect.stringMatching(/^421 .*at most 200 connections/),
  ]);
});

test('greets the address again when one of its connections has ended', async () => {
  const server = await createTestServer();
  const [{ socket }] = await openAllowedConnections(server);
  const isGreeted = async () => (await openConnection(server)).greeting.startsWith('220 ');

  socket.destroy();

  expect(await waitUntil(isGreeted)).toBe(true);
});

test.each([
  ['another address', '192.0.2.2'],
  ['a socket without an address', ''],
])('accepts %s while one address is at its limit', async (_description, remoteAddress) => {
  expect(await getRefusal('192.0.2.1', remoteAddress)).toBeUndefined();
});

test('counts an IPv6 /64 network as one address', async () => {
  expect(await getRefusal('2001:db8::1', '2001:db8::2')).toMatchObject({ responseCode: 421 });
});
