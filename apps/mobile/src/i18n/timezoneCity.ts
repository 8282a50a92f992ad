import type { Language } from '@trail-camera/contract/language';

/** The European cities whose name differs from the one in their zone's identifier. `Intl` has no API for them. */
const CITY_NAMES: Record<Language, Record<string, string>> = {
  en: { 'Atlantic/Canary': 'Canary Islands', 'Atlantic/Faroe': 'Faroe Islands', 'Europe/Tirane': 'Tirana' },
  de: {
    'Asia/Nicosia': 'Nikosia',
    'Atlantic/Azores': 'Azoren',
    'Atlantic/Canary': 'Kanaren',
    'Atlantic/Faroe': 'Färöer',
    'Europe/Astrakhan': 'Astrachan',
    'Europe/Athens': 'Athen',
    'Europe/Belgrade': 'Belgrad',
    'Europe/Brussels': 'Brüssel',
    'Europe/Bucharest': 'Bukarest',
    'Europe/Busingen': 'Büsingen',
    'Europe/Copenhagen': 'Kopenhagen',
    'Europe/Kirov': 'Kirow',
    'Europe/Kyiv': 'Kiew',
    'Europe/Lisbon': 'Lissabon',
    'Europe/Luxembourg': 'Luxemburg',
    'Europe/Moscow': 'Moskau',
    'Europe/Prague': 'Prag',
    'Europe/Rome': 'Rom',
    'Europe/Saratov': 'Saratow',
    'Europe/Tirane': 'Tirana',
    'Europe/Ulyanovsk': 'Uljanowsk',
    'Europe/Vatican': 'Vatikan',
    'Europe/Vienna': 'Wien',
    'Europe/Volgograd': 'Wolgograd',
    'Europe/Warsaw': 'Warschau',
    'Europe/Zurich': 'Zürich',
  },
};

/** Returns "Wien" for Europe/Vienna in German, and "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimezoneCity(timezone: string, language: Language): string {
  return CITY_NAMES[language][timezone] ?? timezone.replace(/^.*\//, '').replaceAll('_', ' ');
}
