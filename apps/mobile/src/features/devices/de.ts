import type { en } from './en';

export const de: typeof en = {
  scanner: {
    refusedTitle: 'Kein Zugriff auf die Handykamera',
    refusedMessage: 'Erlaube ihn in den Einstellungen, um einen QR-Code zu scannen.',
  },
  sim: {
    label: 'SIM-Karte',
    own: 'Unsere SIM',
    other: 'Andere SIM',
    otherHint: 'Sie braucht mobile Daten, und ihre PIN-Abfrage muss aus sein.',
  },
  pairing: {
    scan: 'QR-Code scannen',
    wrongCode: 'Das ist nicht der QR-Code einer 4G-Minikamera.',
    deviceId: 'Geräte-ID',
    deviceIdHint: 'Oder tippe die 12 Zeichen unter dem QR-Code ein.',
    errors: {
      invalid: 'Eine Geräte-ID hat 12 Buchstaben und Ziffern.',
      device_unknown: 'Es gibt keine Kamera mit dieser ID. Vergleiche sie mit dem Etikett.',
      device_taken: 'Diese Kamera ist schon gekoppelt. Entferne sie erst an ihrem bisherigen Standort.',
    },
    pendingTitle: 'Wird gekoppelt …',
    pendingMessage: 'Lass die Kamera eingeschaltet. Das dauert bis zu 30 Sekunden.',
    remainingTime: '{{count}} s',
    timeoutTitle: 'Keine Antwort der Kamera',
    timeoutMessage: 'Prüfe, ob sie eingeschaltet ist, eine SIM-Karte steckt und sie Empfang hat.',
    edit: 'Angaben ändern',
  },
  settings: {
    title: 'Einstellungen',
    states: {
      pending: 'Wartet auf die Kamera',
      applied: 'Übernommen',
      failed: 'Nicht übernommen',
      unset: 'Noch nicht gesendet',
    },
    failedTitle: 'Die Kamera hat diese Einstellungen nicht bestätigt',
    failedMessage: 'Sie wurden {{time}} gesendet. Es gelten noch die bisherigen.',
    offline: 'Zum Ändern brauchst du eine Verbindung.',
    readOnly: 'Nur Besitzer und Verwalter können Einstellungen ändern.',
    mode: { label: 'Modus', photo: 'Foto', video: 'Video', both: 'Beides' },
    sensitivity: { label: 'Empfindlichkeit', low: 'Niedrig', medium: 'Mittel', high: 'Hoch' },
    imageSize: { label: 'Bildgröße', value: '{{size}} MP' },
    interval: {
      label: 'Intervall',
      unit: 's',
      hint: 'Aufnahmepause: 5 Sekunden bis 60 Minuten',
      error: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
    },
    save: 'Einstellungen speichern',
    sent: 'An die Kamera gesendet',
    resend: 'Erneut senden',
  },
  hd: {
    actions: { none: 'HD laden', requested: 'HD kommt', available: 'HD geladen', failed: 'HD erneut' },
    available: 'Du siehst die volle Auflösung',
  },
  video: {
    title: 'Video',
    request: 'Video anfordern',
    actions: {
      none: 'Video',
      requested: 'Angefragt',
      uploading: 'Lädt hoch',
      available: 'Abspielen',
      failed: 'Fehler',
      expired: 'Abgelaufen',
    },
    states: {
      none: {
        title: 'Das Video liegt auf der SD-Karte',
        message: 'Die Kamera sendet es, wenn du es anforderst.',
      },
      requested: {
        title: 'Video angefordert',
        message: 'Wir warten auf die Kamera. Du kannst die Seite verlassen.',
      },
      uploading: {
        title: 'Die Kamera lädt hoch',
        message: 'Bei schwachem Empfang dauert das ein paar Minuten.',
      },
      failed: {
        title: 'Das Video kam nicht an',
        message: 'Die Kamera hat nicht rechtzeitig geantwortet, oder das Video ist größer als 200 MB.',
      },
      expired: { title: 'Dieses Video ist abgelaufen', message: 'Videos werden 30 Tage aufbewahrt.' },
      cameraOffline: {
        title: 'Die Kamera ist offline',
        message: 'Du kannst das Video anfordern, sobald sie sich wieder meldet.',
      },
      missing: { title: 'Kein Video', message: 'Zu diesem Bild gibt es kein Video, oder es wurde gelöscht.' },
    },
    playbackFailed: 'Das Video lässt sich nicht abspielen',
    playbackFailedMessage: 'Prüfe deine Verbindung. Vielleicht unterstützt dein Handy auch das Format nicht.',
    retention: 'Videos werden 30 Tage aufbewahrt.',
  },
};
