export type OutgoingMail = {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The envelope sender, which receives bounces. The default is the `From` address. */
  returnPath?: string;
  /** Both are in angle brackets. A mail joins the thread of the one that `inReplyTo` names. */
  messageId?: string;
  inReplyTo?: string;
  /** Accepts a one-click POST as in RFC 8058. */
  unsubscribeUrl?: string;
  /** A JPEG that `html` shows as `cid:<contentId>`. */
  inlineImage?: { contentId: string; bytes: Buffer };
};

export type MailSender = {
  /** Rejects on any failure other than a permanent refusal of the recipient. */
  sendMail(mail: OutgoingMail): Promise<'sent' | 'recipientRejected'>;
};
