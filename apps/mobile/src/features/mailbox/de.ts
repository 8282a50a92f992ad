import type { en } from './en';

export const de: typeof en = {
  setup: {
    title: 'Lass deine Kamera ihre Bilder hierher senden',
    message:
      'Trage diese Adresse im Menü der Kamera als E\u2011Mail- oder MMS-Empfänger ein und mach ein Testbild.',
    waitingTitle: 'Wartet auf erstes Bild',
    waitingMessage: 'Du kannst diese Seite verlassen.',
    noPictureTitle: 'Nachricht erhalten, aber kein Bild',
    showMessage: 'Nachricht ansehen',
    arrivedTitle: 'Dein erstes Bild ist da',
    arrivedMessage: '{{name}} ist verbunden. Jedes neue Bild landet direkt in deiner Galerie.',
  },
  address: 'Empfängeradresse',
  copyAddress: 'Adresse kopieren',
  copyValue: '{{label}} kopieren: {{value}}',
  loginTitle: 'Falls die Kamera einen Mailserver braucht',
  login: { host: 'Server', port: 'Port', username: 'Benutzer', password: 'Passwort' },
  section: { title: 'Bilder per E-Mail', login: 'Mailserver-Zugang anzeigen' },
  regenerate: {
    password: {
      action: 'Neues Passwort',
      title: 'Neues Passwort erzeugen?',
      message: 'Meldet sich die Kamera an, kann sie erst wieder senden, wenn du das neue Passwort einträgst.',
      confirm: 'Passwort erzeugen',
      done: 'Neues Passwort erzeugt',
    },
    address: {
      action: 'Neue Adresse samt Zugang',
      title: 'Neue Adresse erzeugen?',
      message:
        'Die alte Adresse und ihr Zugang gelten sofort nicht mehr. Bilder kommen erst wieder an, wenn du die neuen Daten in der Kamera einträgst.',
      confirm: 'Adresse erzeugen',
      done: 'Neue Adresse erzeugt',
    },
  },
  log: {
    title: 'Nachrichten',
    none: 'Noch keine',
    footnote: 'Hier stehen die letzten Nachrichten. Sie bleiben {{count}} Tage gespeichert.',
    emptyTitle: 'Noch keine Nachrichten',
    emptyMessage:
      'Mach ein Testbild. Erscheint hier nichts, prüfe die Adresse und die SIM\u2011Karte der Kamera.',
    backToCamera: 'Adresse prüfen',
    from: 'Von {{sender}}',
    openPicture_one: 'Bild öffnen',
    openPicture_other: 'Bild {{position}} öffnen',
    copyText: 'Text kopieren',
    downloadVideo: '{{fileName}} herunterladen',
    downloadMessage: 'Original herunterladen',
  },
  outcome: {
    processing: 'Wird verarbeitet …',
    pictures_one: '{{count}} Bild',
    pictures_other: '{{count}} Bilder',
    duplicates_one: 'Duplikat übersprungen',
    duplicates_other: '{{count}} Duplikate übersprungen',
    videos_one: '{{count}} Video',
    videos_other: '{{count}} Videos',
    confirmation: 'Weiterleitung bestätigen',
    statusOnly: 'Nur Status',
    noPicture: 'Kein Bild',
  },
  problems: {
    image_too_large: {
      title: 'Bild größer als {{maxImageMb}} MB',
      advice: 'Stelle in der Kamera eine kleinere Bildgröße ein.',
    },
    image_too_many_pixels: {
      title: 'Bild größer als {{maxMegapixels}} Megapixel',
      advice: 'Stelle in der Kamera eine kleinere Bildgröße ein.',
    },
    image_too_small: { title: 'Bild zu klein', advice: 'Stelle in der Kamera eine größere Bildgröße ein.' },
    image_unreadable: {
      title: 'Bild nicht lesbar',
      advice:
        'Die Datei war leer, beschädigt oder weder JPEG noch PNG. Prüfe Batterien, SD-Karte und Empfang.',
    },
    too_many_pictures: {
      title: 'Mehr als {{maxPictureCount}} Bilder',
      advice: 'Der Rest wurde übersprungen. Lass die Kamera häufiger senden.',
    },
    forwarded_too_deeply: {
      title: 'Mehr als {{maxForwardingDepth}}-mal weitergeleitet',
      advice: 'Schicke die Nachricht der Kamera direkt an ihre Adresse.',
    },
    link_host_unknown: {
      title: 'Link zu unbekanntem Server',
      advice:
        'Wir laden Bilder nur von bekannten Herstellern. Lass die Kamera ihre Bilder als Anhang senden.',
    },
    link_failed: {
      title: 'Verlinktes Bild nicht geladen',
      advice: 'Der Server des Herstellers hat es nicht geliefert. Lass die Kamera möglichst Anhänge senden.',
    },
    message_too_large: {
      title: 'Nachricht größer als {{maxMessageMb}} MB',
      advice: 'Stelle kürzere Videos oder weniger Bilder pro Nachricht ein.',
    },
    message_unreadable: {
      title: 'Nachricht nicht ganz lesbar',
      advice: 'Sie hatte zu viele Teile. Lass die Kamera weniger Dateien pro Nachricht senden.',
    },
    processing_failed: {
      title: 'Nachricht nicht verarbeitet',
      advice: 'Bei uns ist etwas schiefgegangen. Lade das Original herunter, um fehlende Bilder zu sehen.',
    },
  },
};
