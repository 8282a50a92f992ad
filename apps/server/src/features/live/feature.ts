import type { Feature } from '../../feature';
import { registerLiveRoutes } from './routes';

export const liveFeature: Feature = { registerRoutes: registerLiveRoutes };
