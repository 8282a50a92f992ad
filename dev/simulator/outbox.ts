import { APP_LINK_PATHS } from '@trail-camera/contract/links';
import type { OutgoingMail } from '@trail-camera/server/adapters/mail/mailSender';
import type { SimulatorDependencies } from './simulatorDependencies';

const MAX_ENTRY_COUNT = 30;

/** On a phone, paths that start with these open the app; here they open the preview. */
const APP_LINK_PREFIXES = Object.values(APP_LINK_PATHS).map((linkPath) => linkPath.split('/')[0]);

/** Returns the newest recorded pushes and mails for the template. */
export async function getOutbox({
  database,
  pushSender,
  mailSender,
  previewUrl,
}: SimulatorDependencies): Promise<object> {
  const recipients = await database
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'pushDevices.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['token', 'email'])
    .execute();
  const pushes = pushSender.sentMessages.map((push) => ({
    ...push,
    to: recipients.find(({ token }) => token === push.device.token)?.email,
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
  const linkedHtml = html.replace(
    new RegExp(`${settings.publicUrl}(?=/(${APP_LINK_PREFIXES.join('|')})\\b)`, 'g'),
    previewUrl,
  );
  if (!inlineImage) {
    return linkedHtml;
  }
  return linkedHtml.replace(
    `cid:${inlineImage.contentId}`,
    `data:image/jpeg;base64,${inlineImage.bytes.toString('base64')}`,
  );
}
