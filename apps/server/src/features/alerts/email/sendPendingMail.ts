import type { Selectable } from 'kysely';
import type { OutgoingMail } from '../../../adapters/mail/mailSender';
import type { Database } from '../../../database/connection';
import type { Tables } from '../../../database/tables';
import type { Dependencies } from '../../../dependencies';
import { enqueueJob, type JobAttempt } from '../../../jobs/job';
import { renderMail } from '../../../mail/renderMail';
import { loadAlertImage } from '../image/loadAlertImage';
import { getMatchingSpeciesCodes, isChannelActive, isInQuietHours } from '../rules';
import { disableEmailRule } from '../settings/queries';
import { findRecipient, type Recipient } from '../settings/recipients';
import { ALERT_TEXTS } from '../texts';
import { createBounceAddress } from './bounceAddress';
import { sendPendingMailJob } from './queueMail';
import { createUnsubscribeUrl } from './unsubscribeUrl';

type MailDependencies = Dependencies<'database' | 'settings' | 'fileStore' | 'mailSender' | 'clock'>;
type PendingMail = Selectable<Tables['pendingMails']>;

const QUIET_HOURS_POLL_MS = 5 * 60_000;

async function createOutgoingMail(
  dependencies: MailDependencies,
  { userId, email }: Recipient,
  { content, pictureId, firstPictureId }: PendingMail,
): Promise<OutgoingMail> {
  const { settings } = dependencies;
  const texts = ALERT_TEXTS[content.language];
  const unsubscribeUrl = createUnsubscribeUrl(settings, userId);
  const createMessageId = (id: string): string => `<${id}.${userId}@${settings.inboundDomain}>`;
  const imageBytes = content.image && pictureId ? await loadAlertImage(dependencies, pictureId) : undefined;
  return {
    ...renderMail({
      ...content,
      footer: texts.footer,
      footerLinks: [
        { label: texts.openSettings, url: `${settings.publicUrl}/alerts` },
        { label: texts.unsubscribe, url: unsubscribeUrl },
      ],
    }),
    to: email,
    returnPath: createBounceAddress(settings, userId),
    unsubscribeUrl,
    messageId: pictureId ? createMessageId(pictureId) : undefined,
    inReplyTo: firstPictureId && firstPictureId !== pictureId ? createMessageId(firstPictureId) : undefined,
    inlineImage: content.image && imageBytes && { contentId: content.image.contentId, bytes: imageBytes },
  };
}

/** Applies the recipient's settings again, because they or the time of day can change while a mail waits. */
function isMailAllowed(recipient: Recipient, { locationId, speciesCodes }: PendingMail, now: Date): boolean {
  return speciesCodes
    ? getMatchingSpeciesCodes(recipient, 'email', { locationId, speciesCodes }, now).length > 0
    : isChannelActive(recipient, 'email', locationId);
}

/** Resolves to true for exactly one of several concurrent callers. */
async function deletePendingMail(database: Database, mailId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('pendingMails')
    .where('id', '=', mailId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Deletes the row just before sending, so that a job that runs twice sends once. A failure restores it. */
async function deliverMail(
  dependencies: MailDependencies,
  recipient: Recipient,
  mail: PendingMail,
  { isLastAttempt }: JobAttempt,
): Promise<void> {
  const { database, mailSender } = dependencies;
  const outgoingMail = await createOutgoingMail(dependencies, recipient, mail);
  if (!(await deletePendingMail(database, mail.id))) {
    return;
  }
  try {
    if ((await mailSender.sendMail(outgoingMail)) === 'recipientRejected') {
      await disableEmailRule(database, mail.userId, 'bounce');
    }
  } catch (error) {
    if (!isLastAttempt) {
      await database.insertInto('pendingMails').values(mail).execute();
    }
    throw error;
  }
}

/** Quiet hours drop a picture's mail and delay a warning's. */
export async function sendPendingMail(
  dependencies: MailDependencies,
  mailId: string,
  attempt: JobAttempt,
): Promise<void> {
  const { database, clock } = dependencies;
  const mail = await database
    .selectFrom('pendingMails')
    .selectAll()
    .where('id', '=', mailId)
    .executeTakeFirst();
  const recipient = mail && (await findRecipient(database, mail.userId));
  if (!mail || !recipient) {
    return;
  }
  const now = clock.now();
  if (!isMailAllowed(recipient, mail, now)) {
    await deletePendingMail(database, mailId);
  } else if (!mail.pictureId && isInQuietHours(recipient, now)) {
    // The queue compares `runAt` with the database's time, which the injected clock does not move.
    const runAt = new Date(Date.now() + QUIET_HOURS_POLL_MS);
    await enqueueJob(database, sendPendingMailJob, { mailId }, { runAt });
  } else {
    await deliverMail(dependencies, recipient, mail, attempt);
  }
}
