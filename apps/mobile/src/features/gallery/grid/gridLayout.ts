import type { ScaledSize } from 'react-native';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, typography } from '../../../ui';
import type { GalleryItem } from './galleryItems';

export const COLUMN_COUNT = 2;
export const TILE_ASPECT_RATIO = 4 / 3;

/** Half of the gutter; each cell and the grid itself have it as padding. */
export const CELL_PADDING = spacing.xs / 2;

export const DAY_HEADER_PADDING = { paddingTop: spacing.md, paddingBottom: 6 };
export const EMPTY_COUNT_LINE_COUNT = 2;

function getCellHeight(gridWidth: number): number {
  const tileWidth = (gridWidth - 2 * CELL_PADDING) / COLUMN_COUNT - 2 * CELL_PADDING;
  return tileWidth / TILE_ASPECT_RATIO + 2 * CELL_PADDING;
}

/**
 * Returns the height of each type of item. The list would lay out an item of unknown height at an estimate
 * first, and its layout animation would then slide all later tiles to their measured positions.
 */
export function getItemHeights({
  width,
  fontScale,
}: Pick<ScaledSize, 'width' | 'fontScale'>): Record<GalleryItem['type'], number> {
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const titleHeight = Math.ceil(typography.headline.lineHeight * textScale);
  const countHeight = Math.ceil(typography.caption.lineHeight * textScale) * EMPTY_COUNT_LINE_COUNT;
  return {
    tile: getCellHeight(width),
    dayHeader: DAY_HEADER_PADDING.paddingTop + titleHeight + DAY_HEADER_PADDING.paddingBottom,
    emptyCount: Math.max(countHeight, MIN_TOUCH_SIZE) + 2 * CELL_PADDING,
  };
}
