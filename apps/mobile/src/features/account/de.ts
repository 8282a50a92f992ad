import type { en } from './en';

export const de: typeof en = {
  title: 'Konto',
  sections: { ground: 'Revier', settings: 'Einstellungen', data: 'Deine Daten' },
  addLocation: 'Standort hinzufügen',
  scanInvite: 'Einladung scannen',
  alerts: 'Benachrichtigungen',
  export: 'Meine Bilder exportieren',
  pendingChanges: 'Offene Änderungen',
  version: 'Trail Camera Photo {{version}}',
  verification: {
    title: 'Bestätige deine E-Mail-Adresse',
    message: 'Öffne unseren Link, damit dich Benachrichtigungen per E-Mail erreichen.',
    resend: 'Link erneut senden',
    sent: 'Link gesendet',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Die offline gespeicherten Bilder werden von diesem Handy entfernt. In deinem Konto bleiben sie erhalten.',
    unsentMessage_one:
      '{{count}} Änderung ist noch nicht gesendet. Sie geht verloren, wenn du dich jetzt abmeldest.',
    unsentMessage_other:
      '{{count}} Änderungen sind noch nicht gesendet. Sie gehen verloren, wenn du dich jetzt abmeldest.',
  },
  profile: {
    title: 'Profil',
    name: 'Name',
    nameHint: 'Deine Mitjäger sehen diesen Namen.',
    nameInvalid: 'Gib einen Namen mit 1 bis 60 Zeichen ein.',
    email: 'E-Mail',
    verified: 'Bestätigt',
    unverified: 'Nicht bestätigt',
    timezone: 'Zeitzone',
    timezoneNote: 'Die Ruhezeit richtet sich nach der Zeitzone deines Handys.',
  },
  password: {
    title: 'Passwort',
    notSet: 'Nicht gesetzt',
    current: 'Aktuelles Passwort',
    new: 'Neues Passwort',
    submit: 'Passwort speichern',
    saved: 'Passwort gespeichert',
    otherSessions: 'Beim Speichern wirst du auf deinen anderen Handys abgemeldet.',
    revokedTitle: 'Wähle ein neues Passwort',
    revokedMessage:
      'Diese Adresse war nicht bestätigt, also hätte sie auch jemand anderes registrieren können. Zur Sicherheit haben wir das bisherige Passwort entfernt und alle anderen Handys abgemeldet.',
  },
  language: {
    title: 'Sprache',
    system: 'Wie auf dem Handy',
    en: 'English',
    de: 'Deutsch',
    note: 'Auch Push-Nachrichten und E-Mails kommen in dieser Sprache.',
  },
  privacy: {
    title: 'Datenschutz',
    heading: 'Deine Bilder gehören dir',
    introduction:
      'Wir verkaufen deine Daten nicht und nutzen sie nicht für Werbung. Die App enthält kein Tracking und keine Analysedienste.',
    server: {
      title: 'Auf unseren Servern in Deutschland',
      text: 'Deine E-Mail-Adresse, dein Name und deine Einstellungen; deine Standorte und Wildkameras; deine Bilder und Videos mit den E-Mails, in denen sie kamen. Auch die Wilderkennung läuft auf diesen Servern. Dein Passwort speichern wir nur als Hash.',
    },
    phone: {
      title: 'Auf diesem Handy',
      text: 'Deine neuesten Bilder, Kameras und Standorte, damit die App ohne Empfang funktioniert. Beim Abmelden werden sie entfernt. Deine Position fragt die App nur ab, wenn du sie übernehmen möchtest.',
    },
    partners: {
      title: 'Was Mitjäger sehen',
      text: 'Wen du einlädst, sieht diesen Standort mit seinen Kameras und Bildern und deinen Namen. Deine anderen Standorte sieht niemand.',
    },
    alerts: {
      title: 'Push und E-Mail',
      text: 'Push-Nachrichten laufen über Apple oder Google, E-Mails über deinen Mail-Anbieter. Sie nennen Wildart und Standort. Im mitgeschickten Bild sind Personen unkenntlich gemacht und die Metadaten entfernt.',
    },
    map: {
      title: 'Karten',
      text: 'Dein Handy lädt Karten direkt vom Kartenanbieter. Er sieht deine IP-Adresse und das Gebiet, das du ansiehst.',
    },
    deletion: {
      title: 'Export und Löschung',
      text: 'Du kannst deine Bilder jederzeit exportieren. „Meine Daten löschen“ beendet sofort jeden Zugriff und löscht deine Daten innerhalb von 30 Tagen.',
    },
  },
  licences: {
    title: 'Lizenzen und Quellen',
    models: 'Wilderkennung',
    content: 'Karten, Schrift und Grafik',
    software: 'Open-Source-Software',
    note: 'Die Bilder auf den Startseiten sind am Computer erzeugt. Jede Zeile öffnet die Projektseite mit der vollständigen Lizenz.',
  },
  deleteData: {
    title: 'Meine Daten löschen',
    heading: 'Das ist endgültig',
    introduction:
      'Dein Konto endet sofort. Deine Standorte werden mit ihren Kameras, Bildern und Videos gelöscht, und du verlässt die Standorte deiner Mitjäger.',
    locations: 'Diese Standorte werden gelöscht',
    noPartners: 'Nicht geteilt',
    partners_one: '{{count}} Mitjäger verliert den Zugriff',
    partners_other: '{{count}} Mitjäger verlieren den Zugriff',
    exportFirst: 'Vorher Bilder exportieren',
    confirmTitle: 'Alles löschen?',
    confirmMessage: 'Das Konto {{email}} und alle seine Bilder werden endgültig gelöscht.',
    confirm: 'Endgültig löschen',
    deleted: 'Dein Konto wurde gelöscht',
  },
};
