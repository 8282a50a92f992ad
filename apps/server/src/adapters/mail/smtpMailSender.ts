import { createTransport, type NodemailerError, type SendMailOptions } from 'nodemailer';
import type { MailSender, OutgoingMail } from './mailSender';

export type SmtpMailOptions = {
  /** The relay, such as `smtps://user:password@mail.example.com`. */
  url: string;
  /** The `From` header, such as `Trail Camera Photo <alerts@example.com>`. */
  from: string;
};

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;

function createMessage(from: string, mail: OutgoingMail): SendMailOptions {
  const { to, subject, text, html, returnPath, messageId, inReplyTo, unsubscribeUrl, inlineImage } = mail;
  return {
    from,
    to,
    subject,
    text,
    html,
    messageId,
    inReplyTo,
    references: inReplyTo,
    envelope: { from: returnPath ?? from, to },
    list: unsubscribeUrl ? { unsubscribe: unsubscribeUrl } : undefined,
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(unsubscribeUrl && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
    },
    attachments: inlineImage && [
      { cid: inlineImage.contentId, content: inlineImage.bytes, filename: 'picture.jpg' },
    ],
  };
}

/**
 * Relays also report their own policy at RCPT TO: 530 asks for a login, and 5.7.x denies relaying or the sender.
 * Neither says anything about the recipient.
 */
function isRecipientRejected({ command, responseCode = 0, response = '' }: NodemailerError): boolean {
  return command === 'RCPT TO' && responseCode >= 550 && !/^\d{3}[ -]5\.7\./.test(response);
}

export function createSmtpMailSender({ url, from }: SmtpMailOptions): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail(createMessage(from, mail));
        return 'sent';
      } catch (error) {
        if (isRecipientRejected(error as NodemailerError)) {
          return 'recipientRejected';
        }
        throw error;
      }
    },
  };
}
