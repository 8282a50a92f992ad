import type { Language } from '@trail-camera/contract/language';
import type { ShareInput } from '@trail-camera/contract/sharing';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { type PushDependencies, sendPushToUser } from '../notifications';
import type { PictureRow } from '../pictures';
import { createSharePush } from './createSharePush';

type Member = { userId: string; displayName: string; language: Language; locationName: string };

function listMemberProfiles(database: Database, locationId: string): Promise<Member[]> {
  return database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('locations', 'locations.id', 'memberships.locationId')
    .select(['userId', 'displayName', 'language', 'locations.name as locationName'])
    .where('locationId', '=', locationId)
    .execute();
}

function getMember(members: Member[], userId: string): Member {
  const member = members.find((candidate) => candidate.userId === userId);
  if (!member) {
    throw new ApiError('not_found', `user "${userId}" is not a member of the picture's location`);
  }
  return member;
}

/** Lists the picture under "Shared with me" for each recipient and sends them a push. */
export async function sharePicture(
  dependencies: PushDependencies,
  senderId: string,
  { id: pictureId, locationId, effectiveCapturedAt }: PictureRow,
  { recipientIds, note }: ShareInput,
): Promise<void> {
  const { database } = dependencies;
  if (recipientIds.includes(senderId)) {
    throw new ApiError('invalid_request', `recipientIds must not contain the sender "${senderId}"`);
  }
  const members = await listMemberProfiles(database, locationId);
  const senderName = getMember(members, senderId).displayName;
  const recipients = [...new Set(recipientIds)].map((userId) => getMember(members, userId));
  const message = { senderId, note: note || null };
  await database
    .insertInto('pictureShares')
    .values(
      recipients.map(({ userId }) => ({ ...message, pictureId, userId, locationId, effectiveCapturedAt })),
    )
    .onConflict((conflict) => conflict.columns(['pictureId', 'userId']).doUpdateSet(message))
    .execute();
  await Promise.all(
    recipients.map(async ({ userId, language, locationName }) => {
      await publishChange(database, { userId }, { type: 'picture', id: pictureId });
      await sendPushToUser(
        dependencies,
        userId,
        createSharePush(language, { pictureId, senderName, locationName, note }),
      );
    }),
  );
}
