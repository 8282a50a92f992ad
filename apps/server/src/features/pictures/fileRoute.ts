import { fileVariantSchema, pictureParamsSchema } from '@trail-camera/contract/pictures';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { createNotFoundError } from '../../http/apiError';
import { sendStoredFile } from '../../http/sendStoredFile';
import { signedQuerySchema, verifySignedUrl } from '../../security/signedUrls';
import { getContentType } from './fileKeys';
import { findFileKey } from './fileUrls';
import { renderThumbnail } from './images/renderImages';
import { getPermittedPicture } from './queries';

export function registerFileRoute(
  api: Api,
  dependencies: Dependencies<'database' | 'fileStore' | 'settings' | 'clock'>,
): void {
  const schema = {
    params: pictureParamsSchema.extend({ variant: fileVariantSchema }),
    querystring: signedQuerySchema,
  };
  api.get(
    '/api/pictures/:pictureId/files/:variant',
    { schema, config: { isPublic: true } },
    async (request, reply) => {
      const { pictureId, variant } = request.params;
      const userId = verifySignedUrl(dependencies, request);
      // A URL stops working as soon as its user loses the membership.
      const picture = await getPermittedPicture(dependencies.database, userId, pictureId, 'location:read');
      const key = findFileKey(picture, variant);
      if (key) {
        return sendStoredFile(dependencies, reply, { key, contentType: getContentType(key) });
      }
      // The cropped thumbnail usually exists before anyone looks, so the uncropped one is never stored.
      if (variant === 'thumbnail' && picture.previewKey) {
        const preview = await dependencies.fileStore.readFile(picture.previewKey);
        return reply.type('image/jpeg').send(await renderThumbnail(preview, []));
      }
      throw createNotFoundError();
    },
  );
}
