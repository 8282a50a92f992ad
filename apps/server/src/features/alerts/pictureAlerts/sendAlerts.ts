import { ALERT_CHANNELS } from '@trail-camera/contract/alerts';
import type { Dependencies } from '../../../dependencies';
import { listPushDevices, type PushDependencies, sendPushToDevices } from '../../notifications';
import { queueMail } from '../email/queueMail';
import { getMatchingSpeciesCodes } from '../rules';
import { listRecipients } from '../settings/recipients';
import { createAlertMail, createAlertPush } from './alertMessages';
import { findAlertPicture } from './alertPicture';
import { type Alert, claimAlert } from './claimAlert';

type AlertDependencies = PushDependencies & Dependencies<'settings'>;

/** A claimed alert is never retried, so no query may stand between the claim and the push. */
async function sendPushAlert(dependencies: AlertDependencies, alert: Alert): Promise<void> {
  const devices = await listPushDevices(dependencies.database, alert.recipient.userId, alert.now);
  const firstPictureId = await claimAlert(dependencies.database, alert);
  if (firstPictureId) {
    await sendPushToDevices(dependencies, devices, createAlertPush(dependencies, alert, firstPictureId));
  }
}

async function queueMailAlert({ database, settings }: AlertDependencies, alert: Alert): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const firstPictureId = await claimAlert(transaction, alert);
    if (firstPictureId) {
      await queueMail(transaction, {
        userId: alert.recipient.userId,
        locationId: alert.picture.locationId,
        pictureId: alert.picture.id,
        firstPictureId,
        speciesCodes: alert.speciesCodes,
        content: createAlertMail(settings, alert),
      });
    }
  });
}

const SENDER_BY_CHANNEL = { push: sendPushAlert, email: queueMailAlert };

/** Alerts the members whose rules match the picture as it is now, and who have not been alerted to it yet. */
export async function sendAlerts(dependencies: AlertDependencies, pictureId: string): Promise<void> {
  const { database, clock } = dependencies;
  const picture = await findAlertPicture(database, pictureId);
  if (!picture) {
    return;
  }
  const recipients = await listRecipients(database, picture.locationId);
  const now = clock.now();
  const alerts = ALERT_CHANNELS.flatMap((channel) =>
    recipients.map((recipient) => {
      const speciesCodes = getMatchingSpeciesCodes(recipient, channel, picture, now);
      return { recipient, channel, picture, speciesCodes, now };
    }),
  ).filter((alert) => alert.speciesCodes.length > 0);
  await Promise.all(alerts.map((alert) => SENDER_BY_CHANNEL[alert.channel](dependencies, alert)));
}
