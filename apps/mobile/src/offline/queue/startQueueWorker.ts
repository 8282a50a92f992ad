import { selectIsOnline } from '../../store/connectionSlice';
import type { AppStore } from '../../store/store';
import { getRetryDelayMs } from '../sync/retryDelay';
import { selectNextMutation } from './mutationQueueSlice';
import { sendMutation } from './sendMutation';

/** Sends the waiting mutations one at a time, in order, while online. Returns the stop function. */
export function startQueueWorker(store: AppStore): () => void {
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetryDelay(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function sendNextMutation(): Promise<void> {
    if (!selectIsOnline(store.getState())) {
      // The return of the connection triggers the next attempt, without a delay.
      cancelRetryDelay();
      return;
    }
    const mutation = selectNextMutation(store.getState());
    if (!mutation || isSending || isStopped || retryTimer !== undefined) {
      return;
    }
    isSending = true;
    const isAnswered = await store.dispatch(sendMutation(mutation));
    isSending = false;
    failureCount = isAnswered ? 0 : failureCount + 1;
    if (!isAnswered && !isStopped) {
      retryTimer = setTimeout(() => {
        cancelRetryDelay();
        void sendNextMutation();
      }, getRetryDelayMs(failureCount));
    }
    void sendNextMutation();
  }

  const unsubscribe = store.subscribe(() => void sendNextMutation());
  void sendNextMutation();
  return () => {
    isStopped = true;
    cancelRetryDelay();
    unsubscribe();
  };
}
