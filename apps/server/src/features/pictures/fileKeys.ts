import type { ImageFormat } from './images/inspectImage';

export type PictureIdentity = { id: string; locationId: string };

type PictureFileName =
  `${'received' | 'hd'}.${'jpg' | 'png'}` | 'preview.jpg' | 'thumbnail.jpg' | 'video.mp4';

export function getLocationDirectory(locationId: string): string {
  return `loc/${locationId}`;
}

export function getPictureDirectory({ id, locationId }: PictureIdentity): string {
  return `${getLocationDirectory(locationId)}/${id}`;
}

export function getPictureFileKey(picture: PictureIdentity, fileName: PictureFileName): string {
  return `${getPictureDirectory(picture)}/${fileName}`;
}

/** An original is stored byte for byte, so its key ends in the extension of its own format. */
export function getOriginalFileKey(
  picture: PictureIdentity,
  baseName: 'received' | 'hd',
  format: ImageFormat,
): string {
  return getPictureFileKey(picture, `${baseName}.${format === 'png' ? 'png' : 'jpg'}`);
}

export function getContentType(key: string): string {
  if (key.endsWith('.mp4')) {
    return 'video/mp4';
  }
  return key.endsWith('.png') ? 'image/png' : 'image/jpeg';
}
