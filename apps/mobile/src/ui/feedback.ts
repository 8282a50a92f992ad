import { toast } from 'burnt';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { toApiError } from '../api/apiError';
import { i18n } from '../i18n/i18n';

/** Returns the user's words for any caught error, by its API error code. */
export function getErrorText(error: unknown): string {
  return i18n.t(toApiError(error).code, { ns: 'errors' });
}

/** Android shows a toast's title only, so the whole text goes there. */
export function showToast(title: string, preset: 'done' | 'error' = 'done'): void {
  toast({ title, preset, duration: preset === 'error' ? 4 : 2 });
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
