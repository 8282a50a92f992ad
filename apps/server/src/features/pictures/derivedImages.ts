import { createHash } from 'node:crypto';
import { EMPTY_SPECIES_CODE } from '@trail-camera/contract/species';
import { publishChange } from '../../changes/publishChange';
import type { Dependencies } from '../../dependencies';
import { discardFilesIfDeleted } from './deletePicture';
import { listDetections } from './detections';
import { getPictureFileKey, type PictureIdentity } from './fileKeys';
import { detectNight } from './images/detectNight';
import { renderPreview, renderThumbnail } from './images/renderImages';
import { publishSummaryChanges } from './latestPictures';
import { acquireAdvisoryLock, findPicture, type PictureRow, updatePicture } from './queries';

type ImageDependencies = Dependencies<'database' | 'fileStore'>;

const VERSION_LENGTH = 12;

async function updateThumbnail({ database, fileStore }: ImageDependencies, pictureId: string): Promise<void> {
  // Two runs must not overwrite each other out of order. A row lock would make the analysis wait.
  await acquireAdvisoryLock(database, `thumbnail ${pictureId}`);
  const picture = await findPicture(database, pictureId);
  // Without a preview there is nothing to crop yet; `createPreview` calls this function when it is done.
  if (!picture?.previewKey) {
    return;
  }
  const detections = await listDetections(database, pictureId);
  const boxes = detections.flatMap(({ speciesCode, box }) =>
    box && speciesCode !== EMPTY_SPECIES_CODE ? [box] : [],
  );
  // The preview never changes, so the same boxes would give the same bytes.
  const thumbnailVersion = createHash('sha256')
    .update(JSON.stringify(boxes))
    .digest('hex')
    .slice(0, VERSION_LENGTH);
  if (thumbnailVersion !== picture.thumbnailVersion) {
    const thumbnail = await renderThumbnail(await fileStore.readFile(picture.previewKey), boxes);
    const thumbnailKey = getPictureFileKey(picture, 'thumbnail.jpg');
    await fileStore.writeFile(thumbnailKey, thumbnail);
    await updatePicture(database, pictureId, { thumbnailKey, thumbnailVersion });
  }
  await publishSummaryChanges(database, picture);
}

/** Crops the thumbnail to the current detections. */
export async function createThumbnail(
  { database, fileStore }: ImageDependencies,
  identity: PictureIdentity,
): Promise<void> {
  await database
    .transaction()
    .execute((transaction) => updateThumbnail({ database: transaction, fileStore }, identity.id));
  await discardFilesIfDeleted(database, identity);
}

/** Resolves to the updated picture, or to undefined if it was deleted meanwhile. */
async function storePreview(
  { database, fileStore }: ImageDependencies,
  picture: PictureRow,
): Promise<PictureRow | undefined> {
  const preview = await renderPreview(await fileStore.readFile(picture.originalKey));
  const previewKey = getPictureFileKey(picture, 'preview.jpg');
  await fileStore.writeFile(previewKey, preview);
  return updatePicture(database, picture.id, { previewKey, isNight: await detectNight(preview) });
}

/** Creates the preview and `isNight`, without waiting for the analysis. */
export async function createPreview(
  dependencies: ImageDependencies,
  identity: PictureIdentity,
): Promise<void> {
  const { database } = dependencies;
  let picture = await findPicture(database, identity.id);
  if (picture && !picture.previewKey) {
    picture = await storePreview(dependencies, picture);
  }
  if (picture?.analysisState === 'queued') {
    // The analysis queues the thumbnail. Until then, the picture can be its camera's latest one.
    await publishChange(
      database,
      { locationId: picture.locationId },
      { type: 'camera', id: picture.cameraId },
    );
  } else {
    await createThumbnail(dependencies, identity);
  }
}
