import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { APP_LINK_SCHEME } from '@trail-camera/contract/links';
import { APP_ID, type Check, LINK_HOST } from './buildEnvironment';

const PROJECT_NAME = 'TrailCameraPhoto';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-client adds this key, and a build phase that strips it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function listUsageKeys(fileContent: string): string[] {
  return (fileContent.match(/NS\w+UsageDescription/g) ?? [])
    .filter((key) => key !== DEVELOPMENT_USAGE_KEY)
    .toSorted();
}

export function getIosChecks(projectDirectory: string): Check[] {
  const getPath = (filePath: string): string => path.join(projectDirectory, 'ios', filePath);
  const readText = (filePath: string): string => readFileSync(getPath(filePath), 'utf8');
  const infoText = readText(`${PROJECT_NAME}/Info.plist`);
  const info = plist.parse(infoText) as {
    CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
    UIBackgroundModes?: string[];
  };
  const entitlements = plist.parse(readText(`${PROJECT_NAME}/${PROJECT_NAME}.entitlements`)) as Record<
    string,
    unknown
  >;
  const xcodeProject = readText(`${PROJECT_NAME}.xcodeproj/project.pbxproj`);
  const deploymentTargets = new Set(xcodeProject.match(/IPHONEOS_DEPLOYMENT_TARGET = [\d.]+/g));
  return [
    {
      description: 'ios: only the permissions in use are declared',
      actual: listUsageKeys(infoText),
      expected: EXPECTED_USAGE_KEYS,
    },
    ...['en', 'de'].map((language) => ({
      description: `ios: each permission has a text in "${language}"`,
      actual: listUsageKeys(readText(`${PROJECT_NAME}/Supporting/${language}.lproj/InfoPlist.strings`)),
      expected: EXPECTED_USAGE_KEYS,
    })),
    {
      description: 'ios: no background mode is declared',
      actual: info.UIBackgroundModes ?? [],
      expected: [],
    },
    {
      description: "ios: the app's scheme and the server's links open the app",
      actual: [
        info.CFBundleURLTypes.some((urlType) => urlType.CFBundleURLSchemes.includes(APP_LINK_SCHEME)),
        entitlements['com.apple.developer.associated-domains'],
      ],
      expected: [true, [`applinks:${LINK_HOST}`]],
    },
    {
      description: 'ios: the app may receive pushes',
      actual: 'aps-environment' in entitlements,
      expected: true,
    },
    {
      description: 'ios: the notification service extension is an embedded target',
      actual: [`${APP_ID}.notification-service`, 'NotificationService.appex in Embed'].filter(
        (text) => !xcodeProject.includes(text),
      ),
      expected: [],
    },
    {
      description: 'ios: the extension runs on every iOS version that the app does',
      actual: deploymentTargets.size,
      expected: 1,
    },
    {
      description: 'ios: icon and splash image are generated',
      actual: ['AppIcon.appiconset/App-Icon-1024x1024@1x.png', 'SplashScreenLogo.imageset/image.png'].filter(
        (fileName) => !existsSync(getPath(`${PROJECT_NAME}/Images.xcassets/${fileName}`)),
      ),
      expected: [],
    },
  ];
}
