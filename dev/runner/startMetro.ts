import { type ChildProcess, spawn } from 'node:child_process';
import { DEV_APPLE_TEAM_ID } from '../devSettings';
import { EXPO_ENVIRONMENT, EXPO_EXECUTABLE, MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from '../expo';
import type { DevOptions } from './devOptions';

type AppSettings = { apiUrl: string; mapStyleUrl: string };

/** Starts one Metro for the phone and one for the browser preview. Both end with this process. */
export function startMetro(
  { isOnLan, publicHost, ports }: DevOptions,
  { apiUrl, mapStyleUrl }: AppSettings,
): void {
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

  const children = [
    spawnExpo(MOBILE_DIRECTORY, ports.metro, '--dev-client'),
    spawnExpo(PREVIEW_DIRECTORY, ports.preview, '--web'),
  ];
  process.on('exit', () => children.forEach((child) => child.kill()));
}
