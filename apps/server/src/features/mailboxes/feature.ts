import type { Feature } from '../../feature';
import { registerMailboxRoutes } from './routes';

export const mailboxesFeature: Feature = { registerRoutes: registerMailboxRoutes };
