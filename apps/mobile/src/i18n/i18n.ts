// Hermes has no Intl.PluralRules, which i18next needs for `_one` and `_other` keys.
import 'intl-pluralrules';
import { type Language, languageSchema } from '@trail-camera/contract/language';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { resources } from './resources';

/** Returns the first of the phone's preferred languages that the app has, else English. */
export function chooseLanguage(phoneLocales: Locale[]): Language {
  const languages = phoneLocales.map((locale) => languageSchema.safeParse(locale.languageCode).data);
  return languages.find((language) => language !== undefined) ?? 'en';
}

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: chooseLanguage(getLocales()),
  defaultNS: 'common',
  initAsync: false,
  // React renders values as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});
