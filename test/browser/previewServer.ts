import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createDemoMapStyle } from '@trail-camera/dev/mapStyle/demoMapStyle';
import sirv from 'sirv';
import { registerCleanup } from '../server/cleanup';
import { createTestServer, startTestWorker, type TestServerOptions } from '../server/testServer';
import { PREVIEW_BUILD_DIRECTORY } from './buildPreview';

/**
 * Starts a test server and, at `previewUrl`, the exported app with that server's API on the same origin.
 * Links in mails and pushes therefore open the app. With `hasWorker: false`, jobs wait for `runPendingJobs`.
 */
export async function createPreviewServer({
  hasWorker = true,
  ...options
}: TestServerOptions & { hasWorker?: boolean } = {}) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  registerCleanup(() => httpServer.close().closeAllConnections());
  const previewUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const server = await createTestServer({
    ...options,
    settings: { publicUrl: previewUrl, ...options.settings },
  });
  const servePreview = sirv(PREVIEW_BUILD_DIRECTORY, { single: true, maxAge: 3600 });
  httpServer.on('request', (request, response) => {
    if (request.url.startsWith('/api/')) {
      server.api.routing(request, response);
    } else if (request.url === '/map/style.json') {
      response.setHeader('content-type', 'application/json').end(JSON.stringify(createDemoMapStyle()));
    } else {
      servePreview(request, response);
    }
  });
  httpServer.on('upgrade', (request, socket, head) =>
    server.api.server.emit('upgrade', request, socket, head),
  );
  if (hasWorker) {
    await startTestWorker(server);
  }
  return { ...server, previewUrl };
}

export type PreviewServer = Awaited<ReturnType<typeof createPreviewServer>>;
