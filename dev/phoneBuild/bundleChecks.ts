import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { type Check, LINK_HOST } from './buildEnvironment';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

// Source paths are relative to the repository root.
const NON_PRODUCTION_SOURCE = /^\/(dev|test|bench|apps\/server)\/|\.test\.tsx?$/;
const BROWSER_ONLY_SOURCE =
  /\/node_modules\/(react-native-web|react-dom|sql\.js|maplibre-gl|sonner)\/|^\/apps\/.*\.web\.tsx?$/;

export async function getBundleChecks(
  exportDirectory: string,
  platform: 'ios' | 'android',
): Promise<Check[]> {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) {
    throw new Error(`${bundleDirectory} holds no .hbc file`);
  }
  const bundlePath = path.join(bundleDirectory, bundleName);
  const bundle = await readFile(bundlePath);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return [
    {
      description: `${platform}: the bundle is Hermes bytecode (${(bundle.length / 1e6).toFixed(1)} MB)`,
      actual: bundle.subarray(0, 8).toString('hex'),
      expected: HERMES_MAGIC_NUMBER,
    },
    {
      description: `${platform}: the bundle holds the native services and the server's address`,
      actual: [sources.includes('/apps/mobile/src/platform/nativeServices.ts'), bundle.includes(LINK_HOST)],
      expected: [true, true],
    },
    {
      description: `${platform}: the bundle holds no stand-in, test or server code`,
      actual: sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
      expected: [],
    },
    {
      description: `${platform}: the bundle holds no browser-only code`,
      actual: sources.filter((source) => BROWSER_ONLY_SOURCE.test(source)),
      expected: [],
    },
  ];
}
