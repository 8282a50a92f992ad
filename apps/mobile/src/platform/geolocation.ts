export type Geolocation = object;

export const nativeGeolocation: Geolocation = {};
