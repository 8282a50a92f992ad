import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSessionChange } from '../store/sessionSlice';
import { isOlder, type Cursor } from './cache/cursor';

const initialState: Record<string, Cursor> = {};

/** By filter key: the oldest row that a list shows even if no loaded page reaches it. Picture detail shares it. */
export const listWindowSlice = createSlice({
  name: 'listWindow',
  initialState,
  reducers: {
    listWindowExtended(
      state,
      { payload: { filterKey, end } }: PayloadAction<{ filterKey: string; end: Cursor }>,
    ) {
      const currentEnd = state[filterKey];
      if (!currentEnd || isOlder(end, currentEnd)) {
        state[filterKey] = end;
      }
    },
  },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => initialState),
});

export const { listWindowExtended } = listWindowSlice.actions;
