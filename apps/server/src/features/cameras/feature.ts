import type { Feature } from '../../feature';
import { registerCameraRoutes } from './routes';

export const camerasFeature: Feature = { registerRoutes: registerCameraRoutes };
