import type { PlatformServices } from '@trail-camera/mobile/src/platform/services';
import { browserConnectivity } from './standIns/connectivity';
import { openBrowserDatabase } from './standIns/database';
import { previewDateTimePicker } from './standIns/dateTimePicker';
import { previewFilePicker } from './standIns/filePicker';
import { previewGeolocation } from './standIns/geolocation';
import { previewMapView } from './standIns/mapView';
import { openBrowserMediaCache } from './standIns/mediaCache';
import { previewPhotoLibrary } from './standIns/photoLibrary';
import { previewPush } from './standIns/push';
import { previewQrScanner } from './standIns/qrScanner';
import { browserSecureStorage } from './standIns/secureStorage';
import { previewSystemSettings } from './standIns/systemSettings';
import { previewSystemShare } from './standIns/systemShare';

export async function openPreviewServices(): Promise<PlatformServices> {
  return {
    connectivity: browserConnectivity,
    cacheDatabase: await openBrowserDatabase('cache.db'),
    queueDatabase: await openBrowserDatabase('queue.db'),
    dateTimePicker: previewDateTimePicker,
    filePicker: previewFilePicker,
    geolocation: previewGeolocation,
    mapView: previewMapView,
    mediaCache: await openBrowserMediaCache(),
    photoLibrary: previewPhotoLibrary,
    push: previewPush,
    qrScanner: previewQrScanner,
    secureStorage: browserSecureStorage,
    systemSettings: previewSystemSettings,
    systemShare: previewSystemShare,
  };
}
