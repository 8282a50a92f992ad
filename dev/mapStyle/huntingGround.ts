import type { Coordinates } from '@trail-camera/contract/locations';
import type { Feature } from 'geojson';
import {
  closeRing,
  createContour,
  createFeature,
  type Offset,
  parseOffsets,
  smoothLine,
  toPositions,
} from './geometry';

// An invented landscape. The numbers are metres east and north of the origin.

const FORESTS = [
  `-2600,-900 -1500,-1100 -850,-760 -420,-480 -170,-230 -90,130 110,250 380,150 680,260 1000,560 1700,640
   2300,1300 1700,2100 900,1500 420,1330 60,1220 -380,1420 -900,1380 -1500,2100 -2700,1500 -3000,200`,
  '-150,-1750 80,-1280 420,-1220 680,-900 1100,-760 2100,-900 2500,-1900 1500,-2800 200,-2600',
  '-2200,-1900 -1300,-1600 -900,-1900 -1100,-2700 -2100,-2800',
  '-500,2300 200,2000 800,2400 500,3200 -500,3100',
];
const CONIFER_STANDS = [
  '-900,420 -560,260 -150,420 -120,860 -420,1120 -880,1000',
  '240,620 620,520 1050,800 900,1200 380,1100',
  '500,-1500 900,-1150 1600,-1250 1500,-2000 700,-2100',
];
const CLEARINGS = ['-430,600 -330,540 -220,610 -240,730 -400,740'];
const MEADOWS = [
  '-20,-330 620,-130 740,-680 120,-1000',
  '-1200,-1050 -780,-850 -600,-1300 -1080,-1480',
  '1300,180 2100,380 2200,-300 1380,-420',
];
const FIELDS = [
  '660,-115 1260,70 1330,-460 780,-660',
  '-390,-640 -190,-560 -160,-1180 -400,-1240',
  '-330,1520 80,1330 420,1440 330,1850 -300,2050',
  '-860,1500 -400,1530 -370,2060 -1050,2100',
];
const PONDS = ['-640,-1010 -560,-940 -470,-990 -480,-1120 -600,-1140'];
const CREEKS = [
  '-2600,700 -1500,380 -950,120 -680,-120 -660,-480 -500,-760 -560,-1050 -500,-1400 -760,-1800 -640,-3200',
];
const ROADS = [
  '3200,700 1500,300 700,10 150,-130 -150,-380 -70,-900 -120,-1350 -480,-1750 -380,-3200',
  '-182,-1372 -900,-1560 -1600,-1400 -3200,-1500',
];
const TRACKS = [
  '20,-235 -10,120 20,480 -40,880 -160,1250 -350,1500 -330,2200',
  '5,400 -320,350 -700,240 -1300,620',
  '-5,40 -230,-60 -400,-170 -640,-300 -1100,-560',
  '-25,720 -160,700 -300,650',
  '10,480 300,420 640,470 1150,900',
  '640,-10 760,-670 900,-1100 1200,-1700',
];
const HILLS: { center: Offset; contourCount: number }[] = [
  { center: [-60, 1020], contourCount: 7 },
  { center: [1200, -1650], contourCount: 5 },
];
const CONTOUR_SPACING_METRES = 115;

function getRing(outline: string): Offset[] {
  return closeRing(parseOffsets(outline));
}

function getRoundedRing(outline: string): Offset[] {
  return smoothLine(getRing(outline));
}

function getCurve(line: string): Offset[] {
  return smoothLine(parseOffsets(line));
}

const RINGS_BY_KIND = {
  forest: FORESTS.map(getRoundedRing),
  conifers: CONIFER_STANDS.map(getRoundedRing),
  pond: PONDS.map(getRoundedRing),
  meadow: [...CLEARINGS.map(getRoundedRing), ...MEADOWS.map(getRing)],
  field: FIELDS.map(getRing),
};

const LINES_BY_KIND = {
  creek: CREEKS.map(getCurve),
  road: ROADS.map(getCurve),
  track: TRACKS.map(getCurve),
  contour: HILLS.flatMap(({ center, contourCount }) =>
    Array.from({ length: contourCount }, (_, index) =>
      createContour(center, (index + 1) * CONTOUR_SPACING_METRES),
    ),
  ),
};

/** Returns the landscape, which reaches about 3 km from `origin`. */
export function createHuntingGround(origin: Coordinates): Feature[] {
  return [
    ...Object.entries(RINGS_BY_KIND).map(([kind, rings]) =>
      createFeature(kind, {
        type: 'MultiPolygon',
        coordinates: rings.map((ring) => [toPositions(origin, ring)]),
      }),
    ),
    ...Object.entries(LINES_BY_KIND).map(([kind, lines]) =>
      createFeature(kind, {
        type: 'MultiLineString',
        coordinates: lines.map((line) => toPositions(origin, line)),
      }),
    ),
  ];
}
