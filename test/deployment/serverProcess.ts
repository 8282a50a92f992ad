import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { registerCleanup } from '../server/cleanup';
import { findFreePort } from '../server/freePort';
import { waitUntil } from '../server/waitUntil';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUNDLE_PATH = path.join(ROOT_DIRECTORY, 'apps/server/dist/main.js');

const START_TIMEOUT_MS = 60_000;

export type Environment = Record<string, string | undefined>;

export function buildServer() {
  execFileSync('npm', ['run', 'build'], { cwd: ROOT_DIRECTORY, stdio: 'pipe' });
}

/** Runs the built production entry with only the variables in `environment`. */
export function spawnServerProcess(environment: Environment) {
  const child = spawn(process.execPath, [BUNDLE_PATH], { cwd: ROOT_DIRECTORY, env: environment });
  const chunks: Buffer[] = [];
  child.stdout.on('data', (chunk: Buffer) => chunks.push(chunk));
  child.stderr.on('data', (chunk: Buffer) => chunks.push(chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const kill = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exitCode;
  };
  registerCleanup(() => kill('SIGKILL'));
  return { child, exitCode, kill, getOutput: () => Buffer.concat(chunks).toString() };
}

/** Resolves once the process is ready. It listens on free loopback ports unless `environment` names them. */
export async function startServerProcess(environment: Environment) {
  const httpPort = environment.HTTP_PORT ?? String(await findFreePort());
  const smtpPort = environment.SMTP_PORTS ?? String(await findFreePort());
  const url = `http://127.0.0.1:${httpPort}`;
  const serverProcess = spawnServerProcess({
    ...environment,
    PUBLIC_URL: url,
    HTTP_PORT: httpPort,
    SMTP_PORTS: smtpPort,
  });
  await waitUntil(async () => {
    if (serverProcess.child.exitCode !== null) {
      throw new Error(
        `server exited with code ${serverProcess.child.exitCode}: ${serverProcess.getOutput()}`,
      );
    }
    return (await fetch(`${url}/ready`).catch(() => undefined))?.ok;
  }, START_TIMEOUT_MS);
  return { ...serverProcess, url, smtpPort: Number(smtpPort) };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
