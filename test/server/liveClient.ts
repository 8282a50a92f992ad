import { once } from 'node:events';
import { WebSocket } from 'ws';
import { registerCleanup } from './cleanup';
import { waitUntil } from './waitUntil';

/** Opens the live WebSocket as `user` and records its events, without waiting for an answer. */
export async function openLiveSocket(server: { url: string }, user: { token: string }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/live`);
  const events = [];
  socket.on('message', (message) => events.push(JSON.parse(message.toString())));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  registerCleanup(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: user.token }));
  const waitForEvent = (type: string, isMatch = (_event) => true) =>
    waitUntil(() => events.find((event) => event.type === type && isMatch(event)));
  return { events, closeCode, waitForEvent };
}

/** Resolves once the server sends changes to `user`. */
export async function connectLiveClient(server: { url: string }, user: { token: string }) {
  const client = await openLiveSocket(server, user);
  await client.waitForEvent('ready');
  return client;
}
