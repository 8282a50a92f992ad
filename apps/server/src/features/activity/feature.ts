import { activityQuerySchema, activitySchema } from '@trail-camera/contract/activity';
import type { Feature } from '../../feature';
import { getActivity } from './getActivity';
import { updateActivitySummaries } from './updateSummaries';

export const activityFeature: Feature = {
  registerRoutes: (api, dependencies) => {
    api.get(
      '/api/activity',
      { schema: { querystring: activityQuerySchema, response: { 200: activitySchema } } },
      (request) => getActivity(dependencies, request.userId, request.query),
    );
  },
  createSweeps: ({ database }) => [
    { name: 'updateActivitySummaries', intervalMinutes: 5, run: () => updateActivitySummaries(database) },
  ],
};
