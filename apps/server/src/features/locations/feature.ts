import type { Feature } from '../../feature';
import { registerLocationRoutes } from './routes';

export const locationsFeature: Feature = { registerRoutes: registerLocationRoutes };
