import { createContext, use } from 'react';
import type { Connectivity } from './connectivity';
import type { Databases } from './database';
import type { DateTimePicker } from './dateTimePicker';
import type { FilePicker } from './filePicker';
import type { Geolocation } from './geolocation';
import type { MapView } from './mapView';
import type { MediaCache } from './mediaCache';
import type { PhotoLibrary } from './photoLibrary';
import type { Push } from './push';
import type { QrScanner } from './qrScanner';
import type { SecureStorage } from './secureStorage';
import type { SystemSettings } from './systemSettings';
import type { SystemShare } from './systemShare';

/** What cannot run off a phone. The entry point chooses the implementations. */
export type PlatformServices = {
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  filePicker: FilePicker;
  geolocation: Geolocation;
  mapView: MapView;
  mediaCache: MediaCache;
  photoLibrary: PhotoLibrary;
  push: Push;
  qrScanner: QrScanner;
  secureStorage: SecureStorage;
  systemSettings: SystemSettings;
  systemShare: SystemShare;
} & Databases;

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called below <App services>');
  }
  return services;
}
