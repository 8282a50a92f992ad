import { createSignature, isSameSecret } from '../../../security/signatures';
import type { Settings } from '../../../settings';

type BounceSettings = Pick<Settings, 'signingSecret' | 'inboundDomain'>;

/** Keeps the local part within the 64 characters of RFC 5321. */
const SIGNATURE_LENGTH = 24;
const USER_ID_PATTERN = /^bounce-([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})-/;

/** Returns the return path of a user's alert mails. It is signed, because anyone can write a bounce. */
export function createBounceAddress(
  { signingSecret, inboundDomain }: BounceSettings,
  userId: string,
): string {
  const signature = createSignature(signingSecret, ['bounce', userId]).slice(0, SIGNATURE_LENGTH);
  return `bounce-${userId.replaceAll('-', '')}-${signature}@${inboundDomain}`.toLowerCase();
}

/** Returns the user whose return path `address` is, or undefined for any other address. */
export function findBounceUserId(settings: BounceSettings, address: string): string | undefined {
  const normalizedAddress = address.toLowerCase();
  const userId = USER_ID_PATTERN.exec(normalizedAddress)?.slice(1).join('-');
  return userId && isSameSecret(normalizedAddress, createBounceAddress(settings, userId))
    ? userId
    : undefined;
}
