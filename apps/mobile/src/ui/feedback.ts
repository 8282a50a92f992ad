import { alert, toast } from 'burnt';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { toApiError } from '../api/apiError';
import { i18n } from '../i18n/i18n';

/** An iOS toast has one line of about this many characters, and cuts off the rest. */
const MAX_TOAST_LENGTH = 28;

/** Returns the user's words for any caught error, by its API error code. */
export function getErrorText(error: unknown): string {
  return i18n.t(toApiError(error).code, { ns: 'errors' });
}

/** Android shows a toast's title only, so the whole text goes there. */
export function showToast(title: string, preset: 'done' | 'error' = 'done'): void {
  if (title.length > MAX_TOAST_LENGTH) {
    // On iOS this is a larger overlay that wraps its text and also closes by itself; on Android, a toast.
    alert({ title, preset, duration: 4 });
  } else {
    toast({ title, preset, duration: preset === 'error' ? 4 : 2 });
  }
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'error');
}

export function triggerHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  triggerHaptic();
  showToast(i18n.t('copied'));
}
