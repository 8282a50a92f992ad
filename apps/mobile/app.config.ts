import { APP_LINK_SCHEME } from '@trail-camera/contract/links';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Trail Camera Photo',
  slug: 'trail-camera-photo',
  version: '1.0.0',
  scheme: APP_LINK_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
