import { parseDevOptions } from './runner/devOptions';
import { startDevEnvironment } from './runner/startDevEnvironment';
import { StartupError } from './runner/startupError';

async function runUntilSignal(): Promise<void> {
  const options = parseDevOptions(process.argv.slice(2));
  const stopSignal = new Promise<undefined>((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => resolve(undefined)));
  });
  // A signal during the start must reach `process.exit` too, because that ends the Metro processes.
  const environment = await Promise.race([startDevEnvironment(options), stopSignal]);
  await stopSignal;
  await environment?.stop();
  process.exit(0);
}

runUntilSignal().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
