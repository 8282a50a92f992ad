import {
  pictureCountsSchema,
  pictureFilterSchema,
  picturePageQuerySchema,
  picturePageSchema,
} from '@trail-camera/contract/gallery';
import type { Feature } from '../../feature';
import { getPictureCounts } from './getPictureCounts';
import { getPicturePage } from './getPicturePage';

export const galleryFeature: Feature = {
  registerRoutes(api, dependencies) {
    api.get(
      '/api/pictures',
      { schema: { querystring: picturePageQuerySchema, response: { 200: picturePageSchema } } },
      ({ userId, query }) => getPicturePage(dependencies, userId, query),
    );

    api.get(
      '/api/pictures/counts',
      { schema: { querystring: pictureFilterSchema, response: { 200: pictureCountsSchema } } },
      ({ userId, query }) => getPictureCounts(dependencies.database, userId, query),
    );
  },
};
