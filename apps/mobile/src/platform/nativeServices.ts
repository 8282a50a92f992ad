import { nativeConnectivity } from './connectivity';
import { openNativeDatabases } from './database';
import { nativeDateTimePicker } from './dateTimePicker';
import { nativeFilePicker } from './filePicker';
import { nativeGeolocation } from './geolocation';
import { nativeMapView } from './mapView';
import { createNativeMediaCache } from './mediaCache';
import { nativePhotoLibrary } from './photoLibrary';
import { nativePush } from './push';
import { nativeQrScanner } from './qrScanner';
import { nativeSecureStorage } from './secureStorage';
import type { PlatformServices } from './services';
import { nativeSystemSettings } from './systemSettings';
import { nativeSystemShare } from './systemShare';

export const nativeServices: PlatformServices = {
  ...openNativeDatabases(),
  connectivity: nativeConnectivity,
  dateTimePicker: nativeDateTimePicker,
  filePicker: nativeFilePicker,
  geolocation: nativeGeolocation,
  mapView: nativeMapView,
  mediaCache: createNativeMediaCache(),
  photoLibrary: nativePhotoLibrary,
  push: nativePush,
  qrScanner: nativeQrScanner,
  secureStorage: nativeSecureStorage,
  systemSettings: nativeSystemSettings,
  systemShare: nativeSystemShare,
};
