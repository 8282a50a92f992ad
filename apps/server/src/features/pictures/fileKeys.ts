type PictureIdentity = { id: string; locationId: string };

type PictureFileName = 'received.jpg' | 'hd.jpg' | 'preview.jpg' | 'thumbnail.jpg' | 'video.mp4';

export function getLocationDirectory(locationId: string): string {
  return `loc/${locationId}`;
}

export function getPictureDirectory({ id, locationId }: PictureIdentity): string {
  return `${getLocationDirectory(locationId)}/${id}`;
}

export function getPictureFileKey(picture: PictureIdentity, fileName: PictureFileName): string {
  return `${getPictureDirectory(picture)}/${fileName}`;
}
