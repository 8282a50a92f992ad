import { getPictureSpeciesCodes } from '@trail-camera/contract/detections';
import { UNKNOWN_SPECIES_CODE } from '@trail-camera/contract/species';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../database/connection';

export type AlertPicture = {
  id: string;
  locationId: string;
  locationName: string;
  cameraId: string;
  /** Null if the camera was removed meanwhile. */
  cameraName: string | null;
  effectiveCapturedAt: Date;
  temperatureC: number | null;
  isAnalyzed: boolean;
  speciesCodes: string[];
  detections: { speciesCode: string }[];
};

/** Resolves to undefined for a deleted picture, and for an imported one, which never alerts. */
export async function findAlertPicture(
  database: Database,
  pictureId: string,
): Promise<AlertPicture | undefined> {
  const row = await database
    .selectFrom('pictures')
    .innerJoin('locations', 'locations.id', 'pictures.locationId')
    .leftJoin('cameras', 'cameras.id', 'pictures.cameraId')
    .select(['pictures.id', 'pictures.locationId', 'cameraId', 'effectiveCapturedAt', 'temperatureC'])
    .select(['analysisState', 'locations.name as locationName', 'cameras.name as cameraName'])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('detections').select('speciesCode').whereRef('pictureId', '=', 'pictures.id'),
      ).as('detections'),
    )
    .where('pictures.id', '=', pictureId)
    .where('source', '!=', 'import')
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const isAnalyzed = row.analysisState === 'done';
  return {
    ...row,
    isAnalyzed,
    speciesCodes: isAnalyzed ? getPictureSpeciesCodes(row) : [UNKNOWN_SPECIES_CODE],
  };
}
