import type { PicturePage, PicturePageQuery } from '@trail-camera/contract/gallery';
import { sql } from 'kysely';
import { ApiError } from '../../http/apiError';
import { listMemberLocationIds } from '../access';
import { getPictureViewsById, type ViewDependencies } from '../pictures';
import { createCriteria } from './createCriteria';
import { type MatchCriteria, selectMatches } from './selectMatches';

function getCursor({ beforeCapturedAt, beforeId }: PicturePageQuery): MatchCriteria['before'] {
  if (beforeCapturedAt && beforeId) {
    return { capturedAt: beforeCapturedAt, id: beforeId };
  }
  if (beforeCapturedAt || beforeId) {
    const receivedName = beforeId ? 'beforeId' : 'beforeCapturedAt';
    throw new ApiError(
      'invalid_request',
      `beforeCapturedAt and beforeId must be given together, received only ${receivedName}`,
    );
  }
  return undefined;
}

export async function getPicturePage(
  dependencies: ViewDependencies,
  userId: string,
  query: PicturePageQuery,
): Promise<PicturePage> {
  const { database } = dependencies;
  const criteria = createCriteria(userId, await listMemberLocationIds(database, userId), query);
  // The extra row tells whether another page follows.
  const rowCount = query.limit + 1;
  const { rows } = await sql<{ pictureId: string }>`
    select distinct effective_captured_at, picture_id
    from (${selectMatches({ ...criteria, before: getCursor(query) }, rowCount)}) as matches
    order by effective_captured_at desc, picture_id desc
    limit ${rowCount}
  `.execute(database);
  const pictureIds = rows.slice(0, query.limit).map((row) => row.pictureId);
  const pictureById = await getPictureViewsById(dependencies, userId, pictureIds);
  return {
    pictures: pictureIds.flatMap((id) => pictureById.get(id) ?? []),
    hasMore: rows.length === rowCount,
  };
}
