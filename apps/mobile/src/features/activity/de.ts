import type { en } from './en';

export const de: typeof en = {
  title: 'Aktivität',
  filter: {
    species: 'Wildart',
    allSpecies: 'Alle Arten',
    allSpeciesHint: 'Ohne Personen und Fahrzeuge',
    allLocations: 'Alle Standorte',
    locationCount: '{{count}} Standorte',
    period: 'Zeitraum',
    dayCount: '{{count}} Tage',
    year: '12 Monate',
  },
  sequenceCount_one: '{{count}} Serie',
  sequenceCount_other: '{{count}} Serien',
  peak: {
    label: 'Am aktivsten',
    sample: '{{count}} von {{totalCount}} Serien',
    afterSunset: 'ab {{count}} Std. nach Sonnenuntergang',
    beforeSunset: 'ab {{count}} Std. vor Sonnenuntergang',
    atSunset: 'etwa ab Sonnenuntergang',
    afterSunrise: 'ab {{count}} Std. nach Sonnenaufgang',
    beforeSunrise: 'ab {{count}} Std. vor Sonnenaufgang',
    atSunrise: 'etwa ab Sonnenaufgang',
  },
  noPeak: {
    label: 'Tageszeit',
    tooFew: 'Zu wenig Daten',
    tooFewMessage: '{{sample}} · ein Muster braucht mindestens {{minCount}}',
    even: 'Keine Hauptzeit',
    evenMessage: '{{sample}} · über den Tag verteilt',
  },
  sunset: 'Untergang',
  sunrise: 'Aufgang',
  openGallery: 'Diese Bilder zeigen',
  where: 'Wo',
  lastSeen: 'Zuletzt: {{time}}',
  speciesMix: 'Wildarten',
  definition:
    'Eine Serie ist ein Besuch: Bilder einer Kamera mit höchstens 10 Minuten Abstand. Die Sonnenzeiten sind die von heute.',
  storedAt: 'Stand: {{time}}',
  empty: 'Kein Anblick in diesem Zeitraum',
  emptyMessage: 'Sobald Wild an deinen Kameras vorbeizieht, siehst du hier, wann und wo es kommt.',
  emptyFilteredMessage:
    'Versuche es mit einer anderen Wildart, mehr Standorten oder einem längeren Zeitraum.',
  showEverything: 'Gesamte Aktivität zeigen',
  openCameras: 'Zu den Kameras',
};
