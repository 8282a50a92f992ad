import { createFakeConnectivity } from './fakes/connectivity';
import { createFakeDatabases } from './fakes/database';
import { createFakeDateTimePicker } from './fakes/dateTimePicker';
import { createFakeFilePicker } from './fakes/filePicker';
import { createFakeGeolocation } from './fakes/geolocation';
import { createFakeMapView } from './fakes/mapView';
import { createFakeMediaCache } from './fakes/mediaCache';
import { createFakePhotoLibrary } from './fakes/photoLibrary';
import { createFakePush } from './fakes/push';
import { createFakeQrScanner } from './fakes/qrScanner';
import { createFakeSecureStorage } from './fakes/secureStorage';
import { createFakeSystemSettings } from './fakes/systemSettings';
import { createFakeSystemShare } from './fakes/systemShare';

export async function createFakeServices() {
  return {
    ...(await createFakeDatabases()),
    connectivity: createFakeConnectivity(),
    dateTimePicker: createFakeDateTimePicker(),
    filePicker: createFakeFilePicker(),
    geolocation: createFakeGeolocation(),
    mapView: createFakeMapView(),
    mediaCache: createFakeMediaCache(),
    photoLibrary: createFakePhotoLibrary(),
    push: createFakePush(),
    qrScanner: createFakeQrScanner(),
    secureStorage: createFakeSecureStorage(),
    systemSettings: createFakeSystemSettings(),
    systemShare: createFakeSystemShare(),
  };
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
