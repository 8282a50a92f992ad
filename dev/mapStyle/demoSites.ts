import { toCoordinates } from './geometry';

export const DEMO_ORIGIN = { lat: 50.62, lng: 9.31 };

/** Where the sites of the demo pictures lie on the stand-in map. */
export const DEMO_SITES = {
  forest_edge: toCoordinates(DEMO_ORIGIN, [370, 215]),
  bait_site: toCoordinates(DEMO_ORIGIN, [-330, 640]),
  meadow: toCoordinates(DEMO_ORIGIN, [260, -620]),
  forest_track: toCoordinates(DEMO_ORIGIN, [-400, -170]),
};
