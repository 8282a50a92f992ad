import type { Coordinates } from '@trail-camera/contract/locations';
import type { Feature, Geometry, Position } from 'geojson';

/** A distance east and north. `toCoordinates` takes it as metres from its `origin`. */
export type Offset = [east: number, north: number];

const METRES_PER_DEGREE = 111_320;
const SMOOTHING_PASS_COUNT = 3;

/** The style's layers select features by `kind`. */
export function createFeature(kind: string, geometry: Geometry): Feature {
  return { type: 'Feature', properties: { kind }, geometry };
}

function getMetresPerDegreeLng({ lat }: Coordinates): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function getDistanceMetres(start: Coordinates, end: Coordinates): number {
  return Math.hypot(
    (end.lng - start.lng) * getMetresPerDegreeLng(start),
    (end.lat - start.lat) * METRES_PER_DEGREE,
  );
}

export function toCoordinates(origin: Coordinates, [east, north]: Offset): Coordinates {
  const lng = origin.lng + east / getMetresPerDegreeLng(origin);
  const lat = origin.lat + north / METRES_PER_DEGREE;
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

export function toPositions(origin: Coordinates, offsets: Offset[]): Position[] {
  return offsets.map((offset) => toCoordinates(origin, offset)).map(({ lat, lng }) => [lng, lat]);
}

/** Parses "east,north east,north ...", the notation of SVG's `points`. */
export function parseOffsets(text: string): Offset[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number) as Offset);
}

function interpolate(start: Offset, end: Offset, fraction: number): Offset {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Rounds the corners of a line with Chaikin's algorithm. Both end points stay fixed. */
export function smoothLine(offsets: Offset[], passCount = SMOOTHING_PASS_COUNT): Offset[] {
  if (passCount === 0) {
    return offsets;
  }
  const innerOffsets = offsets.flatMap((start, index) => {
    const end = offsets[index + 1];
    return end ? [interpolate(start, end, 0.25), interpolate(start, end, 0.75)] : [];
  });
  return smoothLine([...offsets.slice(0, 1), ...innerOffsets, ...offsets.slice(-1)], passCount - 1);
}

export function closeRing(offsets: Offset[]): Offset[] {
  return [...offsets, ...offsets.slice(0, 1)];
}

/** Returns an irregular closed curve around `center`, as a contour line around a hill. */
export function createContour(center: Offset, radius: number): Offset[] {
  const offsets = Array.from({ length: 120 }, (_, index): Offset => {
    const angle = (index / 120) * 2 * Math.PI;
    const distance =
      radius * (1 + 0.13 * Math.sin(3 * angle + radius / 500) + 0.05 * Math.sin(7 * angle - radius / 300));
    return [center[0] + 1.35 * distance * Math.cos(angle), center[1] + distance * Math.sin(angle)];
  });
  return closeRing(offsets);
}
