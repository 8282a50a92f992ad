import type { Session, User } from '@trail-camera/contract/accounts';
import { sendRequest } from '../api/sendRequest';
import { useAppDispatch, useAppSelector } from './hooks';
import { sessionStarted, signedOut } from './sessionSlice';
import type { AppThunk } from './store';

type SessionHandle = {
  user: User | null;
  /** True if the server ended the last session. Its unsent changes are kept for the next sign-in. */
  hasExpired: boolean;
  unsentChangeCount: number;
  startSession: (session: Session) => void;
  /** Erases the account's data on this phone, unsent changes included. Works offline. */
  signOut: () => void;
};

/** `session` may have expired already, as it does while "Delete my data" waits for its response. */
function signOut({ user, token }: Session): AppThunk {
  return (dispatch, _getState, { serverUrl }) => {
    dispatch(signedOut({ userId: user.id }));
    // The result changes nothing: the phone has already deleted the token.
    void sendRequest({ url: '/auth/sign-out', method: 'POST' }, { serverUrl, token });
  };
}

export function useSession(): SessionHandle {
  const dispatch = useAppDispatch();
  const { current, hasExpired } = useAppSelector((state) => state.session);
  const unsentChangeCount = useAppSelector((state) => state.mutationQueue.length);
  return {
    user: current?.user ?? null,
    hasExpired,
    unsentChangeCount,
    startSession: (session) => dispatch(sessionStarted(session)),
    signOut: () => current && dispatch(signOut(current)),
  };
}
