import type { Geolocation } from '@trail-camera/mobile/src/platform/geolocation';

export const previewGeolocation: Geolocation = {};
