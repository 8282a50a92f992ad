import type { Feature } from '../../feature';
import { createJobHandler } from '../../jobs/job';
import { purgeLocation, purgeLocationJob } from './deleteLocation';
import { registerMemberRoutes } from './memberRoutes';
import { registerLocationRoutes } from './routes';

export const locationsFeature: Feature = {
  registerRoutes: (api, dependencies) => {
    registerLocationRoutes(api, dependencies);
    registerMemberRoutes(api, dependencies);
  },
  createJobHandlers: ({ database }) => [
    createJobHandler(purgeLocationJob, ({ locationId }) => purgeLocation(database, locationId)),
  ],
};
