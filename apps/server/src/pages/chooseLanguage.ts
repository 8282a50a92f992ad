import { type Language, languageSchema } from '@trail-camera/contract/language';

/** Returns the first supported language of an `Accept-Language` header, which browsers sort by preference. */
export function chooseLanguage(acceptLanguage = ''): Language {
  const languages = acceptLanguage
    .split(',')
    .map((range) => languageSchema.safeParse(range.trim().split(/[-;]/)[0]?.toLowerCase()).data);
  return languages.find((language) => language !== undefined) ?? 'en';
}
