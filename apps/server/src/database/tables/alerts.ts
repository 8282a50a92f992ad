import type { AlertChannel, AlertPrefs, AlertRule } from '@trail-camera/contract/alerts';
import type { PushDevice } from '@trail-camera/contract/push';
import type { Generated } from 'kysely';
import type { MailContent } from '../../mail/mailContent';

export type AlertsTables = {
  pushDevices: PushDevice & { sessionId: string };
  alertRules: AlertRule & { userId: string; channel: AlertChannel; hasBounced: Generated<boolean> };
  alertPrefs: AlertPrefs & { userId: string };
  alerts: { pictureId: string; userId: string; channel: AlertChannel };
  alertSeries: {
    userId: string;
    channel: AlertChannel;
    locationId: string;
    cameraId: string;
    speciesCode: string;
    firstPictureId: string;
    lastCapturedAt: Date;
    lastAlertedAt: Date;
  };
  pendingMails: {
    id: Generated<string>;
    userId: string;
    locationId: string;
    /** These three are null for a camera warning. */
    pictureId: string | null;
    firstPictureId: string | null;
    speciesCodes: string[] | null;
    content: MailContent;
  };
  cameraWarnings: {
    cameraId: string;
    userId: string;
    kind: 'lowBattery' | 'silent';
    isPending: boolean;
    sentAt: Date | null;
  };
};
