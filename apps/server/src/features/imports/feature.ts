import type { Feature } from '../../feature';
import { registerImportRoutes } from './routes';

export const importsFeature: Feature = { registerRoutes: registerImportRoutes };
