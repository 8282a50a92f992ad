import { idSchema } from '@trail-camera/contract/fields';
import type { FileVariant, MediaFile } from '@trail-camera/contract/pictures';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { createSignature, isSameSecret } from '../../security/signatures';
import type { PictureRow } from './queries';

const URL_LIFETIME_MS = 15 * 60_000;

export const signedQuerySchema = z.object({
  userId: idSchema,
  /** Milliseconds since the epoch. */
  expires: z.coerce.number().int(),
  signature: z.string(),
});

type UrlDependencies = Dependencies<'settings' | 'clock'>;
type FileGrant = { pictureId: string; variant: FileVariant; userId: string; expires: number };

function signGrant(secret: string, { pictureId, variant, userId, expires }: FileGrant): string {
  return createSignature(secret, ['pictureFile', pictureId, variant, userId, expires]);
}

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

/** Returns a URL of the file that works for `userId` only, or null if the file does not exist. */
export function createMediaFile(
  { settings, clock }: UrlDependencies,
  userId: string,
  picture: PictureRow,
  variant: FileVariant,
): MediaFile | null {
  const key = findFileKey(picture, variant);
  if (!key) {
    return null;
  }
  const expires = clock.now().getTime() + URL_LIFETIME_MS;
  const signature = signGrant(settings.signingSecret, { pictureId: picture.id, variant, userId, expires });
  const version = getFileVersion(picture, variant);
  const query = `version=${version}&userId=${userId}&expires=${expires}&signature=${signature}`;
  return {
    url: `${settings.publicUrl}/api/pictures/${picture.id}/files/${variant}?${query}`,
    expiresAt: new Date(expires).toISOString(),
    cacheKey: `${picture.id}-${variant}-${version}`,
  };
}

export function verifyFileGrant(
  { settings, clock }: UrlDependencies,
  grant: FileGrant,
  signature: string,
): void {
  if (!isSameSecret(signature, signGrant(settings.signingSecret, grant))) {
    throw new ApiError('forbidden', 'signature does not match the URL');
  }
  if (grant.expires <= clock.now().getTime()) {
    throw new ApiError('forbidden', `URL expired at ${new Date(grant.expires).toISOString()}`);
  }
}
