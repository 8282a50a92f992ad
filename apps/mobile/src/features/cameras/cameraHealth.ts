import type { Camera } from '@trail-camera/contract/cameras';

export type CameraWarning = 'silent' | 'lowBattery' | 'cardFull';
type CameraGroupName = 'attention' | 'online' | 'waiting' | 'manual';
export type CameraGroup = { name: CameraGroupName; cameras: Camera[] };

export const CARD_FULL_RATIO = 0.9;

const WARNINGS_BY_URGENCY: CameraWarning[] = ['silent', 'lowBattery', 'cardFull'];
const GROUP_NAMES: CameraGroupName[] = ['attention', 'waiting', 'online', 'manual'];

/** Most urgent first. A value that was never reported gives no warning. */
export function getCameraWarnings(camera: Camera, lowBatteryPct: number): CameraWarning[] {
  const { status, batteryPct, sdUsedMb, sdTotalMb } = camera;
  const isActive = {
    silent: status === 'silent',
    lowBattery: batteryPct !== null && batteryPct <= lowBatteryPct,
    cardFull: sdUsedMb !== null && !!sdTotalMb && sdUsedMb / sdTotalMb >= CARD_FULL_RATIO,
  };
  return WARNINGS_BY_URGENCY.filter((warning) => isActive[warning]);
}

export function getWarningTone(warning: CameraWarning): 'danger' | 'warning' {
  return warning === 'silent' ? 'danger' : 'warning';
}

/** Omits empty groups. Cameras keep their order, except that more urgent warnings come first. */
export function groupCameras(cameras: Camera[], lowBatteryPct: number): CameraGroup[] {
  const getMainWarning = (camera: Camera): CameraWarning | undefined =>
    getCameraWarnings(camera, lowBatteryPct)[0];
  const camerasWithWarning = WARNINGS_BY_URGENCY.flatMap((warning) =>
    cameras.filter((camera) => getMainWarning(camera) === warning),
  );
  return GROUP_NAMES.map((name) => ({
    name,
    cameras:
      name === 'attention'
        ? camerasWithWarning
        : cameras.filter((camera) => !getMainWarning(camera) && (camera.status ?? 'manual') === name),
  })).filter((group) => group.cameras.length > 0);
}
