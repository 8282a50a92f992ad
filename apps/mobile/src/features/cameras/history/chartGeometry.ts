export type Sample = { timeMs: number; value: number };
export type Point = { x: number; y: number };

export type ChartScale = { width: number; height: number; startMs: number; endMs: number; maxValue: number };

/** Leaves room for the line's width and the dot at its end. */
const CHART_INSET = 5;

export function getY(value: number, { height, maxValue }: ChartScale): number {
  const ratio = Math.min(value / Math.max(maxValue, 1), 1);
  return CHART_INSET + (1 - ratio) * (height - 2 * CHART_INSET);
}

export function getPoint({ timeMs, value }: Sample, scale: ChartScale): Point {
  const ratio = (timeMs - scale.startMs) / Math.max(scale.endMs - scale.startMs, 1);
  return { x: ratio * (scale.width - CHART_INSET), y: getY(value, scale) };
}

/** Returns the SVG paths of the line through `points` and of the area between it and `bottomY`. */
export function createPaths(points: Point[], bottomY: number): { linePath: string; areaPath: string } {
  const linePath = points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
  return { linePath, areaPath: `${linePath}V${bottomY}H${points[0]?.x ?? 0}Z` };
}
