const MAX_BAR_COUNT = 5;
const MAX_CSQ = 31;
const MEGABYTES_BY_PREFIX: Record<string, number> = { k: 1 / 1024, m: 1, g: 1024, t: 1024 * 1024 };

/** Accepts a decimal comma, and a space after the sign. */
export function toNumber(text: string): number {
  return Number(text.replace(' ', '').replace(',', '.'));
}

export function toMegabytes(amount: string, unit: string): number {
  const megabytesPerUnit = MEGABYTES_BY_PREFIX[unit.trim().charAt(0)] ?? NaN;
  // In "59.628 mb" the point groups thousands; in "14.750 gb" it does not.
  const isGrouped = megabytesPerUnit <= 1 && /[.,]\d{3}$/.test(amount);
  return toNumber(isGrouped ? amount.replace(/[.,]/, '') : amount) * megabytesPerUnit;
}

/** In "8gb/32gb (25% used)", the percentage tells whether the first amount is used or free space. */
export function pickUsedMegabytes(
  amount: string,
  unit: string,
  totalAmount: string,
  totalUnit: string,
  percent: string,
  freeWord?: string,
): number {
  const firstMb = toMegabytes(amount, unit);
  const totalMb = toMegabytes(totalAmount, totalUnit);
  const usedPercent = freeWord ? 100 - toNumber(percent) : toNumber(percent);
  const isFirstUsed = firstMb > totalMb / 2 === usedPercent > 50;
  return isFirstUsed ? firstMb : totalMb - firstMb;
}

export function convertRange(low: string, high: string): number {
  return (toNumber(low) + toNumber(high)) / 2;
}

export function convertSignalPercent(percent: string): number {
  return (toNumber(percent) * MAX_BAR_COUNT) / 100;
}

/** CSQ 99, which means "unknown", falls out of the range of bars. */
export function convertCsq(csq: string): number {
  return (Number(csq) * MAX_BAR_COUNT) / MAX_CSQ;
}

/** Without a scale, a number above 5 can only be a CSQ. */
export function convertSignalNumber(value: string): number {
  return Number(value) > MAX_BAR_COUNT ? convertCsq(value) : Number(value);
}

export function convertFahrenheit(degrees: string): number {
  return ((toNumber(degrees) - 32) * 5) / 9;
}
