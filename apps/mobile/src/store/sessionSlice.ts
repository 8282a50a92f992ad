import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Session, User } from '@trail-camera/contract/accounts';

export type SessionState = {
  current: Session | null;
  /** True if the server ended the last session, not the user. */
  hasExpired: boolean;
};

const initialState: SessionState = { current: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Session>) => ({
      current: payload,
      hasExpired: false,
    }),
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.current?.user.id === payload.id) {
        state.current.user = payload;
      }
    },
    sessionExpired: (state) => ({ current: null, hasExpired: state.hasExpired || state.current !== null }),
    signedOut: (_state, _action: PayloadAction<{ userId: string }>) => initialState,
  },
});

export const { sessionStarted, userUpdated, sessionExpired, signedOut } = sessionSlice.actions;

export const isSessionEnd = isAnyOf(sessionExpired, signedOut);

/** Matches every action after which another account may be signed in. */
export const isSessionChange = isAnyOf(sessionStarted, isSessionEnd);
