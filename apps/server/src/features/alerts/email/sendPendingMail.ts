import type { Selectable } from 'kysely';
import type { OutgoingMail } from '../../../adapters/mail/mailSender';
import type { Tables } from '../../../database/tables';
import type { Dependencies } from '../../../dependencies';
import type { JobAttempt } from '../../../jobs/job';
import { renderMail } from '../../../mail/renderMail';
import { loadAlertImage } from '../image/loadAlertImage';
import { isChannelActive } from '../rules';
import { disableEmailRule } from '../settings/queries';
import { findRecipient, type Recipient } from '../settings/recipients';
import { ALERT_TEXTS } from '../texts';
import { createBounceAddress } from './bounceAddress';
import { createUnsubscribeUrl } from './unsubscribeUrl';

type MailDependencies = Dependencies<'database' | 'settings' | 'fileStore' | 'mailSender'>;
type PendingMail = Selectable<Tables['pendingMails']>;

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

async function deliverMail(dependencies: MailDependencies, mail: PendingMail): Promise<void> {
  const { database, mailSender } = dependencies;
  const recipient = await findRecipient(database, mail.userId);
  // A bounce or an unsubscription can have disabled the channel while the mail waited.
  if (!recipient || !isChannelActive(recipient, 'email', mail.locationId)) {
    return;
  }
  const result = await mailSender.sendMail(await createOutgoingMail(dependencies, recipient, mail));
  if (result === 'recipientRejected') {
    await disableEmailRule(database, mail.userId, 'bounce');
  }
}

/** Deletes the row before sending, so that a job that runs twice sends once. A failure restores it for the retry. */
export async function sendPendingMail(
  dependencies: MailDependencies,
  mailId: string,
  { isLastAttempt }: JobAttempt,
): Promise<void> {
  const { database } = dependencies;
  const mail = await database
    .deleteFrom('pendingMails')
    .where('id', '=', mailId)
    .returningAll()
    .executeTakeFirst();
  if (!mail) {
    return;
  }
  try {
    await deliverMail(dependencies, mail);
  } catch (error) {
    if (!isLastAttempt) {
      await database.insertInto('pendingMails').values(mail).execute();
    }
    throw error;
  }
}
