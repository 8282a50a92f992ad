import { createSignature } from '../../../security/signatures';
import type { Settings } from '../../../settings';

export function createUnsubscribeSignature({ signingSecret }: Settings, userId: string): string {
  return createSignature(signingSecret, ['unsubscribe', userId]);
}

export function createUnsubscribeUrl(settings: Settings, userId: string): string {
  return `${settings.publicUrl}/unsubscribe/${userId}/${createUnsubscribeSignature(settings, userId)}`;
}
