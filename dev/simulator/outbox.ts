import type { OutgoingMail } from '@trail-camera/server/adapters/mail/mailSender';
import type { SimulatorDependencies } from './simulatorDependencies';

const MAX_ENTRY_COUNT = 30;

/** On a phone these paths open the app; here they open the preview. */
const APP_LINK_PATTERN = '(?=/(picture|camera|invite|sign-in|verify-email|export|alerts)\\b)';

/** Returns the newest recorded pushes and mails for the template. */
export function getOutbox({ pushSender, mailSender, previewUrl }: SimulatorDependencies): object {
  const pushes = pushSender.sentMessages.map((push) => ({
    ...push,
    isSilent: push.kind === 'repeat',
    url: `${previewUrl}/${push.deepLink}`,
  }));
  const mails = mailSender.sentMails.map(({ to, subject }, index) => ({ to, subject, index }));
  return { pushes: pushes.slice(-MAX_ENTRY_COUNT).reverse(), mails: mails.slice(-MAX_ENTRY_COUNT).reverse() };
}

/** Returns the mail's HTML with its inline picture embedded and its app links pointed at the preview. */
export function renderRecordedMail(
  { settings, previewUrl }: SimulatorDependencies,
  { html, inlineImage }: OutgoingMail,
): string {
  const linkedHtml = html.replace(new RegExp(settings.publicUrl + APP_LINK_PATTERN, 'g'), previewUrl);
  if (!inlineImage) {
    return linkedHtml;
  }
  return linkedHtml.replace(
    `cid:${inlineImage.contentId}`,
    `data:image/jpeg;base64,${inlineImage.bytes.toString('base64')}`,
  );
}
