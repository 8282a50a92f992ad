import type { MapView } from '@trail-camera/mobile/src/platform/mapView';

export const previewMapView: MapView = {};
