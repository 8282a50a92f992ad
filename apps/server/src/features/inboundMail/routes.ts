import { cameraParamsSchema } from '@trail-camera/contract/cameras';
import { idSchema } from '@trail-camera/contract/fields';
import { messageLogEntrySchema } from '@trail-camera/contract/messageLog';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { sendStoredFile } from '../../http/sendStoredFile';
import { signedQuerySchema, verifySignedUrl } from '../../security/signedUrls';
import { getAuthorizedCamera } from '../cameras';
import { getMessageVideoKey, getRawMessageKey } from './fileKeys';
import { listMessageLog } from './messageLog';
import { getAuthorizedMessage } from './queries';

const messageParamsSchema = z.object({ messageId: idSchema });
const videoParamsSchema = messageParamsSchema.extend({ videoIndex: z.coerce.number().int().min(0) });

export function registerMessageRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  api.get(
    '/api/cameras/:cameraId/messages',
    { schema: { params: cameraParamsSchema, response: { 200: messageLogEntrySchema.array() } } },
    async ({ userId, params }) => {
      const camera = await getAuthorizedCamera(database, userId, params.cameraId, 'camera:manage');
      return listMessageLog(dependencies, userId, camera);
    },
  );

  api.get(
    '/api/messages/:messageId/raw',
    { schema: { params: messageParamsSchema, querystring: signedQuerySchema }, config: { isPublic: true } },
    async (request, reply) => {
      const userId = verifySignedUrl(dependencies, request);
      const message = await getAuthorizedMessage(database, userId, request.params.messageId);
      return sendStoredFile(dependencies, reply, {
        key: getRawMessageKey(message),
        contentType: 'message/rfc822',
        downloadName: `${message.id}.eml`,
      });
    },
  );

  api.get(
    '/api/messages/:messageId/videos/:videoIndex',
    { schema: { params: videoParamsSchema, querystring: signedQuerySchema }, config: { isPublic: true } },
    async (request, reply) => {
      const { messageId, videoIndex } = request.params;
      const message = await getAuthorizedMessage(database, verifySignedUrl(dependencies, request), messageId);
      return sendStoredFile(dependencies, reply, {
        key: getMessageVideoKey(message, videoIndex),
        contentType: 'application/octet-stream',
        downloadName: message.summary?.videoFileNames[videoIndex],
      });
    },
  );
}
