import path from 'node:path';

export const EXPO_EXECUTABLE = require.resolve('expo/bin/cli');

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../apps/mobile');
export const PREVIEW_DIRECTORY = path.resolve(__dirname, 'preview');

/** Keeps Expo's command line from contacting its services or opening windows. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
