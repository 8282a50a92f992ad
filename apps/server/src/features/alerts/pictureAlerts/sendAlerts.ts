import { ALERT_CHANNELS } from '@trail-camera/contract/alerts';
import type { Dependencies } from '../../../dependencies';
import { type PushDependencies, sendPushToUser } from '../../notifications';
import { queueMail } from '../email/queueMail';
import { getMatchingSpeciesCodes } from '../rules';
import { listRecipients } from '../settings/recipients';
import { createAlertMail, createAlertPush } from './alertMessages';
import { findAlertPicture } from './alertPicture';
import { type Alert, claimAlert } from './claimAlert';

type AlertDependencies = PushDependencies & Dependencies<'settings'>;

/** The claim commits before the push, so a crash between the two loses the push instead of repeating it. */
async function sendPushAlert(dependencies: AlertDependencies, alert: Alert): Promise<void> {
  const firstPictureId = await claimAlert(dependencies.database, alert);
  if (firstPictureId) {
    const message = createAlertPush(dependencies, alert, firstPictureId);
    await sendPushToUser(dependencies, alert.recipient.userId, message);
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
