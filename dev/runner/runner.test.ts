import { once } from 'node:events';
import { createServer } from 'node:net';
import { registerCleanup } from '@trail-camera/test/server/cleanup';
import { parseDevOptions } from './devOptions';
import { requireFreePorts } from './requireFreePorts';

test('listens on loopback by default', () => {
  expect(parseDevOptions([]).listenHost).toBe('127.0.0.1');
});

test('adds --port-offset to the ports', () => {
  expect(parseDevOptions(['--port-offset', '100']).ports).toMatchObject({ api: 3100, smtp: 2625 });
});

test('refuses a manifest without a model directory', () => {
  expect(() => parseDevOptions(['--manifest', 'models.json'])).toThrow('--model-directory');
});

test('answers an unknown option with the known ones', () => {
  expect(() => parseDevOptions(['--rest'])).toThrow(/--rest.*--reset, --lan/);
});

test('names a taken port and the way around it', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  registerCleanup(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await expect(requireFreePorts('127.0.0.1', { api: port })).rejects.toThrow(
    new RegExp(`Port ${port} \\(api\\) is taken.*--port-offset`),
  );
});
