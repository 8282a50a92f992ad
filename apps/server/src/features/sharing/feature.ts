import { pictureParamsSchema } from '@trail-camera/contract/pictures';
import { shareInputSchema } from '@trail-camera/contract/sharing';
import type { Feature } from '../../feature';
import { enforceRateLimit, type RateLimit } from '../../rateLimit/rateLimit';
import { getPermittedPicture } from '../pictures';
import { sharePicture } from './sharePicture';

/** Each share rings other people's phones. */
const SHARE_RATE_LIMIT: RateLimit = { name: 'sharing', maxCount: 60, windowSeconds: 15 * 60 };

export const sharingFeature: Feature = {
  registerRoutes(api, dependencies) {
    const schema = { params: pictureParamsSchema, body: shareInputSchema };
    api.post('/api/pictures/:pictureId/shares', { schema }, async ({ userId, params, body }, reply) => {
      const picture = await getPermittedPicture(
        dependencies.database,
        userId,
        params.pictureId,
        'location:read',
      );
      await enforceRateLimit(dependencies, SHARE_RATE_LIMIT, userId);
      await sharePicture(dependencies, userId, picture, body);
      return reply.code(204).send();
    });
  },
};
