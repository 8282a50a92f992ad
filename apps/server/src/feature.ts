import type { Dependencies } from './dependencies';
import type { Api } from './http/api';
import type { JobHandler, Sweep } from './jobs/job';

/** What a feature contributes to the server. `app.ts` lists all features. */
export type Feature = {
  registerRoutes?: (api: Api, dependencies: Dependencies) => void;
  createJobHandlers?: (dependencies: Dependencies) => JobHandler[];
  createSweeps?: (dependencies: Dependencies) => Sweep[];
};
