import type { en } from './en';

export const de: typeof en = {
  email: 'E-Mail',
  emailInvalid: 'Gib deine E-Mail-Adresse ein, etwa name@example.com.',
  password: 'Passwort',
  passwordMissing: 'Gib dein Passwort ein.',
  passwordHint: 'Mindestens {{count}} Zeichen.',
  passwordTooShort: 'Verwende mindestens {{count}} Zeichen.',
  passwordTooLong: 'Verwende höchstens {{count}} Zeichen.',
  unavailable: 'Anmeldung nicht verfügbar, versuch es erneut',
  signIn: {
    title: 'Jede Kamera.\nEine Galerie.',
    subtitle: 'Sieh, was sich in deinem Revier tut.',
    submit: 'Anmelden',
    sendLink: 'Anmeldelink per E-Mail',
    forgotPassword: 'Passwort vergessen?',
    changesKept: 'Noch nicht gesendete Änderungen bleiben bis dahin erhalten.',
    question: 'Neu hier?',
    register: 'Konto erstellen',
  },
  register: {
    title: 'Erstelle dein Konto',
    subtitle: 'Deine Bilder gehören dir und liegen auf Servern in Deutschland.',
    submit: 'Registrieren',
    question: 'Schon ein Konto?',
    signIn: 'Anmelden',
    privacy: 'So gehen wir mit deinen Daten um',
  },
  linkSent: {
    title: 'Schau in dein Postfach',
    message:
      'Wir haben einen Anmeldelink an {{email}} geschickt. Öffne ihn innerhalb von {{count}} Minuten auf diesem Handy.',
  },
  magicLink: {
    title: 'Anmeldelink',
    signingIn: 'Du wirst angemeldet …',
    invalidTitle: 'Link nicht mehr gültig',
    invalidMessage: 'Ein Anmeldelink gilt einmal und {{count}} Minuten lang. Fordere einen neuen an.',
    backToSignIn: 'Zurück zur Anmeldung',
    confirmTitle: 'Mit diesem Link fortfahren?',
    confirmMessage:
      'Du bist als {{email}} angemeldet. Gehört der Link zu einer anderen Adresse, wechselt dieses Handy zu deren Konto.',
    confirm: 'Fortfahren',
  },
  verifyEmail: {
    title: 'Adresse bestätigen',
    verifying: 'Deine Adresse wird bestätigt …',
    doneTitle: 'Adresse bestätigt',
    doneMessage: 'Benachrichtigungen können jetzt an {{email}} gehen.',
    invalidTitle: 'Link nicht mehr gültig',
    invalidMessage: 'Er ist abgelaufen oder gehört zu einem anderen Konto als {{email}}.',
    resend: 'Neuen Link senden',
  },
};
