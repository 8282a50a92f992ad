import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { deleteDirectoryJob } from '../../jobs/sharedJobs';
import { getPictureDirectory, type PictureIdentity } from './fileKeys';
import { publishSummaryChanges } from './latestPictures';
import { findPicture, type PictureRow } from './queries';
import { propagateSpeciesChange } from './speciesChanges';

export async function deletePicture(database: Database, picture: PictureRow): Promise<void> {
  const { id, locationId } = picture;
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('pictures').where('id', '=', id).execute();
    await propagateSpeciesChange(transaction, picture);
    await enqueueJob(transaction, deleteDirectoryJob, { directory: getPictureDirectory(picture) });
    await publishChange(transaction, { locationId }, { type: 'picture', id });
    await publishSummaryChanges(transaction, picture);
  });
}

/** Call after writing a file of an existing picture: the write may have finished after its deletion. */
export async function discardFilesIfDeleted(database: Database, picture: PictureIdentity): Promise<void> {
  if (!(await findPicture(database, picture.id))) {
    await enqueueJob(database, deleteDirectoryJob, { directory: getPictureDirectory(picture) });
  }
}
