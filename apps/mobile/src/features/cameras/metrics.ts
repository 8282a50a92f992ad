import type { StatusValues } from '@trail-camera/contract/cameras';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { CameraWarning } from './cameraHealth';

export const METRICS = ['battery', 'signal', 'card'] as const;
export type Metric = (typeof METRICS)[number];

export const FIELD_BY_METRIC = { battery: 'batteryPct', signal: 'signalBars', card: 'sdUsedMb' } as const;

export const MAX_SIGNAL_BARS = 5;

const MEGABYTES_PER_GIGABYTE = 1024;

export function hasMetricWarning(metric: Metric, warnings: CameraWarning[]): boolean {
  return (
    (metric === 'battery' && warnings.includes('lowBattery')) ||
    (metric === 'card' && warnings.includes('cardFull'))
  );
}

/** Returns a function that yields "86 %", "4 of 5", "6.2 of 32 GB" or "Not reported". */
export function useFormatMetric(): (metric: Metric, values: StatusValues) => string {
  const { t } = useTranslation('cameras');
  const { formatNumber, formatPercent } = useFormat();

  function formatGigabytes(megabytes: number): string {
    const gigabytes = megabytes / MEGABYTES_PER_GIGABYTE;
    return formatNumber(gigabytes, gigabytes < 10 ? 1 : 0);
  }

  return (metric, values) => {
    const value = values[FIELD_BY_METRIC[metric]];
    if (value === null) {
      return t('notReported');
    }
    switch (metric) {
      case 'battery':
        return formatPercent(value);
      case 'signal':
        return t('values.signal', { count: value });
      case 'card':
        return values.sdTotalMb
          ? t('values.card', { used: formatGigabytes(value), total: formatGigabytes(values.sdTotalMb) })
          : t('values.cardUsed', { used: formatGigabytes(value) });
    }
  };
}
