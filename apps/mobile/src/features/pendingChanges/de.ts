import type { en } from './en';

export const de: typeof en = {
  title: 'Offene Änderungen',
  banner: {
    offline: 'Offline. Du siehst den gespeicherten Stand.',
    offlineWaiting_one: 'Offline. {{count}} Änderung folgt später.',
    offlineWaiting_other: 'Offline. {{count}} Änderungen folgen später.',
    waiting_one: '{{count}} Änderung wartet aufs Senden.',
    waiting_other: '{{count}} Änderungen warten aufs Senden.',
    refused_one: '{{count}} Änderung wurde nicht gespeichert.',
    refused_other: '{{count}} Änderungen wurden nicht gespeichert.',
  },
  refusedToast: 'Änderung nicht gespeichert',
  refused: 'Nicht gespeichert',
  waiting: 'Wartet aufs Senden',
  waitingNote: 'Sie werden automatisch gesendet, sobald der Server erreichbar ist.',
  favouriteAdded: 'Zu Favoriten hinzufügen',
  favouriteRemoved: 'Aus Favoriten entfernen',
  correction: 'Wildart ändern: {{species}}',
  pictureUnavailable: 'Bild nicht verfügbar',
  discard: 'Verwerfen',
  discardAll: 'Alle verwerfen',
  discardTitle_one: 'Diese Änderung verwerfen?',
  discardTitle_other: '{{count}} Änderungen verwerfen?',
  discardMessage_one: 'Das Bild bleibt, wie es vorher war.',
  discardMessage_other: 'Die Bilder bleiben, wie sie vorher waren.',
  empty: {
    title: 'Alles gesendet',
    message: 'Sterne und Korrekturen, die du ohne Empfang setzt, warten hier.',
    action: 'Zurück zur Galerie',
  },
};
