// Checks what can be checked of the phone build without Xcode, the Android SDK or a network.
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { MOBILE_DIRECTORY } from '../expo';
import { getAndroidChecks } from './androidChecks';
import { type Check, runExpo } from './buildEnvironment';
import { getBundleChecks } from './bundleChecks';
import { getIosChecks } from './iosChecks';

const NATIVE_PROJECT_INPUTS = ['app.config.ts', 'assets', 'locales', 'package.json', 'targets'];

/** Works on a copy, because `expo prebuild` also edits package.json. */
async function checkNativeProjects(temporaryDirectory: string): Promise<Check[]> {
  const projectDirectory = path.join(temporaryDirectory, 'mobile');
  for (const fileName of NATIVE_PROJECT_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, fileName), path.join(projectDirectory, fileName), {
      recursive: true,
    });
  }
  await symlink(
    path.resolve(MOBILE_DIRECTORY, '../../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], projectDirectory, temporaryDirectory);
  return [...getIosChecks(projectDirectory), ...(await getAndroidChecks(projectDirectory))];
}

async function checkBundles(temporaryDirectory: string): Promise<Check[]> {
  const exportDirectory = path.join(temporaryDirectory, 'export');
  const exportArguments = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  await runExpo([...exportArguments, '--output-dir', exportDirectory], MOBILE_DIRECTORY, temporaryDirectory);
  return [
    ...(await getBundleChecks(exportDirectory, 'ios')),
    ...(await getBundleChecks(exportDirectory, 'android')),
  ];
}

function reportCheck({ description, actual, expected }: Check): void {
  if (isDeepStrictEqual(actual, expected)) {
    console.log(`ok      ${description}`);
    return;
  }
  console.error(
    `FAILED  ${description}\n  expected ${JSON.stringify(expected)}\n  received ${JSON.stringify(actual)}`,
  );
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'trail-camera-phone-build-'));
  try {
    (await checkNativeProjects(temporaryDirectory)).forEach(reportCheck);
    (await checkBundles(temporaryDirectory)).forEach(reportCheck);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

void main();
