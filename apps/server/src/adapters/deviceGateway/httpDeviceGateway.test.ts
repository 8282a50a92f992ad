import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { registerCleanup } from '@trail-camera/test/server/cleanup';
import { FileTooLargeError, UnknownDeviceError } from './deviceGateway';
import { createHttpDeviceGateway } from './httpDeviceGateway';

const COMMAND = { type: 'unpair', deviceId: 'TC4GTEST0001', requestId: randomUUID() } as const;
const LIMITS = { maxBytes: 10, timeoutMs: 10_000 };

async function startBackend(listener: RequestListener, options = {}) {
  const handleRequest = jest.fn(listener);
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const gateway = createHttpDeviceGateway({ url: `${origin}/v1/`, token: 'secret', ...options });
  return { origin, gateway, handleRequest };
}

test('posts a command as JSON below the base URL, with the token', async () => {
  let received;
  const { gateway } = await startBackend(async (request, response) => {
    received = {
      url: request.url,
      authorization: request.headers.authorization,
      body: JSON.parse(await text(request)),
    };
    response.writeHead(202).end();
  });

  await gateway.sendCommand(COMMAND);

  expect(received).toEqual({ url: '/v1/commands', authorization: 'Bearer secret', body: COMMAND });
});

test.each([
  [422, UnknownDeviceError],
  [404, 'status 404'],
  [500, 'status 500'],
])('rejects a command that is answered with status %d', async (status, expectedError) => {
  const { gateway } = await startBackend((_request, response) => response.writeHead(status).end());

  await expect(gateway.sendCommand(COMMAND)).rejects.toThrow(expectedError);
});

test('rejects a command that is not answered in time', async () => {
  const { gateway } = await startBackend(() => undefined, { commandTimeoutMs: 20 });

  await expect(gateway.sendCommand(COMMAND)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test.each([
  ['https://devices.example/files/1.jpg', true],
  ['https://DEVICES.example:443/1.jpg', true],
  ['http://devices.example/1.jpg', false],
  ['https://devices.example:8443/1.jpg', false],
  ['https://devices.example.other.example/1.jpg', false],
  ['https://devices.example@other.example/1.jpg', false],
  ['https://user:password@devices.example/1.jpg', false],
  ['blob:https://devices.example/1', false],
  ['1.jpg', false],
])('isFileUrl(%s) is %s', (url, expected) => {
  const gateway = createHttpDeviceGateway({ url: 'https://devices.example/v1', token: 'secret' });

  expect(gateway.isFileUrl(url)).toBe(expected);
});

test('yields the start of a file before its end has arrived', async () => {
  const { gateway, origin } = await startBackend((_request, response) => response.write('start'));

  const stream = await gateway.openFile(`${origin}/1.mp4`, LIMITS);
  const { value: chunk } = await stream.iterator().next();

  expect(chunk.toString()).toBe('start');
});

test('does not contact another origin', async () => {
  const { gateway } = await startBackend((_request, response) => response.end());
  const other = await startBackend((_request, response) => response.end());

  await expect(gateway.openFile(`${other.origin}/1.jpg`, LIMITS)).rejects.toThrow('origin');
  expect(other.handleRequest).not.toHaveBeenCalled();
});

test('follows no redirect', async () => {
  const other = await startBackend((_request, response) => response.end());
  const { gateway, origin } = await startBackend((_request, response) =>
    response.writeHead(302, { location: other.origin }).end(),
  );

  await expect(gateway.openFile(`${origin}/1.jpg`, LIMITS)).rejects.toThrow();
  expect(other.handleRequest).not.toHaveBeenCalled();
});

test('refuses a file whose declared size exceeds the limit', async () => {
  const { gateway, origin } = await startBackend((_request, response) => response.end('x'.repeat(11)));

  await expect(gateway.openFile(`${origin}/1.jpg`, LIMITS)).rejects.toThrow(FileTooLargeError);
});

test('stops a file without a declared size at the limit', async () => {
  const { gateway, origin } = await startBackend((_request, response) => response.write('x'.repeat(11)));

  const stream = await gateway.openFile(`${origin}/1.jpg`, LIMITS);

  await expect(text(stream)).rejects.toThrow(FileTooLargeError);
});
