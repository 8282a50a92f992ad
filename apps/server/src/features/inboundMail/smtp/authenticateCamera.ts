import type { Dependencies } from '../../../dependencies';
import {
  countAttempt,
  getClientAddressKey,
  isRateLimited,
  type RateLimit,
} from '../../../rateLimit/rateLimit';
import { isSameSecret } from '../../../security/signatures';
import { findMailboxByAddress } from '../../mailboxes';
import { SmtpError } from './smtpError';

const LOGIN_FAILURE_LIMIT: RateLimit = { name: 'SMTP login', maxCount: 10, windowSeconds: 15 * 60 };

/** Resolves to the camera's id as the session's `user`. Ignores case, since some keypads have only capitals. */
export async function authenticateCamera(
  dependencies: Dependencies<'database' | 'pool' | 'settings'>,
  { username = '', password }: { username?: string; password?: string | null },
  clientAddress: string,
): Promise<{ user: string }> {
  const mailbox = await findMailboxByAddress(dependencies, username);
  // Cameras share their carrier's addresses, so one camera's failures must not lock out the others.
  const limitKey = `${getClientAddressKey(clientAddress)} ${mailbox?.localPart ?? username}`;
  if (await isRateLimited(dependencies, LOGIN_FAILURE_LIMIT, limitKey)) {
    const { maxCount, windowSeconds } = LOGIN_FAILURE_LIMIT;
    throw new SmtpError(454, `limit of ${maxCount} failed logins in ${windowSeconds} seconds reached`);
  }
  if (!mailbox || !isSameSecret((password ?? '').trim().toLowerCase(), mailbox.password)) {
    await countAttempt(dependencies, LOGIN_FAILURE_LIMIT, limitKey);
    throw new SmtpError(535, `user "${username}" is unknown or its password is wrong`);
  }
  return { user: mailbox.cameraId };
}
