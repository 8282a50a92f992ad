import { api } from '../api/api';
import { queueRestored } from '../offline/queue/mutationQueueSlice';
import { isSessionEnd, sessionStarted, signedOut } from './sessionSlice';
import { storeSession } from './sessionStorage';
import type { StartListening } from './store';

/** Mirrors the session and the mutation queue to storage, and keeps accounts on one phone apart. */
export function registerPersistenceListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.session.current !== previousState.session.current,
    effect: (_action, { extra, getState }) => storeSession(extra.secureStorage, getState().session.current),
  });

  startListening({
    actionCreator: sessionStarted,
    effect({ payload: { user } }, { dispatch, extra: { cache, mediaStore }, getOriginalState }) {
      const previousSession = getOriginalState().session.current;
      if (cache.getOwnerId() !== user.id) {
        cache.erase();
        mediaStore.erase();
      }
      if (previousSession && previousSession.user.id !== user.id) {
        dispatch(api.util.resetApiState());
      }
      cache.open(user.id);
      dispatch(queueRestored(cache.loadQueue(user.id)));
    },
  });

  startListening({
    matcher: isSessionEnd,
    effect(action, { dispatch, extra: { cache, mediaStore } }) {
      // The queue of an expired session is kept, and is sent after that user's next sign-in.
      if (signedOut.match(action)) {
        cache.storeQueue(action.payload.userId, []);
      }
      cache.erase();
      mediaStore.erase();
      dispatch(api.util.resetApiState());
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.mutationQueue !== previousState.mutationQueue,
    effect(_action, { extra: { cache }, getState }) {
      const { session, mutationQueue } = getState();
      if (session.current) {
        cache.storeQueue(session.current.user.id, mutationQueue);
      }
    },
  });
}
