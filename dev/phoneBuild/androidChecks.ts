import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { APP_LINK_PATHS, APP_LINK_SCHEME } from '@trail-camera/contract/links';
import { AndroidConfig } from 'expo/config-plugins';
import { MOBILE_DIRECTORY } from '../expo';
import { type Check, LINK_HOST } from './buildEnvironment';

const { getMainActivityOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  // Saves a picture to the photos up to Android 12.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const EXPECTED_RESOURCES = [
  'drawable-night-xxhdpi/splashscreen_logo.png',
  'drawable-xxhdpi/notification_icon.png',
  'drawable-xxhdpi/splashscreen_logo.png',
  'mipmap-xxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxhdpi/ic_launcher_monochrome.webp',
  'values-b+de/strings.xml',
];

function listLibraryManifestPaths(): string[] {
  const packagePath = path.join(MOBILE_DIRECTORY, 'package.json');
  const { dependencies } = JSON.parse(readFileSync(packagePath, 'utf8')) as { dependencies: object };
  const moduleDirectories = createRequire(packagePath).resolve.paths('expo') ?? [];
  return Object.keys(dependencies).flatMap(
    (name) =>
      moduleDirectories
        .map((directory) => path.join(directory, name, 'android/src/main/AndroidManifest.xml'))
        .find(existsSync) ?? [],
  );
}

/** Gradle merges the libraries' manifests into the app's, and honours its `tools:node="remove"`. */
async function listMergedPermissions(appManifestPath: string): Promise<string[]> {
  const manifests = await Promise.all(
    [appManifestPath, ...listLibraryManifestPaths()].map(readAndroidManifestAsync),
  );
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$);
  const removedNames = declarations
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const names = new Set(declarations.map((entry) => entry['android:name']));
  return [...names].filter((name) => !removedNames.includes(name)).toSorted();
}

export async function getAndroidChecks(projectDirectory: string): Promise<Check[]> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
  const intentFilters =
    getMainActivityOrThrow(await readAndroidManifestAsync(manifestPath))['intent-filter'] ?? [];
  const verifiedLinks = intentFilters
    .filter((filter) => filter.$?.['android:autoVerify'] === 'true')
    .flatMap((filter) => filter.data ?? []);
  return [
    {
      description: 'android: only the permissions in use are declared',
      actual: await listMergedPermissions(manifestPath),
      expected: EXPECTED_PERMISSIONS,
    },
    {
      description: "android: the app's scheme opens the app",
      actual: intentFilters
        .flatMap((filter) => filter.data ?? [])
        .some((link) => link.$['android:scheme'] === APP_LINK_SCHEME),
      expected: true,
    },
    {
      description: "android: each of the server's link paths is a verified link",
      actual: verifiedLinks.map((link) => link.$['android:host']),
      expected: Object.values(APP_LINK_PATHS).map(() => LINK_HOST),
    },
    {
      description: 'android: icons, splash images and German resources are generated',
      actual: EXPECTED_RESOURCES.filter((resource) => !existsSync(path.join(mainDirectory, 'res', resource))),
      expected: [],
    },
  ];
}
