import type { Language } from '@trail-camera/contract/language';
import { APP_LINK_PATHS, APP_LINK_SCHEME } from '@trail-camera/contract/links';
import type { Api } from '../../http/api';
import { chooseLanguage } from '../../pages/chooseLanguage';
import { renderPage } from '../../pages/renderPage';

type RouteName = keyof typeof APP_LINK_PATHS;
type PageTexts = { headings: Record<RouteName, string>; paragraph: string; action: string; note: string };

const TEXTS: Record<Language, PageTexts> = {
  en: {
    headings: {
      Picture: 'See this picture in the app',
      Camera: 'See this camera in the app',
      AcceptInvite: 'You are invited to a location',
      MagicLink: 'Sign in with the app',
      VerifyEmail: 'Confirm your address in the app',
      Export: 'Get your export in the app',
      Alerts: 'Change your alerts in the app',
    },
    paragraph: 'This link opens in Trail Camera Photo on your phone.',
    action: 'Open the app',
    note: 'No app yet? Install Trail Camera Photo from the App Store or Google Play, then open this link again.',
  },
  de: {
    headings: {
      Picture: 'Sieh dir das Bild in der App an',
      Camera: 'Sieh dir die Kamera in der App an',
      AcceptInvite: 'Du bist zu einem Standort eingeladen',
      MagicLink: 'Melde dich mit der App an',
      VerifyEmail: 'Bestätige deine Adresse in der App',
      Export: 'Hol dir deinen Export in der App',
      Alerts: 'Ändere deine Benachrichtigungen in der App',
    },
    paragraph: 'Dieser Link öffnet sich in Trail Camera Photo auf deinem Handy.',
    action: 'App öffnen',
    note: 'Noch keine App? Installiere Trail Camera Photo aus dem App Store oder von Google Play und öffne den Link dann erneut.',
  },
};

/** Answers a link that was opened without the app. The page looks nothing up, so a mail scanner changes and learns nothing. */
export function registerFallbackPages(api: Api): void {
  for (const [routeName, path] of Object.entries(APP_LINK_PATHS)) {
    api.get(`/${path}`, { config: { isPublic: true }, schema: { hide: true } }, (request, reply) => {
      const language = chooseLanguage(request.headers['accept-language']);
      const { headings, paragraph, action, note } = TEXTS[language];
      return renderPage(reply, {
        language,
        heading: headings[routeName as RouteName],
        paragraphs: [paragraph],
        action: { label: action, url: `${APP_LINK_SCHEME}:/${request.url}` },
        note,
      });
    });
  }
}
