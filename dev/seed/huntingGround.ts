import type { CameraKind } from '@trail-camera/contract/cameras';
import type { SettingsValues } from '@trail-camera/contract/devices';
import type { DEMO_SITES } from '../mapStyle/demoSites';

export type Site = keyof typeof DEMO_SITES;

export const DEMO_PASSWORD = 'waidmannsheil';
export const DEMO_OWNER_EMAIL = 'demo@trailcam.example';
export const DEMO_PARTNER_EMAIL = 'partner@trailcam.example';

export const DEMO_LOCATIONS: Record<
  Site,
  { name: string; note: string; partnerRole?: 'manager' | 'viewer' }
> = {
  forest_edge: { name: 'Forest edge', note: 'Best in a west wind. Park at the timber stack.' },
  bait_site: { name: 'Bait site', note: 'Refill the feeder on Saturdays.', partnerRole: 'manager' },
  meadow: { name: 'Meadow', note: '', partnerRole: 'viewer' },
  forest_track: { name: 'Forest track', note: 'The crossing is 40 m behind the barrier.' },
};

/** The camera's latest report. Earlier reports are derived from it. */
export type DemoHealth = {
  batteryPct: number;
  batteryDrainPctPerDay: number;
  signalBars: number;
  sdCard?: { usedGb: number; totalGb: number };
  minutesSinceReport: number;
};

export type DemoCamera = {
  name: string;
  site: Site;
  kind: CameraKind;
  deviceId?: string;
  health?: DemoHealth;
};

export const DEMO_CAMERAS = {
  /** Battery low. */
  highSeat: {
    name: 'High seat',
    site: 'meadow',
    kind: 'own',
    deviceId: 'TC4GK7M2XQ9D',
    health: {
      batteryPct: 14,
      batteryDrainPctPerDay: 2.4,
      signalBars: 3,
      sdCard: { usedGb: 21, totalGb: 32 },
      minutesSinceReport: 9,
    },
  },
  spruceFeeder: {
    name: 'Spruce feeder',
    site: 'bait_site',
    kind: 'own',
    deviceId: 'TC4GH4TW9PZ2',
    health: {
      batteryPct: 86,
      batteryDrainPctPerDay: 0.4,
      signalBars: 4,
      sdCard: { usedGb: 6.2, totalGb: 32 },
      minutesSinceReport: 25,
    },
  },
  northCrossing: {
    name: 'North crossing',
    site: 'forest_edge',
    kind: 'foreign',
    health: {
      batteryPct: 72,
      batteryDrainPctPerDay: 0.8,
      signalBars: 5,
      sdCard: { usedGb: 11, totalGb: 64 },
      minutesSinceReport: 40,
    },
  },
  /** Card nearly full. */
  barrier: {
    name: 'Barrier',
    site: 'forest_track',
    kind: 'foreign',
    health: {
      batteryPct: 61,
      batteryDrainPctPerDay: 1.1,
      signalBars: 2,
      sdCard: { usedGb: 15.3, totalGb: 16 },
      minutesSinceReport: 55,
    },
  },
  /** Silent, and never reported its card. */
  oldOak: {
    name: 'Old oak',
    site: 'forest_track',
    kind: 'foreign',
    health: { batteryPct: 48, batteryDrainPctPerDay: 1.3, signalBars: 1, minutesSinceReport: 80 * 60 },
  },
  /** Waiting for its first picture. */
  saltLick: { name: 'Salt lick', site: 'forest_edge', kind: 'foreign' },
  hedge: { name: 'Hedge', site: 'meadow', kind: 'manual' },
} satisfies Record<string, DemoCamera>;

export type DemoCameraKey = keyof typeof DEMO_CAMERAS;

export const DEMO_CAMERA_SETTINGS: SettingsValues = {
  mode: 'both',
  sensitivity: 'medium',
  imageSizeMp: 8,
  intervalSec: 60,
};
