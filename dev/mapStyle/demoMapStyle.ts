import type { Coordinates } from '@trail-camera/contract/locations';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { DEMO_ORIGIN } from './demoSites';
import { getDistanceMetres } from './geometry';
import { GERMANY } from './germany';
import { createHuntingGround } from './huntingGround';

const SOURCE_ID = 'landscape';
/** From here on, the hunting ground's own forests replace the sketched uplands. */
const MAX_OVERVIEW_ZOOM = 10;
const MIN_ORIGIN_DISTANCE_METRES = 4000;

function createFillLayer(kind: string, color: string): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: SOURCE_ID,
    filter: ['==', ['get', 'kind'], kind],
    paint: { 'fill-color': color },
  };
}

function createLineLayer(kind: string, color: string, width: number, dashes?: number[]): LayerSpecification {
  return {
    id: `${kind}-${width}`,
    type: 'line',
    source: SOURCE_ID,
    filter: ['==', ['get', 'kind'], kind],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 10, width / 4, 14, width, 18, width * 4],
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
}

const LAYERS: LayerSpecification[] = [
  { id: 'background', type: 'background', paint: { 'background-color': '#DDE2DC' } },
  createFillLayer('country', '#EFECD8'),
  { ...createFillLayer('upland', '#C3D8AE'), maxzoom: MAX_OVERVIEW_ZOOM },
  createLineLayer('river', '#9CC3DC', 6),
  createLineLayer('country', '#A9AC98', 4),
  createFillLayer('forest', '#C3D8AE'),
  createFillLayer('conifers', '#B5CFA2'),
  createFillLayer('field', '#E9E0BD'),
  createFillLayer('meadow', '#DFE7BF'),
  createLineLayer('contour', 'rgba(110, 135, 90, 0.22)', 1),
  createFillLayer('pond', '#9CC3DC'),
  createLineLayer('creek', '#9CC3DC', 4),
  createLineLayer('track', '#8C7F5E', 1.4, [3, 3]),
  createLineLayer('road', '#DAD5BC', 9),
  createLineLayer('road', '#FFFFFF', 7),
];

function selectLandscapeOrigins(locations: Coordinates[]): Coordinates[] {
  const origins = [DEMO_ORIGIN];
  for (const location of locations) {
    if (origins.every((origin) => getDistanceMetres(origin, location) > MIN_ORIGIN_DISTANCE_METRES)) {
      origins.push(location);
    }
  }
  return origins;
}

/**
 * Stands in for the map provider. The data is inline and has no labels, so it needs no further request.
 * The demo landscape is repeated around `locations`, whose maps would otherwise be blank.
 */
export function createDemoMapStyle(locations: Coordinates[] = []): StyleSpecification {
  const features = [...GERMANY, ...selectLandscapeOrigins(locations).flatMap(createHuntingGround)];
  return {
    version: 8,
    sources: { [SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features } } },
    layers: LAYERS,
  };
}
