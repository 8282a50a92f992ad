import { toCoordinates } from './geometry';

/** Where the sites of the demo pictures lie on the stand-in map. */
export const DEMO_SITES = {
  forest_edge: toCoordinates([370, 215]),
  bait_site: toCoordinates([-330, 640]),
  meadow: toCoordinates([260, -620]),
  forest_track: toCoordinates([-400, -170]),
};
