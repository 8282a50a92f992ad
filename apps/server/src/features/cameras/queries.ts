import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { createNotFoundError } from '../../http/apiError';

export type CameraRow = Selectable<Tables['cameras']>;

export function getCamera(database: Database, cameraId: string): Promise<CameraRow> {
  return database
    .selectFrom('cameras')
    .selectAll()
    .where('id', '=', cameraId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
