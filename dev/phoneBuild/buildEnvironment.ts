import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DEV_APPLE_TEAM_ID } from '../devSettings';
import { EXPO_ENVIRONMENT, EXPO_EXECUTABLE } from '../expo';

export const APP_ID = 'example.trailcam.app';
export const LINK_HOST = 'app.trailcam.example';

export type Check = { description: string; actual: unknown; expected: unknown };

/** Metro caches inlined variables in `temporaryDirectory`, so the example address reaches no real build. */
export async function runExpo(
  commandArguments: string[],
  projectDirectory: string,
  temporaryDirectory: string,
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_EXECUTABLE, ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      TMPDIR: temporaryDirectory,
      APP_ID,
      APPLE_TEAM_ID: DEV_APPLE_TEAM_ID,
      EXPO_PUBLIC_API_URL: `https://${LINK_HOST}`,
    },
  });
}
