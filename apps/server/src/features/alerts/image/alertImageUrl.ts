import { createSignature, isSameSecret } from '../../../security/signatures';
import type { Settings } from '../../../settings';

/** Longer than other media URLs, because a phone without signal receives its push late. */
const ALERT_IMAGE_LIFETIME_SECONDS = 24 * 60 * 60;

type SignedImage = { pictureId: string; expires: number; signature: string };

function signImage({ signingSecret }: Settings, pictureId: string, expires: number): string {
  return createSignature(signingSecret, ['alertImage', pictureId, expires]);
}

/** The image is rendered when this URL is fetched, so that no image work delays a push. */
export function createAlertImageUrl(settings: Settings, pictureId: string, now: Date): string {
  const expires = Math.floor(now.getTime() / 1000) + ALERT_IMAGE_LIFETIME_SECONDS;
  const signature = signImage(settings, pictureId, expires);
  return `${settings.publicUrl}/api/alert-images/${pictureId}?expires=${expires}&signature=${signature}`;
}

export function isValidAlertImageUrl(settings: Settings, image: SignedImage, now: Date): boolean {
  const { pictureId, expires, signature } = image;
  return now.getTime() < expires * 1000 && isSameSecret(signature, signImage(settings, pictureId, expires));
}
