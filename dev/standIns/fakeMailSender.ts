import type { MailSender, OutgoingMail } from '@trail-camera/server/adapters/mail/mailSender';

export type FakeMailSender = MailSender & { sentMails: OutgoingMail[] };

export function createFakeMailSender(): FakeMailSender {
  const sentMails: OutgoingMail[] = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
      return 'sent';
    },
  };
}
