import {
  MAGIC_LINK_LIFETIME_MINUTES,
  type MagicLinkRequest,
  type MagicLinkSession,
} from '@trail-camera/contract/accounts';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { generateToken, hashToken } from '../../security/tokens';
import { renderMagicLinkMail } from './accountMails';
import { addDuration, createSession, revokeSessions } from './sessions';
import { insertUser, updateUser } from './users';

const PASSWORD_RESET_WINDOW = { minutes: 30 };

/** Sends within the request, because the user is waiting and must learn of a failure. */
export async function sendMagicLink(
  {
    database,
    clock,
    mailSender,
    settings,
    logger,
  }: Dependencies<'database' | 'clock' | 'mailSender' | 'settings' | 'logger'>,
  { email, language, timezone }: MagicLinkRequest,
): Promise<void> {
  const token = generateToken();
  const expiresAt = addDuration(clock.now(), { minutes: MAGIC_LINK_LIFETIME_MINUTES });
  await database
    .insertInto('magicLinks')
    .values({ tokenHash: hashToken(token), email, language, timezone, expiresAt })
    .execute();

  const mail = renderMagicLinkMail(language, `${settings.publicUrl}/sign-in/${token}`);
  const outcome = await mailSender.sendMail({ to: email, ...mail }).catch((error: unknown) => {
    logger.warn({ err: error }, 'sending a magic link failed');
    return 'failed';
  });
  if (outcome !== 'sent') {
    throw new ApiError('mail_unavailable', `the mail to "${email}" was not sent: ${outcome}`);
  }
}

/** Returns the account of `link.email`, which is created if there is none. */
async function lockOrCreateUser(
  transaction: Database,
  link: MagicLinkRequest,
  now: Date,
): Promise<{ id: string; emailVerifiedAt: Date | null }> {
  await insertUser(transaction, { ...link, emailVerifiedAt: now, createdAt: now });
  return transaction
    .selectFrom('users')
    .select(['id', 'emailVerifiedAt'])
    .where('email', '=', link.email)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function redeemMagicLink(
  { database, clock }: Dependencies<'database' | 'clock'>,
  token: string,
): Promise<MagicLinkSession> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const link = await transaction
      .deleteFrom('magicLinks')
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', now)
      .returning(['email', 'language', 'timezone'])
      .executeTakeFirstOrThrow(() => new ApiError('link_invalid', 'token is unknown, used or expired'));
    const user = await lockOrCreateUser(transaction, link, now);

    // Anyone can register an address that is not theirs. Its first proof ends that person's access.
    const isPasswordRevoked = user.emailVerifiedAt === null;
    if (isPasswordRevoked) {
      await updateUser(transaction, user.id, { passwordHash: null, emailVerifiedAt: now });
      await revokeSessions(transaction, user.id);
    }
    const passwordResetUntil = addDuration(now, PASSWORD_RESET_WINDOW);
    const session = await createSession({ database: transaction, clock }, user.id, passwordResetUntil);
    return { ...session, isPasswordRevoked };
  });
}
