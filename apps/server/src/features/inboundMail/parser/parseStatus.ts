import type { StatusValues } from '@trail-camera/contract/cameras';
import { normalizeText } from './normalizeText';
import { OTHER_VALUE_PATTERN, STATUS_PATTERNS, type StatusField } from './statusPatterns';

const MAX_CARD_MB = 2 * 1024 * 1024;

const RANGE_BY_FIELD: Record<StatusField, { min: number; max: number; decimalCount: number }> = {
  batteryPct: { min: 0, max: 100, decimalCount: 0 },
  signalBars: { min: 0, max: 5, decimalCount: 0 },
  sdFreeMb: { min: 0, max: MAX_CARD_MB, decimalCount: 0 },
  sdUsedMb: { min: 0, max: MAX_CARD_MB, decimalCount: 0 },
  sdTotalMb: { min: 1, max: MAX_CARD_MB, decimalCount: 0 },
  temperatureC: { min: -60, max: 80, decimalCount: 1 },
};

/** Returns `value` rounded to the field's precision, or null if it is out of range or NaN. */
export function toFieldValue(field: StatusField, value: number): number | null {
  const { min, max, decimalCount } = RANGE_BY_FIELD[field];
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0 into 0.
  return value >= min && value <= max ? Math.round(value * scale) / scale + 0 : null;
}

function normalizeStatusText(text: string): string {
  return normalizeText(text).replace(OTHER_VALUE_PATTERN, '$<label>: n/a');
}

function findValue(field: StatusField, normalizedTexts: string[]): number | null {
  const patterns = STATUS_PATTERNS.filter((candidate) => candidate.field === field);
  for (const text of normalizedTexts) {
    for (const { pattern, convert } of patterns) {
      const match = pattern.exec(text);
      const value = match && toFieldValue(field, convert(...match.slice(1)));
      if (value !== null) {
        return value;
      }
    }
  }
  return null;
}

/** Any two of free, used and total space give the card's state. One alone, or a contradiction, gives nothing. */
function findCardSpace(texts: string[]): Pick<StatusValues, 'sdUsedMb' | 'sdTotalMb'> {
  const freeMb = findValue('sdFreeMb', texts) ?? NaN;
  const usedMb = findValue('sdUsedMb', texts);
  const sdTotalMb = findValue('sdTotalMb', texts) ?? (usedMb ?? NaN) + freeMb;
  const sdUsedMb = usedMb ?? sdTotalMb - freeMb;
  const isConsistent = sdTotalMb > 0 && sdUsedMb >= 0 && sdUsedMb <= sdTotalMb;
  return isConsistent ? { sdUsedMb, sdTotalMb } : { sdUsedMb: null, sdTotalMb: null };
}

/** Takes each value from the first of `texts` that states it. */
export function parseStatus(texts: string[]): StatusValues {
  const normalizedTexts = texts.map(normalizeStatusText);
  return {
    batteryPct: findValue('batteryPct', normalizedTexts),
    signalBars: findValue('signalBars', normalizedTexts),
    ...findCardSpace(normalizedTexts),
  };
}

export function parseTemperature(texts: string[]): number | null {
  return findValue('temperatureC', texts.map(normalizeStatusText));
}
