import { exportStatusSchema } from '@trail-camera/contract/exports';
import { idSchema } from '@trail-camera/contract/fields';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { createNotFoundError } from '../../http/apiError';
import { sendStoredFile } from '../../http/sendStoredFile';
import { enforceRateLimit, type RateLimit } from '../../rateLimit/rateLimit';
import { signedQuerySchema, verifySignedUrl } from '../../security/signedUrls';
import { findCurrentExport, getExportKey, getExportStatus, requestExport } from './exportRecords';

// Each export copies all of a user's files.
const EXPORT_LIMIT: RateLimit = { name: 'export', maxCount: 10, windowSeconds: 60 * 60 };

const exportParamsSchema = z.object({ exportId: idSchema });

export function registerExportRoutes(api: Api, dependencies: Dependencies): void {
  api.get('/api/export', { schema: { response: { 200: exportStatusSchema } } }, (request) =>
    getExportStatus(dependencies, request.userId),
  );

  api.post('/api/export', { schema: { response: { 202: exportStatusSchema } } }, async (request, reply) => {
    await enforceRateLimit(dependencies, EXPORT_LIMIT, request.userId);
    await requestExport(dependencies, request.userId);
    return reply.code(202).send(await getExportStatus(dependencies, request.userId));
  });

  api.get(
    '/api/exports/:exportId/file',
    { schema: { params: exportParamsSchema, querystring: signedQuerySchema }, config: { isPublic: true } },
    async (request, reply) => {
      const record = await findCurrentExport(dependencies, verifySignedUrl(dependencies, request));
      if (record?.id !== request.params.exportId) {
        throw createNotFoundError();
      }
      return sendStoredFile(dependencies, reply, {
        key: getExportKey(record),
        contentType: 'application/zip',
        downloadName: `trail-camera-${record.requestedAt.toISOString().slice(0, 10)}.zip`,
      });
    },
  );
}
