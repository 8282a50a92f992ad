import type { PictureSource } from '@trail-camera/contract/pictures';
import type { Database } from '../../database/connection';
import type { Job } from '../../jobs/job';
import type { PictureIdentity } from './fileKeys';

export const createPreviewJob: Job<PictureIdentity> = {
  name: 'createPreview',
  pool: 'image',
  maxAttempts: 15,
};

export const createThumbnailJob: Job<PictureIdentity> = {
  name: 'createThumbnail',
  pool: 'image',
  maxAttempts: 15,
};

const MAX_COUNTED_BACKLOG = 1000;

/** Puts an import behind every live picture, whatever the backlog of that picture's camera. */
export function getBasePriority(source: PictureSource): number {
  return source === 'import' ? MAX_COUNTED_BACKLOG + 1 : 0;
}

/** Adds the camera's backlog to the base priority, so that one camera's flood does not delay another camera. */
export async function getJobPriority(
  database: Database,
  { cameraId, source }: { cameraId: string; source: PictureSource },
): Promise<number> {
  const backlog = database
    .selectFrom('pictures')
    .select('cameraId')
    .where('cameraId', '=', cameraId)
    .where('source', '=', source)
    .where('analysisState', '=', 'queued')
    .limit(MAX_COUNTED_BACKLOG);
  const { pictureCount } = await database
    .selectFrom(backlog.as('backlog'))
    .select(({ cast, fn }) => cast<number>(fn.countAll(), 'integer').as('pictureCount'))
    .executeTakeFirstOrThrow();
  return getBasePriority(source) + pictureCount;
}
