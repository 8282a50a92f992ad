import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { registerCleanup } from './cleanup';

/** Starts a loopback server in the role of a camera vendor's picture host. Replace `handleRequest` at will. */
export async function startPictureHost(handleRequest: RequestListener) {
  const server = createServer((request, response) => {
    host.requestedPaths.push(request.url);
    host.handleRequest(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  const host = { port, origin: `http://127.0.0.1:${port}`, requestedPaths: [] as string[], handleRequest };
  return host;
}
