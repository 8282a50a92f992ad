import type { Session, User } from '@trail-camera/contract/accounts';
import { useMemo } from 'react';
import { sendRequest } from '../api/sendRequest';
import { useAppDispatch, useAppSelector } from './hooks';
import { sessionStarted, signedOut, userUpdated } from './sessionSlice';
import type { AppThunk } from './store';

type SessionActions = {
  startSession: (session: Session) => void;
  updateUser: (user: User) => void;
  /** Erases the account's data on this phone, unsent changes included. Works offline. */
  signOut: () => void;
};

type SessionHandle = SessionActions & {
  user: User | null;
  /** True if the server ended the last session. Its unsent changes are kept for the next sign-in. */
  hasExpired: boolean;
  unsentChangeCount: number;
};

function signOut(): AppThunk {
  return (dispatch, getState, { serverUrl }) => {
    const token = getState().session.current?.token;
    dispatch(signedOut());
    // The result changes nothing: the phone has already deleted the token.
    void sendRequest({ url: '/auth/sign-out', method: 'POST' }, { serverUrl, token });
  };
}

export function useSession(): SessionHandle {
  const dispatch = useAppDispatch();
  const { current, hasExpired } = useAppSelector((state) => state.session);
  const unsentChangeCount = useAppSelector((state) => state.mutationQueue.length);
  const actions = useMemo(
    (): SessionActions => ({
      startSession: (session) => dispatch(sessionStarted(session)),
      updateUser: (user) => dispatch(userUpdated(user)),
      signOut: () => dispatch(signOut()),
    }),
    [dispatch],
  );
  return { ...actions, user: current?.user ?? null, hasExpired, unsentChangeCount };
}
