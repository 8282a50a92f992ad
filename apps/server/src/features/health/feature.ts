import type { Feature } from '../../feature';
import { registerHealthRoutes } from './routes';

export const healthFeature: Feature = { registerRoutes: registerHealthRoutes };
