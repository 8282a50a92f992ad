import type { RequestRateLimit } from '../../rateLimit/rateLimit';

// Phones of one carrier share addresses, so the limits per client address are generous.
function createLimit(name: string, maxCountPerAccount: number): RequestRateLimit {
  return { name, maxCountPerAccount, maxCountPerClientAddress: 100, windowSeconds: 15 * 60 };
}

export const REGISTRATION_LIMIT = createLimit('registration', 10);
export const SIGN_IN_LIMIT = createLimit('sign-in', 10);
export const MAGIC_LINK_LIMIT = createLimit('magic link', 5);
export const MAGIC_LINK_REDEMPTION_LIMIT = createLimit('magic link redemption', 10);
export const VERIFICATION_MAIL_LIMIT = createLimit('verification mail', 5);
export const PASSWORD_CHANGE_LIMIT = createLimit('password change', 10);
