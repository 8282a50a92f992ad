import type { PushMessage } from '../../adapters/push/pushSender';
import type { MailContent } from '../../mail/mailContent';
import type { Settings } from '../../settings';
import { ALERT_TEXTS, formatLocalTime } from '../alerts';
import type { Warning } from './warnings';

type CameraValues = { battery: string; lastReport: string };

const en = {
  lowBattery: {
    title: 'Battery low',
    formatSummary: ({ battery }: CameraValues): string => `${battery} left`,
    advice: 'Take fresh batteries along on your next round, so that the camera keeps sending pictures.',
  },
  silent: {
    title: 'Not reporting',
    formatSummary: ({ lastReport }: CameraValues): string => `Last report ${lastReport}`,
    advice:
      'Check the batteries, the signal and the SIM card. The camera is back online with its next report.',
  },
  battery: 'Battery',
  lastReport: 'Last report',
  openCamera: 'Open the camera',
};

const de: typeof en = {
  lowBattery: {
    title: 'Batterie schwach',
    formatSummary: ({ battery }) => `Noch ${battery}`,
    advice: 'Nimm beim nächsten Reviergang frische Batterien mit, damit die Kamera weiter Bilder sendet.',
  },
  silent: {
    title: 'Meldet sich nicht',
    formatSummary: ({ lastReport }) => `Letzte Meldung ${lastReport}`,
    advice: 'Prüfe Batterien, Empfang und SIM-Karte. Mit der nächsten Meldung ist die Kamera wieder online.',
  },
  battery: 'Batterie',
  lastReport: 'Letzte Meldung',
  openCamera: 'Kamera öffnen',
};

const WARNING_TEXTS = { en, de };

/** A value that the camera never reported is an empty string. */
function formatCameraValues({ camera, recipient }: Warning): CameraValues {
  return {
    battery: camera.batteryPct === null ? '' : `${camera.batteryPct} %`,
    lastReport: camera.lastReportAt ? formatLocalTime(camera.lastReportAt, recipient) : '',
  };
}

export function createWarningPush(warning: Warning): PushMessage {
  const { kind, camera, recipient } = warning;
  const { title, formatSummary } = WARNING_TEXTS[recipient.language][kind];
  return {
    kind: 'warning',
    title: `${title} – ${camera.name}`,
    body: `${formatSummary(formatCameraValues(warning))} · ${camera.locationName}`,
    deepLink: `camera/${camera.id}`,
    collapseKey: `${kind}-${camera.id}`,
  };
}

export function createWarningMail(settings: Settings, warning: Warning): MailContent {
  const { kind, camera, recipient } = warning;
  const { language } = recipient;
  const texts = WARNING_TEXTS[language];
  const { battery, lastReport } = formatCameraValues(warning);
  const { title, advice } = texts[kind];
  const facts = [
    { label: ALERT_TEXTS[language].camera, value: camera.name },
    { label: ALERT_TEXTS[language].location, value: camera.locationName },
    { label: texts.battery, value: battery },
    { label: texts.lastReport, value: lastReport },
  ];
  return {
    language,
    subject: `${title} – ${camera.name}`,
    heading: title,
    paragraphs: [advice],
    facts: facts.filter(({ value }) => value !== ''),
    action: { label: texts.openCamera, url: `${settings.publicUrl}/camera/${camera.id}` },
  };
}
