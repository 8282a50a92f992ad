export type OutgoingMail = { to: string; subject: string; text: string; html: string };

export type MailSender = {
  /** Rejects on any failure other than a permanent refusal of the recipient. */
  sendMail(mail: OutgoingMail): Promise<'sent' | 'recipientRejected'>;
};
