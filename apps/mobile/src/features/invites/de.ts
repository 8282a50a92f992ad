import type { en } from './en';

export const de: typeof en = {
  create: {
    title: 'Mitjäger einladen',
    heading: '{{name}} teilen',
    submit: 'Einladung erstellen',
    placeholder:
      'Wähle eine Rolle. Du bekommst dann QR-Code und Link für eine Person, {{dayCount}} Tage gültig.',
    qrCode: 'QR-Code der Einladung',
    validity: 'Für eine Person · gültig bis {{date}}',
    share: 'Link teilen',
    copy: 'Link kopieren',
    shareMessage: 'Ich teile den Standort „{{name}}“ mit dir in Trail Camera Photo: {{url}}',
    closed: 'Diese Einladung wurde eingelöst oder zurückgezogen.',
  },
  open: {
    title: 'Offene Einladungen',
    rowTitle: { manager: 'Als Verwalter', viewer: 'Als Betrachter' },
    validUntil: 'Gültig bis {{date}}',
    revoke: 'Zurückziehen',
    revokeTitle: 'Einladung zurückziehen?',
    revokeMessage: 'Link und QR-Code funktionieren dann nicht mehr.',
    revoked: 'Einladung zurückgezogen',
  },
  scan: {
    title: 'Einladung scannen',
    hint: 'Richte die Kamera auf den QR-Code auf dem Handy deines Mitjägers.',
    notAnInvite: 'Dieser QR-Code ist keine Einladung.',
    link: 'Oder Einladungslink einfügen',
    linkInvalid: 'Das ist kein Einladungslink. Füge den ganzen Link ein, den du bekommen hast.',
    submit: 'Einladung öffnen',
  },
  accept: {
    title: 'Einladung',
    invitedBy: '{{name}} lädt dich ein zu',
    role: { manager: 'Als Verwalter', viewer: 'Als Betrachter' },
    seePictures: 'Alle Bilder und den Status der Kameras sehen',
    getAlerts: 'Meldungen zu den Wildarten deiner Wahl bekommen',
    manage: 'Kameras hinzufügen und einstellen, Bilder korrigieren und löschen',
    submit: 'Einladung annehmen',
    decline: 'Jetzt nicht',
    signedOut: 'Melde dich an oder erstelle ein Konto, um anzunehmen.',
    signIn: 'Anmelden',
    register: 'Konto erstellen',
    invalid: 'Einladung nicht mehr gültig',
    invalidMessage:
      'Sie wurde eingelöst, zurückgezogen oder ist abgelaufen. Bitte deinen Mitjäger um eine neue.',
    alreadyMember: 'Du gehörst schon zu {{name}}',
    alreadyMemberMessage: 'Die Einladung bleibt für jemand anderen offen.',
    openLocation: 'Standort öffnen',
  },
};
