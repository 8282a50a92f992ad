export type MapView = object;

export const nativeMapView: MapView = {};
