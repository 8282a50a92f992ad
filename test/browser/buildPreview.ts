import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_ENVIRONMENT, EXPO_EXECUTABLE, PREVIEW_DIRECTORY } from '@trail-camera/dev/expo';

export const PREVIEW_BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/**
 * Exports the browser preview, which then calls the API on its own origin. Only a development build prints
 * React's warnings. Set REUSE_PREVIEW_BUILD=1 to keep the last export while you work on a test.
 */
export async function buildPreview({ isDevelopment = false } = {}) {
  if (process.env.REUSE_PREVIEW_BUILD) {
    return;
  }
  const exportArguments = ['export', '--platform', 'web', '--output-dir', PREVIEW_BUILD_DIRECTORY];
  await promisify(execFile)(
    process.execPath,
    [EXPO_EXECUTABLE, ...exportArguments, ...(isDevelopment ? ['--dev', '--no-minify'] : [])],
    {
      cwd: PREVIEW_DIRECTORY,
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        NODE_ENV: isDevelopment ? 'development' : 'production',
        EXPO_PUBLIC_API_URL: '',
        EXPO_PUBLIC_MAP_STYLE_URL: '/map/style.json',
      },
    },
  );
}
