import { randomUUID } from 'node:crypto';
import type { User } from '@trail-camera/contract/accounts';
import type { Camera } from '@trail-camera/contract/cameras';
import type { Detection } from '@trail-camera/contract/detections';
import type { Location } from '@trail-camera/contract/locations';
import type { MediaFile, Picture } from '@trail-camera/contract/pictures';

export const SERVER_URL = 'http://server.test';

// The defaults belong together: a default picture is from the default camera at the default location.
const DEFAULT_LOCATION_ID = randomUUID();
const DEFAULT_CAMERA_ID = randomUUID();

export function getTimestamp(minutesAgo: number): string {
  return new Date(Date.now() - minutesAgo * 60_000).toISOString();
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'hunter@example.org',
    displayName: 'Anna',
    language: 'en',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    isEmailVerified: true,
    hasPassword: true,
    ...overrides,
  };
}

/** Pass an `id` for a second location. */
export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: DEFAULT_LOCATION_ID,
    name: 'Forest edge',
    lat: 50.1,
    lng: 9.4,
    note: '',
    timezone: 'Europe/Berlin',
    role: 'owner',
    latestPicture: null,
    ...overrides,
  };
}

/** Pass an `id` for a second camera. */
export function buildCamera(overrides: Partial<Camera> = {}): Camera {
  return {
    id: DEFAULT_CAMERA_ID,
    locationId: DEFAULT_LOCATION_ID,
    name: 'Old oak',
    kind: 'foreign',
    deviceId: null,
    simType: null,
    status: 'online',
    lastReportAt: getTimestamp(5),
    batteryPct: null,
    signalBars: null,
    sdUsedMb: null,
    sdTotalMb: null,
    latestPicture: null,
    ...overrides,
  };
}

export function buildDetection(overrides: Partial<Detection> = {}): Detection {
  return {
    id: randomUUID(),
    speciesCode: 'fox',
    isCorrected: false,
    modelSpeciesCode: overrides.speciesCode ?? 'fox',
    confidence: 0.9,
    box: { x: 0.3, y: 0.4, w: 0.3, h: 0.2 },
    ...overrides,
  };
}

export function buildMediaFile(overrides: Partial<MediaFile> = {}): MediaFile {
  const cacheKey = overrides.cacheKey ?? randomUUID();
  return { url: `${SERVER_URL}/api/files/${cacheKey}`, expiresAt: getTimestamp(-15), cacheKey, ...overrides };
}

/** `speciesCodes` is a shorthand for one detection each. */
export function buildPicture({
  speciesCodes = ['fox'],
  capturedAt = getTimestamp(10),
  ...overrides
}: Partial<Picture> & { speciesCodes?: string[] } = {}): Picture {
  return {
    id: randomUUID(),
    locationId: DEFAULT_LOCATION_ID,
    cameraId: DEFAULT_CAMERA_ID,
    cameraName: 'Old oak',
    source: 'mail',
    capturedAt,
    receivedAt: capturedAt,
    effectiveCapturedAt: capturedAt,
    width: 1280,
    height: 960,
    isNight: true,
    temperatureC: null,
    analysisState: 'done',
    detections: speciesCodes.map((speciesCode) => buildDetection({ speciesCode })),
    hdState: 'available',
    videoState: 'none',
    isFavourite: false,
    share: null,
    files: { thumbnail: buildMediaFile(), preview: buildMediaFile(), hd: buildMediaFile(), video: null },
    ...overrides,
  };
}

/** Newest first, an hour apart. */
export function buildPictures(count: number): Picture[] {
  return Array.from({ length: count }, (_, index) =>
    buildPicture({ capturedAt: getTimestamp(60 * index + 10) }),
  );
}
