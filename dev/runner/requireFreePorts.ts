import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from './startupError';

export async function requireFreePorts(host: string, portByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portByName)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new StartupError(
        `Port ${port} (${name}) is taken. Stop the program that uses it, or run: npm run dev -- --port-offset 100`,
      );
    });
    await once(server.close(), 'close');
  }
}
