import { i18n } from '../../i18n/i18n';
import { mutationRefused } from '../../offline/queue/mutationQueueSlice';
import type { StartListening } from '../../store/store';
import { showToast } from '../../ui/feedback';

/** Refusals of a batch arrive in quick succession and share one toast. */
const TOAST_INTERVAL_MS = 3000;

export function registerRefusalToast(startListening: StartListening): void {
  let lastToastAtMs = 0;
  startListening({
    actionCreator: mutationRefused,
    effect() {
      if (Date.now() - lastToastAtMs >= TOAST_INTERVAL_MS) {
        lastToastAtMs = Date.now();
        showToast(i18n.t('refusedToast', { ns: 'pendingChanges' }), 'error');
      }
    },
  });
}
