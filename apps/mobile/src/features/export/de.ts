import type { en } from './en';

export const de: typeof en = {
  title: 'Export',
  heading: 'Deine Bilder gehören dir',
  message: 'Nimm alles von deinen eigenen Standorten mit, in einer ZIP-Datei.',
  contents: {
    pictures: 'Originalbilder',
    picturesDetail: 'Volle Auflösung, ein Ordner je Standort.',
    videos: 'Videos',
    videosDetail: 'Jedes neben seinem Bild.',
    table: 'Tabelle für Excel',
    tableDetail: 'Zeit, Standort und Wildart je Bild.',
  },
  footnote: 'Ohne die Standorte deiner Mitjäger.',
  create: 'Export erstellen',
  createAgain: 'Neuen Export erstellen',
  download: 'ZIP herunterladen',
  preparingTitle: 'Dein Export wird vorbereitet',
  preparingMessage: 'Du kannst die App schließen. Wir melden uns, sobald er fertig ist.',
  failedTitle: 'Der Export hat nicht geklappt',
  failedMessage: 'Deine Bilder sind sicher. Bitte versuche es noch einmal.',
  readyTitle: 'Dein Export ist fertig',
  pictureCount_one: '{{formattedCount}} Bild',
  pictureCount_other: '{{formattedCount}} Bilder',
  validity: 'Stand {{created}} · verfügbar bis {{expiry}}',
};
