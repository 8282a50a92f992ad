import { Linking } from 'react-native';

export type SystemSettings = {
  /** Opens this app's page in the phone's settings, where a refused permission can be granted. */
  openAppSettings: () => Promise<void>;
};

export const nativeSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
