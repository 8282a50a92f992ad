import type { Feature } from '../../feature';
import { deleteExpiredInvites } from './invites';
import { registerInviteRoutes } from './routes';

export const invitesFeature: Feature = {
  registerRoutes: registerInviteRoutes,
  createSweeps: ({ database }) => [
    { name: 'deleteExpiredInvites', intervalMinutes: 60, run: (now) => deleteExpiredInvites(database, now) },
  ],
};
