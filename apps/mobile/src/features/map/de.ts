import type { en } from './en';

export const de: typeof en = {
  title: 'Karte',
  showList: 'Als Liste zeigen',
  showMap: 'Karte zeigen',
  addMenu: 'Hinzufügen',
  fitAll: 'Alle Standorte zeigen',
  showPosition: 'Meine Position zeigen',
  yourPosition: 'Deine Position',
  noPicture: 'Noch keine Bilder',
  cluster: '{{count}} Standorte',
  unreachable: 'Die Karte lässt sich nicht laden',
  unreachableMessage: 'Hier sind deine Standorte als Liste.',
  empty: 'Noch keine Standorte',
  emptyMessage: 'Lege die Stelle an, an der deine Kamera hängt. Sie erscheint hier mit ihrem neuesten Bild.',
  position: {
    refused: 'Kein Zugriff auf deine Position',
    unavailable: 'Deine Position ließ sich nicht bestimmen',
  },
};
