import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    networkStateChanged(state, { payload }: PayloadAction<boolean>) {
      state.isNetworkConnected = payload;
    },
    serverReachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isNetworkConnected && state.isServerReachable,
  },
});

export const { networkStateChanged, serverReachabilityChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
