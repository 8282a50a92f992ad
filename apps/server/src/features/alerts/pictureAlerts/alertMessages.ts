import { getSpeciesName } from '@trail-camera/contract/species';
import type { PushMessage } from '../../../adapters/push/pushSender';
import type { MailContent } from '../../../mail/mailContent';
import type { UrlDependencies } from '../../../security/signedUrls';
import type { Settings } from '../../../settings';
import { formatLocalTime } from '../formatLocalTime';
import { createAlertImageUrl } from '../image/alertImageUrl';
import { ALERT_TEXTS } from '../texts';
import type { Alert } from './claimAlert';

/** "Fox – Forest edge". Mail clients thread by subject too, so it holds nothing that varies within a series. */
function formatTitle({ recipient, picture, speciesCodes }: Alert): string {
  const speciesNames = speciesCodes.map((code) => getSpeciesName(code, recipient.language));
  return `${speciesNames.join(', ')} – ${picture.locationName}`;
}

/** "4 × Wild boar, Fox": everything in the picture, whether or not the rule names it. */
function formatSubjects({ recipient, picture }: Alert): string {
  return picture.speciesCodes
    .map((code) => {
      const name = getSpeciesName(code, recipient.language);
      const detectionCount = picture.detections.filter(({ speciesCode }) => speciesCode === code).length;
      return detectionCount > 1 ? `${detectionCount} × ${name}` : name;
    })
    .join(', ');
}

export function createAlertPush(
  dependencies: UrlDependencies,
  alert: Alert,
  firstPictureId: string,
): PushMessage {
  const { recipient, picture, now } = alert;
  const bodyParts = [
    picture.detections.length > 1 && formatSubjects(alert),
    picture.cameraName,
    formatLocalTime(picture.effectiveCapturedAt, recipient, now),
  ];
  return {
    kind: firstPictureId === picture.id ? 'picture' : 'repeat',
    title: formatTitle(alert),
    body: bodyParts.filter(Boolean).join(' · '),
    deepLink: `picture/${picture.id}`,
    imageUrl: picture.isAnalyzed
      ? createAlertImageUrl(dependencies, recipient.userId, picture.id)
      : undefined,
    collapseKey: firstPictureId,
  };
}

export function createAlertMail(settings: Settings, alert: Alert): MailContent {
  const { recipient, picture } = alert;
  const { language } = recipient;
  const texts = ALERT_TEXTS[language];
  const heading = formatSubjects(alert);
  const facts = [
    { label: texts.location, value: picture.locationName },
    { label: texts.camera, value: picture.cameraName ?? '' },
    { label: texts.capturedAt, value: formatLocalTime(picture.effectiveCapturedAt, recipient) },
    {
      label: texts.temperature,
      value: picture.temperatureC === null ? '' : `${Math.round(picture.temperatureC)} °C`,
    },
  ];
  return {
    language,
    subject: formatTitle(alert),
    heading,
    paragraphs: picture.isAnalyzed ? [] : [texts.notAnalyzed],
    image: picture.isAnalyzed
      ? { contentId: `${picture.id}@${settings.inboundDomain}`, description: heading }
      : undefined,
    facts: facts.filter(({ value }) => value !== ''),
    action: { label: texts.openPicture, url: `${settings.publicUrl}/picture/${picture.id}` },
  };
}
