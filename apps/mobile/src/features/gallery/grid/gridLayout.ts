import { spacing } from '../../../ui';

export const COLUMN_COUNT = 2;
export const TILE_ASPECT_RATIO = 4 / 3;

/** Half of the gutter; each cell and the grid itself have it as padding. */
export const CELL_PADDING = spacing.xs / 2;

export function getCellHeight(gridWidth: number): number {
  const tileWidth = (gridWidth - 2 * CELL_PADDING) / COLUMN_COUNT - 2 * CELL_PADDING;
  return tileWidth / TILE_ASPECT_RATIO + 2 * CELL_PADDING;
}
