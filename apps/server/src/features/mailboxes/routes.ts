import { cameraParamsSchema } from '@trail-camera/contract/cameras';
import { mailboxRegenerationSchema, mailboxSchema } from '@trail-camera/contract/mailboxes';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { requirePermission } from '../access';
import { createMailboxView, regenerateMailbox } from './mailboxes';
import { getMailbox } from './queries';

export function registerMailboxRoutes(api: Api, { database, settings }: Dependencies): void {
  api.get(
    '/api/cameras/:cameraId/mailbox',
    { schema: { params: cameraParamsSchema, response: { 200: mailboxSchema } } },
    async (request) => {
      const mailbox = await getMailbox(database, request.params.cameraId);
      await requirePermission(database, request.userId, mailbox.locationId, 'camera:manage');
      return createMailboxView(settings, mailbox);
    },
  );

  api.post(
    '/api/cameras/:cameraId/mailbox/regeneration',
    {
      schema: {
        params: cameraParamsSchema,
        body: mailboxRegenerationSchema,
        response: { 200: mailboxSchema },
      },
    },
    async (request) => {
      const mailbox = await getMailbox(database, request.params.cameraId);
      await requirePermission(database, request.userId, mailbox.locationId, 'camera:manage');
      return createMailboxView(settings, await regenerateMailbox(database, mailbox, request.body));
    },
  );
}
