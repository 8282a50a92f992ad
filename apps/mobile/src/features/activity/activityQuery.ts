import type { ActivityQuery } from '@trail-camera/contract/activity';

export const YEAR_DAY_COUNT = 365;
export const PERIOD_DAY_COUNTS = [7, 30, 90, YEAR_DAY_COUNT];

export const DEFAULT_QUERY: ActivityQuery = { locationIds: [], dayCount: 30 };
export const WIDEST_QUERY: ActivityQuery = { locationIds: [], dayCount: YEAR_DAY_COUNT };
