import type { en } from './en';

export const de: typeof en = {
  title: 'Kameras',
  add: 'Kamera hinzufügen',
  notReported: 'Nicht gemeldet',
  groups: {
    attention: 'Bitte prüfen',
    online: 'Online',
    waiting: 'Neu hinzugefügt',
    manual: 'Ohne Funk',
  },
  empty: {
    title: 'Noch keine Kameras',
    message: 'Verbinde eine Wildkamera, egal welcher Marke, und ihre Bilder kommen hier an.',
    viewerMessage: 'Kameras erscheinen hier, sobald deine Mitjäger sie hinzufügen.',
  },
  warnings: { silent: 'Meldet sich nicht', lowBattery: 'Batterie schwach', cardFull: 'SD-Karte fast voll' },
  advice: {
    silent: 'Letzte Meldung {{time}}. Prüfe Batterien, Empfang und das Guthaben der SIM-Karte.',
    lowBattery: 'Nimm beim nächsten Reviergang frische Batterien mit.',
    cardFull: 'Tausche oder leere bald die SD-Karte.',
    waiting: 'Von dieser Kamera kam noch nichts an. Ein Testbild zeigt, ob sie richtig eingerichtet ist.',
  },
  waiting: 'Wartet auf erstes Bild',
  importOnly: 'Nur Import',
  metrics: { battery: 'Batterie', signal: 'Empfang', card: 'SD-Karte' },
  values: {
    signal: '{{count}} von 5',
    card: '{{used}} von {{total}} GB',
    cardUsed: '{{used}} GB belegt',
  },
  history: {
    label: 'Statusverlauf',
    reported: '{{time}} gemeldet',
    threshold: 'Warnung bei {{value}}',
    summary: '{{metric}}: {{first}} am {{date}}, jetzt {{last}}',
    none: 'Der Verlauf erscheint in ein paar Stunden.',
    neverReported: 'Diese Kamera hat diesen Wert bisher nicht gesendet.',
  },
  detail: {
    gone: 'Diese Kamera gibt es nicht mehr',
    goneMessage: 'Sie wurde entfernt, oder du hast keinen Zugriff mehr auf ihren Standort.',
    toOverview: 'Alle Kameras zeigen',
    recentPictures: 'Neueste Bilder',
    showAll: 'Alle zeigen',
    noPictures: 'Noch keine Bilder',
    noPicturesMessage: 'Bilder erscheinen, sobald die Kamera auslöst.',
    noPicturesManual: 'Importiere sie von SD-Karte oder Handy.',
    about: 'Über diese Kamera',
    location: 'Standort',
    kind: 'Typ',
    lastReport: 'Letzte Meldung',
    import: 'Bilder importieren',
  },
  kinds: { own: '4G-Mini', foreign: 'Andere Marke', manual: 'Ohne Funk' },
  edit: {
    title: 'Kamera bearbeiten',
    rename: 'Umbenennen',
    renameOrMove: 'Umbenennen oder umhängen',
    moveHint: 'Die Kamera bleibt so eingerichtet, wie sie ist. Bisherige Bilder bleiben am alten Standort.',
  },
  remove: {
    action: 'Kamera entfernen',
    title: '„{{name}}“ entfernen?',
    own: 'Die Kamera wird entkoppelt und ihr Statusverlauf gelöscht. Die Bilder bleiben am Standort.',
    foreign:
      'Die Adresse der Kamera wird ungültig und ihr Statusverlauf gelöscht. Die Bilder bleiben am Standort.',
    manual: 'Für diese Kamera kannst du dann nichts mehr importieren. Die Bilder bleiben am Standort.',
    confirm: 'Entfernen',
    done: 'Kamera entfernt',
  },
  form: {
    kind: 'Art der Kamera',
    name: 'Name',
    nameHint: 'Zum Beispiel, wo sie hängt: „Alte Eiche“.',
    nameError: 'Gib einen Namen mit 1 bis 60 Zeichen ein.',
    defaultName: 'Kamera {{number}}',
    location: 'Standort',
    submit: { own: 'Kamera koppeln', foreign: 'Adresse erstellen', manual: 'Kamera hinzufügen' },
  },
  intro: {
    own: {
      title: 'In Sekunden gekoppelt',
      message: 'Schalte die Kamera ein und scanne den QR-Code auf ihrem Etikett.',
    },
    foreign: {
      title: 'Behalte deine Kamera',
      message:
        'Jede Kamera, die per E\u2011Mail oder MMS sendet, passt. Sie bekommt eine eigene Adresse, die du in ihrem Menü einträgst.',
    },
    manual: {
      title: 'Bilder von der SD-Karte',
      message: 'Importiere die Bilder nach dem Reviergang. Auch hier wird das Wild erkannt.',
    },
  },
  noLocation: {
    title: 'Lege zuerst einen Standort an',
    message: 'Jede Kamera gehört zu einem Standort, den du besitzt oder verwaltest.',
    action: 'Standort anlegen',
  },
  added: {
    own: {
      title: '{{name}} ist gekoppelt',
      message: 'Die Kamera ist online. Neue Bilder kommen ab jetzt in deine Galerie.',
    },
    manual: {
      title: '{{name}} ist angelegt',
      message: 'Importiere ihre Bilder jetzt oder nach dem nächsten Reviergang.',
    },
  },
  openCamera: 'Zur Kamera',
};
