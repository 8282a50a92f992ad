import type { Database } from '@trail-camera/server/database/connection';
import type { DeviceBackend } from '../deviceBackend/startDeviceBackend';

/** Cameras that a developer can pair. The last one never answers, which shows the pairing timeout. */
const UNPAIRED_DEVICES = [
  { deviceId: 'TC4GA2B3C4D5', isAnswering: true },
  { deviceId: 'TC4GE6F7G8H9', isAnswering: true },
  { deviceId: 'TC4GZZZZZZZZ', isAnswering: false },
];

/** The stand-in backend keeps its state in memory, so it learns the paired cameras anew at each start. */
export async function addDevDevices(database: Database, deviceBackend: DeviceBackend): Promise<void> {
  UNPAIRED_DEVICES.forEach((device) => deviceBackend.addDevice(device));
  for (const camera of await database.selectFrom('cameras').selectAll().execute()) {
    if (camera.deviceId) {
      const status = {
        battery: camera.batteryPct,
        signal: camera.signalBars,
        sdUsed: camera.sdUsedMb,
        sdTotal: camera.sdTotalMb,
      };
      deviceBackend.addDevice({ deviceId: camera.deviceId, isPaired: true, status });
    }
  }
}
