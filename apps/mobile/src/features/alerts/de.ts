import type { en } from './en';

export const de: typeof en = {
  title: 'Benachrichtigungen',
  channels: { push: 'Push', email: 'E-Mail' },
  species: 'Wildarten',
  locations: 'Standorte',
  offline: 'Offline. Ändern geht nur mit Verbindung.',
  all: 'Alle',
  none: 'Keine',
  clearSpecies: 'Auswahl leeren',
  speciesHint: {
    rule: 'Ohne Auswahl wird dir jede Wildart gemeldet.',
    alwaysAlert: 'Diese Wildarten werden dir auch in der Ruhezeit gemeldet.',
    group: '„{{groups}}“ ist mit ausgewählt: Oft wird nur die Gruppe erkannt.',
  },
  firstOfSeriesOnly: 'Nur das erste Bild einer Serie',
  quietHours: {
    title: 'Ruhezeit',
    quietStart: 'Von',
    quietEnd: 'Bis',
    alwaysAlert: 'Immer melden',
    hint: 'Bilder kommen weiterhin in deine Galerie. Kamerawarnungen folgen nach der Ruhezeit.',
    sameTime: 'Beginn und Ende müssen sich unterscheiden',
    notInRules: 'Keine Meldung für {{species}}: Wähle die Art auch unter „Wildarten“.',
  },
  lowBattery: 'Batteriewarnung',
  permission: {
    allow: 'Mitteilungen erlauben',
    requestableTitle: 'Mitteilungen sind noch nicht erlaubt',
    deniedTitle: 'Mitteilungen sind auf diesem Handy gesperrt',
    requestableMessage: 'Dieses Handy zeigt sie erst, wenn du zustimmst.',
    deniedMessage: 'Erlaube sie für diese App in den Einstellungen deines Handys.',
  },
  unverified: {
    title: 'Bestätige deine E-Mail-Adresse',
    message: 'Du bekommst E-Mails, sobald du den Link geöffnet hast, den wir an {{email}} geschickt haben.',
    resend: 'Link erneut senden',
  },
  bounce: {
    title: 'E-Mails wurden ausgeschaltet',
    message:
      'Eine Nachricht an {{email}} war nicht zustellbar. Prüfe dein Postfach und schalte sie dann wieder ein.',
    enable: 'Wieder einschalten',
  },
  prompt: {
    title: 'Sofort Bescheid wissen',
    message:
      'Erfahre gleich, was vor deiner Wildkamera steht und wann eine Batterie schwach wird. Wildarten und Ruhezeit wählst du unter „Benachrichtigungen“.',
    later: 'Jetzt nicht',
    exampleTitle: 'Fuchs – Waldrand',
    exampleBody: 'Alte Eiche · 06:41',
  },
  androidChannels: {
    picture: 'Neue Bilder',
    repeat: 'Weitere Bilder einer Serie',
    warning: 'Kamerawarnungen',
    share: 'Mit dir geteilte Bilder',
    export: 'Exporte',
  },
};
