const en = {
  camera: 'Camera',
  location: 'Location',
  capturedAt: 'Taken',
  temperature: 'Temperature',
  openPicture: 'Open in the app',
  notAnalyzed: 'This picture has not been analysed yet, so you can only see it in the app.',
  footer: 'You get this message because e-mail alerts are on in your alert settings.',
  openSettings: 'Alert settings',
  unsubscribe: 'Turn off e-mail alerts',
  unsubscribeQuestion: 'Turn off e-mail alerts?',
  unsubscribeConsequence: 'You will get no more pictures or camera warnings by e-mail. Push stays as it is.',
  unsubscribed: 'E-mail alerts are off',
  resubscribeHint: 'You can turn them on again in the app at any time, under Alerts.',
  invalidLink: 'This link does not work',
  invalidLinkHint: 'You can turn off e-mail alerts in the app, under Alerts.',
};

const de: typeof en = {
  camera: 'Wildkamera',
  location: 'Standort',
  capturedAt: 'Aufgenommen',
  temperature: 'Temperatur',
  openPicture: 'In der App öffnen',
  notAnalyzed: 'Dieses Bild ist noch nicht ausgewertet. Du siehst es deshalb nur in der App.',
  footer: 'Du bekommst diese Nachricht, weil du Benachrichtigungen per E-Mail eingeschaltet hast.',
  openSettings: 'Einstellungen',
  unsubscribe: 'E-Mails abbestellen',
  unsubscribeQuestion: 'E-Mails abbestellen?',
  unsubscribeConsequence:
    'Du bekommst dann keine Bilder und Kamerawarnungen mehr per E-Mail. Push bleibt, wie es ist.',
  unsubscribed: 'E-Mails abbestellt',
  resubscribeHint: 'Du kannst sie in der App unter „Benachrichtigungen“ jederzeit wieder einschalten.',
  invalidLink: 'Dieser Link funktioniert nicht',
  invalidLinkHint: 'Du kannst die E-Mails in der App unter „Benachrichtigungen“ ausschalten.',
};

export const ALERT_TEXTS = { en, de };
