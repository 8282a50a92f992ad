import { MAGIC_LINK_LIFETIME_MINUTES } from '@trail-camera/contract/accounts';
import type { Language } from '@trail-camera/contract/language';
import { renderMail } from '../../mail/renderMail';

export const VERIFICATION_LINK_LIFETIME_DAYS = 7;

type LinkMailTexts = { subject: string; heading: string; paragraph: string; action: string; footer: string };
type RenderedMail = ReturnType<typeof renderMail>;

const MAGIC_LINK_TEXTS: Record<Language, LinkMailTexts> = {
  en: {
    subject: 'Your sign-in link',
    heading: 'Sign in to Trail Camera Photo',
    paragraph: `Open this link on your phone. It works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes. If you forgot your password, you can then choose a new one under Account.`,
    action: 'Sign in',
    footer: 'You did not ask for this link? Then ignore this e-mail, and do not pass it on.',
  },
  de: {
    subject: 'Dein Anmeldelink',
    heading: 'Bei Trail Camera Photo anmelden',
    paragraph: `Öffne diesen Link auf deinem Handy. Er gilt einmal und ${MAGIC_LINK_LIFETIME_MINUTES} Minuten lang. Falls du dein Passwort vergessen hast, kannst du danach unter Konto ein neues wählen.`,
    action: 'Anmelden',
    footer: 'Du hast diesen Link nicht angefordert? Dann ignoriere diese E-Mail und gib sie nicht weiter.',
  },
};

const VERIFICATION_TEXTS: Record<Language, LinkMailTexts> = {
  en: {
    subject: 'Confirm your e-mail address',
    heading: 'Welcome to Trail Camera Photo',
    paragraph: `Confirm your address so that alerts can reach you by e-mail. Open the link on the phone where you are signed in. It works for ${VERIFICATION_LINK_LIFETIME_DAYS} days.`,
    action: 'Confirm address',
    footer: 'You did not create an account? Then ignore this e-mail.',
  },
  de: {
    subject: 'Bestätige deine E-Mail-Adresse',
    heading: 'Willkommen bei Trail Camera Photo',
    paragraph: `Bestätige deine Adresse, damit dich Benachrichtigungen per E-Mail erreichen. Öffne den Link auf dem Handy, auf dem du angemeldet bist. Er gilt ${VERIFICATION_LINK_LIFETIME_DAYS} Tage.`,
    action: 'Adresse bestätigen',
    footer: 'Du hast kein Konto erstellt? Dann ignoriere diese E-Mail.',
  },
};

function renderLinkMail(
  language: Language,
  { paragraph, action, ...texts }: LinkMailTexts,
  url: string,
): RenderedMail {
  return renderMail({ ...texts, language, paragraphs: [paragraph], action: { label: action, url } });
}

export function renderMagicLinkMail(language: Language, url: string): RenderedMail {
  return renderLinkMail(language, MAGIC_LINK_TEXTS[language], url);
}

export function renderVerificationMail(language: Language, url: string): RenderedMail {
  return renderLinkMail(language, VERIFICATION_TEXTS[language], url);
}
