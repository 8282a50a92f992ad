import { parseDevOptions } from './runner/devOptions';
import { startDevEnvironment } from './runner/startDevEnvironment';
import { StartupError } from './runner/startupError';

async function runUntilSignal(): Promise<void> {
  const environment = await startDevEnvironment(parseDevOptions(process.argv.slice(2)));
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve));
  await environment.stop();
  process.exit(0);
}

runUntilSignal().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
