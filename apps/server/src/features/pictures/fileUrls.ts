import type { FileVariant, MediaFile } from '@trail-camera/contract/pictures';
import { createSignedUrl, type UrlDependencies } from '../../security/signedUrls';
import type { PictureRow } from './queries';

export function findFileKey(picture: PictureRow, variant: FileVariant): string | null {
  return picture[`${variant}Key`];
}

/** The preview and the HD image are written once; the other two can be replaced. */
function getFileVersion(picture: PictureRow, variant: FileVariant): string | number {
  const versionByVariant = {
    thumbnail: picture.thumbnailVersion,
    preview: null,
    hd: null,
    video: picture.videoStoredAt?.getTime(),
  };
  return versionByVariant[variant] ?? 1;
}

/** Until a thumbnail is stored, the file route renders one from the preview. */
function isFileAvailable(picture: PictureRow, variant: FileVariant): boolean {
  return findFileKey(picture, variant === 'thumbnail' ? 'preview' : variant) !== null;
}

/** Returns the file with a URL that is signed for `userId`, or null if the file does not exist. */
export function createMediaFile(
  dependencies: UrlDependencies,
  userId: string,
  picture: PictureRow,
  variant: FileVariant,
): MediaFile | null {
  if (!isFileAvailable(picture, variant)) {
    return null;
  }
  return {
    ...createSignedUrl(dependencies, userId, `/api/pictures/${picture.id}/files/${variant}`),
    cacheKey: `${picture.id}-${variant}-${getFileVersion(picture, variant)}`,
  };
}
