import type { StatusValues } from '@trail-camera/contract/cameras';

export type TimedValues = { reportedAt: Date; values: StatusValues };

/** Each value comes from the newer report, or from the older one if the newer lacks it. */
export function mergeReports(stored: TimedValues | undefined, incoming: TimedValues): TimedValues {
  if (!stored) {
    return incoming;
  }
  const [older, newer] = incoming.reportedAt < stored.reportedAt ? [incoming, stored] : [stored, incoming];
  return {
    reportedAt: newer.reportedAt,
    values: {
      batteryPct: newer.values.batteryPct ?? older.values.batteryPct,
      signalBars: newer.values.signalBars ?? older.values.signalBars,
      sdUsedMb: newer.values.sdUsedMb ?? older.values.sdUsedMb,
      sdTotalMb: newer.values.sdTotalMb ?? older.values.sdTotalMb,
    },
  };
}
