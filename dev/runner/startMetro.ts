import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { DEV_APPLE_TEAM_ID } from '../devSettings';
import { EXPO_ENVIRONMENT, EXPO_EXECUTABLE, MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from '../expo';
import type { DevOptions } from './devOptions';
import { StartupError } from './startupError';

const POLL_INTERVAL_MS = 200;

type AppSettings = { apiUrl: string; mapStyleUrl: string };

type Metro = { waitUntilReady(): Promise<void> };

async function waitForMetro(child: ChildProcess, port: number): Promise<void> {
  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => undefined))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new StartupError(`Metro on port ${port} stopped during its start; its output above says why.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Starts one Metro for the phone and one for the browser preview. Both end with this process. */
export function startMetro(
  { isOnLan, publicHost, ports }: DevOptions,
  { apiUrl, mapStyleUrl }: AppSettings,
): Metro {
  function spawnExpo(directory: string, port: number, targetFlag: string): ChildProcess {
    const expoArguments = ['start', targetFlag, '--port', String(port), isOnLan ? '--lan' : '--localhost'];
    // Expo binds to "localhost", which must resolve to the IPv4 address that the other servers use.
    return spawn(process.execPath, ['--dns-result-order=ipv4first', EXPO_EXECUTABLE, ...expoArguments], {
      cwd: directory,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        // The config plugin warns without a team id, although Metro signs nothing.
        APPLE_TEAM_ID: DEV_APPLE_TEAM_ID,
        ...process.env,
        ...EXPO_ENVIRONMENT,
        BROWSER: 'none',
        // Headless mode sets this, and Expo then prints a warning.
        EXPO_NO_WEB_SETUP: '0',
        REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_MAP_STYLE_URL: mapStyleUrl,
      },
    });
  }

  const phoneMetro = spawnExpo(MOBILE_DIRECTORY, ports.metro, '--dev-client');
  const previewMetro = spawnExpo(PREVIEW_DIRECTORY, ports.preview, '--web');
  process.on('exit', () => [phoneMetro, previewMetro].forEach((child) => child.kill()));
  return {
    async waitUntilReady() {
      await Promise.all([waitForMetro(phoneMetro, ports.metro), waitForMetro(previewMetro, ports.preview)]);
    },
  };
}
