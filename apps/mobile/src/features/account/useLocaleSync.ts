import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { chooseLanguage, i18n } from '../../i18n/i18n';
import { useIsOnline } from '../../offline/useIsOnline';
import { useSession } from '../../store/useSession';
import { useUpdateAccountMutation } from './accountApi';
import { useLanguagePreference } from './useLanguagePreference';

/** Applies the language, and reports it and the time zone, which the server needs for alerts and quiet hours. */
export function useLocaleSync(): void {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const [updateAccount] = useUpdateAccountMutation();
  const [preference] = useLanguagePreference();
  const phoneLanguage = chooseLanguage(useLocales());
  const language = preference === 'system' ? phoneLanguage : preference;
  const timezone = useCalendars()[0].timeZone ?? undefined;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  // A change of the server's values does not trigger a report, or two phones would overwrite each other forever.
  const reportLocale = useEffectEvent(() => {
    if (user && isOnline && (user.language !== language || user.timezone !== timezone)) {
      void updateAccount({ language, timezone });
    }
  });
  useEffect(() => reportLocale(), [user?.id, isOnline, language, timezone]);
}
