import type { en } from './en';

export const de: typeof en = {
  deleted: {
    title: 'Bild nicht mehr da',
    message: 'Es wurde gelöscht, oder du hast keinen Zugriff mehr auf den Standort.',
  },
  viewer: {
    label: 'Bild: {{title}}',
    position: '{{number}} von {{total}}',
    exitFullScreen: 'Vollbild beenden',
    hideBoxes: 'Markierungen ausblenden',
    showBoxes: 'Markierungen einblenden',
    preparing: 'Bild wird vorbereitet',
    hd: 'HD',
    loadingHd: 'HD wird geladen',
    failed: 'Bild erneut laden',
    hdFailed: 'HD erneut laden',
  },
  series: { label: 'Serie', item: 'Bild {{number}} von {{total}} der Serie, {{time}}' },
  infrared: 'Infrarot',
  imported: 'Importiert',
  corrected: 'Von Hand korrigiert',
  correctedFrom: 'Von Hand korrigiert · erkannt als {{names}}',
  sharedBy: '{{name}} hat das Bild mit dir geteilt',
  analysisFailed: {
    title: 'Die Erkennung hat bei diesem Bild nicht geklappt',
    message: 'Du kannst die Wildart selbst bestimmen.',
  },
  wrongClock: {
    title: 'Die Uhr der Kamera geht wohl falsch',
    message:
      'Kamerazeit: {{capturedAt}}\nEmpfangen: {{receivedAt}}\nDas Bild ist nach der Empfangszeit einsortiert.',
  },
  facts: {
    temperature: 'Temperatur',
    sunrise: 'Sonnen\u00adaufgang',
    sunset: 'Sonnen\u00aduntergang',
    moon: { new: 'Neumond', waxing: 'Mond nimmt zu', full: 'Vollmond', waning: 'Mond nimmt ab' },
  },
  camera: {
    removed: 'Kamera entfernt',
    online: 'Online',
    silent: 'Meldet sich nicht',
    waiting: 'Neu hinzugefügt',
  },
  menu: { openLocation: 'Standort öffnen', cameraPictures: 'Alle Bilder dieser Kamera' },
  favourite: 'Favorit',
  correction: {
    correct: 'Ändern',
    label: 'Bestimmen',
    title: 'Was ist zu sehen?',
    targets: 'Markierungen zum Ändern',
    all: 'Alle',
    box: 'Markierung {{number}}: {{name}}',
    markEmpty: 'Bild als leer markieren',
    removeBox: 'Hier ist nichts zu sehen',
  },
  share: {
    action: 'Teilen',
    title: 'Bild teilen',
    partners: 'An Mitjäger senden',
    partnersHint: 'In der App, mit Notiz',
    otherApp: 'Mit anderer App teilen',
    save: 'Auf dem Handy speichern',
    noLocationData: 'Ohne GPS-Daten',
    saved: 'In deinen Fotos gespeichert',
    failed: 'Das Bild ließ sich nicht laden. Prüf deine Verbindung.',
    permission: {
      title: 'Speichern erlauben',
      message: 'Erlaube der App in den Einstellungen des Handys, Fotos hinzuzufügen.',
    },
  },
  partners: {
    note: 'Notiz (optional)',
    notePlaceholder: 'Der Keiler von letzter Woche?',
    noteTooLong: 'Verwende höchstens {{max}} Zeichen.',
    recipientMissing: 'Wähle mindestens einen Mitjäger.',
    send: 'Senden',
    sent: 'Bild gesendet',
    empty: {
      title: 'Noch keine Mitjäger',
      message: 'Du kannst Bilder an alle senden, die zum Standort {{location}} gehören.',
      action: 'Mitjäger einladen',
    },
  },
  deletion: {
    title: 'Dieses Bild löschen?',
    message:
      'Es wird für alle am Standort {{location}} gelöscht, samt Original und Video. Das lässt sich nicht rückgängig machen.',
    confirm: 'Bild löschen',
    done: 'Bild gelöscht',
  },
};
