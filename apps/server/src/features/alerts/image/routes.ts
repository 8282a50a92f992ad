import { pictureParamsSchema } from '@trail-camera/contract/pictures';
import type { Dependencies } from '../../../dependencies';
import type { Api } from '../../../http/api';
import { createNotFoundError } from '../../../http/apiError';
import { signedQuerySchema, verifySignedUrl } from '../../../security/signedUrls';
import { getPermittedPicture } from '../../pictures';
import { loadAlertImage } from './loadAlertImage';

export function registerImageRoutes(
  api: Api,
  dependencies: Dependencies<'database' | 'fileStore' | 'settings' | 'clock'>,
): void {
  api.get(
    '/api/alert-images/:pictureId',
    { config: { isPublic: true }, schema: { params: pictureParamsSchema, querystring: signedQuerySchema } },
    async (request, reply) => {
      const userId = verifySignedUrl(dependencies, request);
      const picture = await getPermittedPicture(
        dependencies.database,
        userId,
        request.params.pictureId,
        'location:read',
      );
      const image = await loadAlertImage(dependencies, picture.id);
      if (!image) {
        throw createNotFoundError();
      }
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=3600').send(image);
    },
  );
}
