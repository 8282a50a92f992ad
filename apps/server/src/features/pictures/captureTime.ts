import type { PictureSource } from '@trail-camera/contract/pictures';
import { Duration } from 'luxon';

const MAX_CLOCK_LEAD_MS = Duration.fromObject({ minutes: 15 }).toMillis();
const MAX_DELIVERY_DELAY_MS = Duration.fromObject({ days: 90 }).toMillis();

type CaptureTimes = { source: PictureSource; reportedCapturedAt: Date | null; receivedAt: Date };

/** Returns `reportedCapturedAt`, or `receivedAt` if it is missing or the camera's clock looks wrong. */
export function getEffectiveCapturedAt({ source, reportedCapturedAt, receivedAt }: CaptureTimes): Date {
  if (!reportedCapturedAt) {
    return receivedAt;
  }
  const delayMs = receivedAt.getTime() - reportedCapturedAt.getTime();
  const isTooOld = source !== 'import' && delayMs > MAX_DELIVERY_DELAY_MS;
  return delayMs < -MAX_CLOCK_LEAD_MS || isTooOld ? receivedAt : reportedCapturedAt;
}
