const path = require('node:path');
const expoPreset = require('jest-expo/jest-preset');

// Packages that ship ES modules or uncompiled source as .js or .ts. Every .mjs file is compiled as well.
const COMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@legendapp',
  '@maplibre',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'burnt',
  'p-limit',
  'yocto-queue',
  'suncalc',
];

module.exports = ['ios', 'android'].map((platform) => ({
  displayName: `app-${platform}`,
  preset: `jest-expo/${platform}`,
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/apps/mobile'],
  // A file named *.ios.test.tsx or *.android.test.tsx runs under that platform only.
  testPathIgnorePatterns: ['/node_modules/', `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${COMPILED_PACKAGES.join('|')})|.*\\.mjs$)`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
}));
