import type { Language } from '@trail-camera/contract/language';
import type { ShareInput } from '@trail-camera/contract/sharing';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { ApiError, createNotFoundError } from '../../http/apiError';
import { type PushDependencies, sendPushToUser } from '../notifications';
import { copySpeciesToList, lockPicture, type PictureRow } from '../pictures';
import { createSharePush } from './createSharePush';

type Member = { userId: string; displayName: string; language: Language; locationName: string };

/** A member's removal waits until `transaction` ends, and so also deletes the shares that it adds. */
function lockMembers(transaction: Database, locationId: string): Promise<Member[]> {
  return transaction
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('locations', 'locations.id', 'memberships.locationId')
    .select(['userId', 'displayName', 'language', 'locations.name as locationName'])
    .where('locationId', '=', locationId)
    .forKeyShare('memberships')
    .execute();
}

function getMember(members: Member[], userId: string): Member {
  const member = members.find((candidate) => candidate.userId === userId);
  if (!member) {
    throw new ApiError('not_found', `user "${userId}" is not a member of the picture's location`);
  }
  return member;
}

async function insertShares(
  transaction: Database,
  senderId: string,
  { id: pictureId, locationId, cameraId, effectiveCapturedAt }: PictureRow,
  { recipientIds, note }: ShareInput,
): Promise<{ senderName: string; recipients: Member[] }> {
  if (!(await lockPicture(transaction, pictureId))) {
    throw createNotFoundError();
  }
  const members = await lockMembers(transaction, locationId);
  const senderName = getMember(members, senderId).displayName;
  const recipients = [...new Set(recipientIds)].map((userId) => getMember(members, userId));
  const message = { senderId, note: note || null };
  const share = { ...message, pictureId, locationId, cameraId, effectiveCapturedAt };
  await transaction
    .insertInto('pictureShares')
    .values(recipients.map(({ userId }) => ({ ...share, userId })))
    .onConflict((conflict) => conflict.columns(['pictureId', 'userId']).doUpdateSet(message))
    .execute();
  await copySpeciesToList(transaction, 'pictureShares', pictureId);
  return { senderName, recipients };
}

/** Lists the picture under "Shared with me" for each recipient and sends them a push. */
export async function sharePicture(
  dependencies: PushDependencies,
  senderId: string,
  picture: PictureRow,
  input: ShareInput,
): Promise<void> {
  const { database } = dependencies;
  if (input.recipientIds.includes(senderId)) {
    throw new ApiError('invalid_request', `recipientIds must not contain the sender "${senderId}"`);
  }
  const { senderName, recipients } = await database
    .transaction()
    .execute((transaction) => insertShares(transaction, senderId, picture, input));
  await Promise.all(
    recipients.map(async ({ userId, language, locationName }) => {
      await publishChange(database, { userId }, { type: 'picture', id: picture.id });
      await sendPushToUser(
        dependencies,
        userId,
        createSharePush(language, { pictureId: picture.id, senderName, locationName, note: input.note }),
      );
    }),
  );
}
