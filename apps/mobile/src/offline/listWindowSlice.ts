import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSessionChange } from '../store/sessionSlice';

const initialState: Record<string, number> = {};

/** By filter key: how many rows a list shows from the cache alone. Gallery and Picture detail share it. */
export const listWindowSlice = createSlice({
  name: 'listWindow',
  initialState,
  reducers: {
    listWindowExtended(state, { payload }: PayloadAction<{ filterKey: string; rowCount: number }>) {
      state[payload.filterKey] = payload.rowCount;
    },
  },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => initialState),
});

export const { listWindowExtended } = listWindowSlice.actions;
