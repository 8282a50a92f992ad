import type { MailSender, OutgoingMail } from '@trail-camera/server/adapters/mail/mailSender';

export type FakeMailSender = MailSender & {
  sentMails: OutgoingMail[];
  /** Addresses that the relay refuses permanently. */
  rejectedRecipients: Set<string>;
  isReachable: boolean;
};

export function createFakeMailSender(): FakeMailSender {
  const sender: FakeMailSender = {
    sentMails: [],
    rejectedRecipients: new Set(),
    isReachable: true,
    async sendMail(mail) {
      if (!sender.isReachable) {
        throw new Error('the mail relay is unreachable');
      }
      if (sender.rejectedRecipients.has(mail.to)) {
        return 'recipientRejected';
      }
      sender.sentMails.push(mail);
      return 'sent';
    },
  };
  return sender;
}
