import type { MessageLogEntry } from '@trail-camera/contract/messageLog';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../dependencies';
import { createSignedUrl } from '../../security/signedUrls';
import { EMPTY_SUMMARY } from './queries';

const MAX_ENTRY_COUNT = 50;

/** Lists the newest messages first. Those from before a move stay hidden: they hold another location's pictures. */
export async function listMessageLog(
  dependencies: Dependencies<'database' | 'settings' | 'clock'>,
  userId: string,
  camera: { id: string; locationId: string },
): Promise<MessageLogEntry[]> {
  const messages = await dependencies.database
    .selectFrom('inboundMessages')
    .select(['id', 'receivedAt', 'state', 'sender', 'summary'])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('messagePictures')
          .select(['pictureId', 'isDuplicate'])
          .whereRef('messageId', '=', 'inboundMessages.id'),
      ).as('pictures'),
    )
    .where('cameraId', '=', camera.id)
    .where('locationId', '=', camera.locationId)
    .where('state', '!=', 'receiving')
    .orderBy('receivedAt', 'desc')
    .limit(MAX_ENTRY_COUNT)
    .execute();

  return messages.map(({ id, receivedAt, state, sender, summary, pictures }) => {
    const { videoFileNames, ...content } = summary ?? EMPTY_SUMMARY;
    const createUrl = (path: string): string =>
      createSignedUrl(dependencies, userId, `/api/messages/${id}/${path}`).url;
    const pictureIds = pictures
      .filter(({ isDuplicate }) => !isDuplicate)
      .flatMap(({ pictureId }) => pictureId ?? []);
    return {
      ...content,
      id,
      sender,
      receivedAt: receivedAt.toISOString(),
      isProcessed: state !== 'queued',
      pictureIds,
      duplicateCount: pictures.filter(({ isDuplicate }) => isDuplicate).length,
      videos: videoFileNames.map((fileName, index) => ({ fileName, url: createUrl(`videos/${index}`) })),
      rawMessageUrl: state === 'refused' ? null : createUrl('raw'),
    };
  });
}
