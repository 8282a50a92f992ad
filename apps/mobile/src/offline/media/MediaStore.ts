import { BYTES_PER_MEGABYTE } from '@trail-camera/contract/limits';
import type { FileVariant, MediaFile, Picture } from '@trail-camera/contract/pictures';
import type { MediaCache } from '../../platform/mediaCache';
import type { Cache } from '../cache/Cache';

export const MAX_MEDIA_BYTES = 300 * BYTES_PER_MEGABYTE;

export type ImageVariant = Exclude<FileVariant, 'video'>;

/** One image file of a picture. */
export type ImageReference = { pictureId: string; variant: ImageVariant; file: MediaFile };

const DOWNLOAD_TIMEOUT_MS: Record<ImageVariant, number> = { thumbnail: 20_000, preview: 40_000, hd: 180_000 };

export function findImage(picture: Picture, variant: ImageVariant): ImageReference | null {
  const file = picture.files[variant];
  return file && { pictureId: picture.id, variant, file };
}

export function isUrlExpired({ file }: ImageReference): boolean {
  return Date.parse(file.expiresAt) <= Date.now();
}

/** The name starts with the picture's id, so that files can be deleted with their picture. */
export function getFileName({ pictureId, variant, file }: ImageReference): string {
  return `${pictureId}_${variant}_${file.cacheKey}.jpg`;
}

/** The downloaded images of the signed-in account. */
export class MediaStore {
  private readonly downloadByFileName = new Map<string, { uri: Promise<string>; abort: () => void }>();

  constructor(private readonly mediaCache: MediaCache) {}

  findUri(image: ImageReference | null): string | null {
    return image && this.mediaCache.findUri(getFileName(image));
  }

  /** Concurrent calls for one file share a download. */
  download(image: ImageReference): Promise<string> {
    const fileName = getFileName(image);
    const runningDownload = this.downloadByFileName.get(fileName);
    if (runningDownload) {
      return runningDownload.uri;
    }
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, DOWNLOAD_TIMEOUT_MS[image.variant]);
    const uri = this.mediaCache.download(image.file.url, fileName, controller.signal).finally(() => {
      clearTimeout(timer);
      this.downloadByFileName.delete(fileName);
    });
    this.downloadByFileName.set(fileName, { uri, abort });
    return uri;
  }

  deleteFiles(picture: Picture): void {
    (['thumbnail', 'preview', 'hd'] as const)
      .flatMap((variant) => findImage(picture, variant) ?? [])
      .forEach((image) => this.mediaCache.deleteFile(getFileName(image)));
  }

  /** Deletes the files of pictures that `cache` no longer holds. */
  deleteOrphanedFiles(cache: Cache): void {
    const pictureIds = new Set([
      ...cache.pictures.listIds({}),
      ...[...cache.locations.list(), ...cache.cameras.list()].map((entity) => entity.latestPicture?.id),
    ]);
    this.mediaCache
      .listFiles()
      .filter(({ fileName }) => !pictureIds.has(fileName.split('_')[0]))
      .forEach(({ fileName }) => this.mediaCache.deleteFile(fileName));
  }

  /** Deletes the oldest downloads, except `retainedImages`, until at most `MAX_MEDIA_BYTES` remain. */
  evict(retainedImages: ImageReference[]): void {
    const retainedFileNames = new Set(retainedImages.map(getFileName));
    const files = this.mediaCache.listFiles().sort((first, second) => first.storedAtMs - second.storedAtMs);
    let totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    for (const { fileName, sizeBytes } of files) {
      if (totalBytes > MAX_MEDIA_BYTES && !retainedFileNames.has(fileName)) {
        this.mediaCache.deleteFile(fileName);
        totalBytes -= sizeBytes;
      }
    }
  }

  erase(): void {
    this.downloadByFileName.forEach((download) => download.abort());
    this.mediaCache.listFiles().forEach(({ fileName }) => this.mediaCache.deleteFile(fileName));
  }
}
