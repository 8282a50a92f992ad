import { publishChange } from '../../changes/publishChange';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { Job } from '../../jobs/job';
import { generateToken, hashToken } from '../../security/tokens';
import { renderVerificationMail, VERIFICATION_LINK_LIFETIME_DAYS } from './accountMails';
import { addDuration } from './sessions';
import { updateUser } from './users';

export const sendVerificationMailJob: Job<{ userId: string }> = {
  name: 'sendVerificationMail',
  pool: 'mail',
  maxAttempts: 10,
};

/** Sends nothing if the address has been verified, or the account deleted, since the job was enqueued. */
export async function sendVerificationMail(
  { database, clock, mailSender, settings }: Dependencies<'database' | 'clock' | 'mailSender' | 'settings'>,
  userId: string,
): Promise<void> {
  const user = await database
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', userId)
    .where('emailVerifiedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) {
    return;
  }
  const token = generateToken();
  const expiresAt = addDuration(clock.now(), { days: VERIFICATION_LINK_LIFETIME_DAYS });
  await database
    .insertInto('emailVerifications')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  const mail = renderVerificationMail(user.language, `${settings.publicUrl}/verify-email/${token}`);
  await mailSender.sendMail({ to: user.email, ...mail });
}

/**
 * Accepts the token only from its own account. Otherwise the owner of an address could be led to verify
 * an account that a stranger registered with it.
 */
export async function verifyEmail(
  { database, clock }: Dependencies<'database' | 'clock'>,
  userId: string,
  token: string,
): Promise<void> {
  await database
    .selectFrom('emailVerifications')
    .select('userId')
    .where('tokenHash', '=', hashToken(token))
    .where('userId', '=', userId)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(
      () => new ApiError('link_invalid', 'token is unknown, expired or for another account'),
    );
  await updateUser(database, userId, { emailVerifiedAt: clock.now() });
  await publishChange(database, { userId }, { type: 'resource', resource: 'alertSettings' });
}
