import type { Language } from '@trail-camera/contract/language';

type Link = { label: string; url: string };

/** Plain text throughout; `renderMail` escapes it. */
export type MailContent = {
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Shown above the heading. `contentId` is that of the mail's inline image. */
  image?: { contentId: string; description: string };
  facts?: { label: string; value: string }[];
  action?: Link;
  /** Small print below the card, such as why the mail was sent. */
  footer?: string;
  footerLinks?: Link[];
};
