import { randomUUID } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { DEMO_PICTURES, readDemoFile } from '../demoPictures';

const PREVIEW_WIDTH = 640;

export type DeviceFiles = {
  /** Serves `bytes` under a new URL, which it returns. */
  publishFile(fileName: string, bytes: Buffer): string;
  findFile(url: string): Buffer | undefined;
  /** Keeps `original` on the simulated SD card and returns the URL of its preview. */
  publishPreview(fileName: string, original: Buffer): Promise<string>;
  /** Demo pictures are on every SD card, so that seeded pictures have an original too. */
  findOriginal(previewUrl: string | null, fileName: string): Promise<Buffer | undefined>;
};

/** Returns what a camera sends first: a small copy of `original`. */
export function createDevicePreview(original: Buffer): Promise<Buffer> {
  return sharp(original)
    .autoOrient()
    .resize({ width: PREVIEW_WIDTH, withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

export function createDeviceFiles(getOrigin: () => string): DeviceFiles {
  const bytesByUrl = new Map<string, Buffer>();
  const originalByPreviewUrl = new Map<string | null, Buffer>();

  function publishFile(fileName: string, bytes: Buffer): string {
    const { href } = new URL(
      `/files/${randomUUID()}/${encodeURIComponent(path.basename(fileName))}`,
      getOrigin(),
    );
    bytesByUrl.set(href, bytes);
    return href;
  }

  return {
    publishFile,
    findFile: (url) => bytesByUrl.get(url),
    async publishPreview(fileName, original) {
      const previewUrl = publishFile(fileName, await createDevicePreview(original));
      originalByPreviewUrl.set(previewUrl, original);
      return previewUrl;
    },
    async findOriginal(previewUrl, fileName) {
      const isDemoPicture = DEMO_PICTURES.some((picture) => picture.fileName === fileName);
      return originalByPreviewUrl.get(previewUrl) ?? (isDemoPicture ? readDemoFile(fileName) : undefined);
    },
  };
}
