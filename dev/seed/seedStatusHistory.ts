import type { StatusValues } from '@trail-camera/contract/cameras';
import type { Database } from '@trail-camera/server/database/connection';
import { recordCameraReport } from '@trail-camera/server/features/cameras';
import { DateTime } from 'luxon';
import type { DemoHealth } from './huntingGround';

const HISTORY_DAY_COUNT = 30;
const MB_PER_GB = 1024;

export function getLastReportTime({ minutesSinceReport }: DemoHealth, now: Date): Date {
  return DateTime.fromJSDate(now).minus({ minutes: minutesSinceReport }).toJSDate();
}

export function getStatusValues(
  { batteryPct, batteryDrainPctPerDay, signalBars, sdCard }: DemoHealth,
  daysAgo: number,
): StatusValues {
  const hasWeakerSignal = daysAgo % 7 === 3 || daysAgo % 11 === 5;
  return {
    batteryPct: Math.round(batteryPct + batteryDrainPctPerDay * (daysAgo + Math.sin(daysAgo) / 2)),
    signalBars: hasWeakerSignal ? signalBars - 1 : signalBars,
    sdUsedMb: sdCard ? Math.round(sdCard.usedGb * MB_PER_GB * (1 - daysAgo / 50)) : null,
    sdTotalMb: sdCard ? sdCard.totalGb * MB_PER_GB : null,
  };
}

/** Records one report a day, ending with the values in `health`. */
export async function seedStatusHistory(
  database: Database,
  cameraId: string,
  health: DemoHealth,
  now: Date,
): Promise<void> {
  const lastReportTime = DateTime.fromJSDate(getLastReportTime(health, now));
  await database.transaction().execute(async (transaction) => {
    for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
      const reportedAt = lastReportTime.minus({ days: daysAgo }).toJSDate();
      await recordCameraReport(transaction, {
        cameraId,
        reportedAt,
        values: getStatusValues(health, daysAgo),
      });
    }
  });
}
