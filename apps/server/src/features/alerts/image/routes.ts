import { pictureParamsSchema } from '@trail-camera/contract/pictures';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies';
import type { Api } from '../../../http/api';
import { ApiError, createNotFoundError } from '../../../http/apiError';
import { isValidAlertImageUrl } from './alertImageUrl';
import { loadAlertImage } from './loadAlertImage';

const querySchema = z.object({ expires: z.coerce.number().int(), signature: z.string() });

export function registerImageRoutes(
  api: Api,
  dependencies: Dependencies<'database' | 'fileStore' | 'settings' | 'clock'>,
): void {
  const { settings, clock } = dependencies;

  api.get(
    '/api/alert-images/:pictureId',
    { config: { isPublic: true }, schema: { params: pictureParamsSchema, querystring: querySchema } },
    async ({ params, query }, reply) => {
      if (!isValidAlertImageUrl(settings, { ...params, ...query }, clock.now())) {
        throw new ApiError('forbidden', `signature is wrong, or expires (${query.expires}) has passed`);
      }
      const image = await loadAlertImage(dependencies, params.pictureId);
      if (!image) {
        throw createNotFoundError();
      }
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=3600').send(image);
    },
  );
}
