import type { Coordinates } from '@trail-camera/contract/locations';
import type { Viewport } from '../../platform/mapView';

export type Size = { width: number; height: number };

/** Shows about a kilometre across a phone: a location with the paths that lead to it. */
export const LOCATION_ZOOM = 14;

export const GERMANY_VIEWPORT: Viewport = { center: { lat: 51.3, lng: 10.4 }, zoom: 3.7 };

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_MERCATOR_LAT = 85;

/** Returns the Web Mercator position in points, with `y` growing northwards. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): { x: number; y: number } {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const latRadians = (Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat)) * Math.PI) / 180;
  return { x: (worldSize * lng) / 360, y: (worldSize * Math.asinh(Math.tan(latRadians))) / (2 * Math.PI) };
}

function getRange(values: number[]): { middle: number; extent: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, extent: max - min };
}

/** Returns the closest viewport, up to `maxZoom`, in which all of `coordinatesList` span at most `size`. */
export function fitViewport(coordinatesList: Coordinates[], size: Size, maxZoom: number): Viewport {
  if (coordinatesList.length === 0) {
    return GERMANY_VIEWPORT;
  }
  const points = coordinatesList.map((coordinates) => projectCoordinates(coordinates, 0));
  const xRange = getRange(points.map((point) => point.x));
  const yRange = getRange(points.map((point) => point.y));
  const latRadians = Math.atan(Math.sinh((yRange.middle * 2 * Math.PI) / WORLD_SIZE_AT_ZOOM_0));
  const scale = Math.min(size.width / xRange.extent, size.height / yRange.extent);
  return {
    center: { lat: (latRadians * 180) / Math.PI, lng: (xRange.middle * 360) / WORLD_SIZE_AT_ZOOM_0 },
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(scale))),
  };
}
