import type { OutgoingMail } from '../adapters/mail/mailSender';
import { PRODUCT_NAME } from '../pages/brand';
import { renderHtmlLayout } from './htmlLayout';
import type { MailContent } from './mailContent';

function renderText({
  heading,
  paragraphs,
  facts = [],
  action,
  footer,
  footerLinks = [],
}: MailContent): string {
  const blocks = [
    heading,
    ...paragraphs,
    facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}:\n${action.url}`,
    `-- \n${PRODUCT_NAME}`,
    footer,
    ...footerLinks.map(({ label, url }) => `${label}:\n${url}`),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

export function renderMail(content: MailContent): Pick<OutgoingMail, 'subject' | 'text' | 'html'> {
  return { subject: content.subject, text: renderText(content), html: renderHtmlLayout(content) };
}
