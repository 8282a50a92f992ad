import type { Language } from '@trail-camera/contract/language';
import type { PushMessage } from '../../adapters/push/pushSender';

type Share = { pictureId: string; senderName: string; locationName: string; note: string };

const TITLE_BY_LANGUAGE: Record<Language, (senderName: string) => string> = {
  en: (senderName) => `${senderName} shared a picture`,
  de: (senderName) => `${senderName} hat ein Bild geteilt`,
};

export function createSharePush(
  language: Language,
  { pictureId, senderName, locationName, note }: Share,
): PushMessage {
  return {
    kind: 'share',
    title: TITLE_BY_LANGUAGE[language](senderName),
    body: note ? `${locationName}: ${note}` : locationName,
    deepLink: `picture/${pictureId}`,
  };
}
