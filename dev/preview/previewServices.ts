import type { PlatformServices } from '@trail-camera/mobile/src/platform/services';
import { previewConnectivity } from './standIns/connectivity';
import { previewDatabase } from './standIns/database';
import { previewDateTimePicker } from './standIns/dateTimePicker';
import { previewFilePicker } from './standIns/filePicker';
import { previewGeolocation } from './standIns/geolocation';
import { previewMapView } from './standIns/mapView';
import { previewMediaCache } from './standIns/mediaCache';
import { previewPhotoLibrary } from './standIns/photoLibrary';
import { previewPush } from './standIns/push';
import { previewQrScanner } from './standIns/qrScanner';
import { previewSecureStorage } from './standIns/secureStorage';
import { previewSystemSettings } from './standIns/systemSettings';
import { previewSystemShare } from './standIns/systemShare';

export const previewServices: PlatformServices = {
  connectivity: previewConnectivity,
  database: previewDatabase,
  dateTimePicker: previewDateTimePicker,
  filePicker: previewFilePicker,
  geolocation: previewGeolocation,
  mapView: previewMapView,
  mediaCache: previewMediaCache,
  photoLibrary: previewPhotoLibrary,
  push: previewPush,
  qrScanner: previewQrScanner,
  secureStorage: previewSecureStorage,
  systemSettings: previewSystemSettings,
  systemShare: previewSystemShare,
};
