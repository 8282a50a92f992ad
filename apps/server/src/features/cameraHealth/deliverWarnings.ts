import { ALERT_CHANNELS } from '@trail-camera/contract/alerts';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, type Job } from '../../jobs/job';
import { isChannelActive, isInQuietHours, listRecipients, queueMail } from '../alerts';
import { listPushDevices, type PushDependencies, sendPushToDevices } from '../notifications';
import { createWarningMail, createWarningPush } from './warningMessages';
import { findWarningCamera, isWarningCurrent, type Warning, type WarningKind } from './warnings';

export type WarningDependencies = PushDependencies & Dependencies<'settings'>;

type PendingWarning = { cameraId: string; userId: string; kind: WarningKind };

export const deliverWarningsJob: Job<{ cameraId: string }> = {
  name: 'deliverWarnings',
  pool: 'alert',
  maxAttempts: 3,
};

/** The end of quiet hours releases many warnings at once, and picture alerts go first. */
const DELIVERY_PRIORITY = 1;

/** Resolves to undefined if the user is no longer a member, has no active channel, or the fault is over. */
async function findSendableWarning(
  database: Database,
  { cameraId, userId, kind }: PendingWarning,
): Promise<Warning | undefined> {
  const camera = await findWarningCamera(database, cameraId);
  const recipients = camera ? await listRecipients(database, camera.locationId) : [];
  const recipient = recipients.find((member) => member.userId === userId);
  if (!camera || !recipient || !isWarningCurrent({ kind, camera, recipient })) {
    return undefined;
  }
  const hasChannel = ALERT_CHANNELS.some((channel) => isChannelActive(recipient, channel, camera.locationId));
  return hasChannel ? { kind, camera, recipient } : undefined;
}

/** Resolves to true for exactly one of several concurrent callers. Without `sentAt`, the warning is dropped. */
async function claimWarning(database: Database, pending: PendingWarning, sentAt?: Date): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('cameraWarnings')
    .set({ isPending: false, sentAt })
    .where((where) => where.and({ ...pending, isPending: true }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function deliverWarning(
  dependencies: WarningDependencies,
  pending: PendingWarning,
  now: Date,
): Promise<void> {
  const { database, settings } = dependencies;
  const warning = await findSendableWarning(database, pending);
  if (!warning) {
    await claimWarning(database, pending);
    return;
  }
  const { recipient } = warning;
  if (isInQuietHours(recipient, now)) {
    return;
  }
  const { userId } = recipient;
  const { locationId } = warning.camera;
  // A claimed warning is never retried, so no query may stand between the claim and the push.
  const devices = await listPushDevices(database, userId, now);
  const isClaimed = await database.transaction().execute(async (transaction) => {
    const isFirstCaller = await claimWarning(transaction, pending, now);
    if (isFirstCaller && isChannelActive(recipient, 'email', locationId)) {
      await queueMail(transaction, { userId, locationId, content: createWarningMail(settings, warning) });
    }
    return isFirstCaller;
  });
  if (isClaimed && isChannelActive(recipient, 'push', locationId)) {
    await sendPushToDevices(dependencies, devices, createWarningPush(warning));
  }
}

/** Sends the camera's pending warnings. A warning stays pending during quiet hours. */
export async function deliverWarnings(dependencies: WarningDependencies, cameraId: string): Promise<void> {
  const pendingWarnings = await dependencies.database
    .selectFrom('cameraWarnings')
    .select(['cameraId', 'userId', 'kind'])
    .where('cameraId', '=', cameraId)
    .where('isPending', '=', true)
    .execute();
  const now = dependencies.clock.now();
  await Promise.all(pendingWarnings.map((pending) => deliverWarning(dependencies, pending, now)));
}

/** Enqueues a job per camera with a pending warning, so that no sweep waits for a push provider. */
export async function enqueuePendingWarnings(database: Database): Promise<void> {
  const cameras = await database
    .selectFrom('cameraWarnings')
    .select('cameraId')
    .distinct()
    .where('isPending', '=', true)
    .execute();
  for (const { cameraId } of cameras) {
    const options = { jobKey: `deliverWarnings:${cameraId}`, priority: DELIVERY_PRIORITY };
    await enqueueJob(database, deliverWarningsJob, { cameraId }, options);
  }
}
