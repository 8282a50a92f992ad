import { fileVariantSchema, pictureParamsSchema } from '@trail-camera/contract/pictures';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange } from '../../adapters/fileStore/fileStore';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ApiError, createNotFoundError } from '../../http/apiError';
import { getContentType } from './fileKeys';
import { findFileKey, signedQuerySchema, verifyFileGrant } from './fileUrls';
import { getPermittedPicture } from './queries';

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined for a missing, malformed or multipart range, which RFC 9110 lets a server ignore. */
function getRequestedRange(reply: FastifyReply, fileSize: number): ByteRange | undefined {
  const header = reply.request.headers.range ?? '';
  const ranges = parseRange(fileSize, header, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${fileSize}`);
    throw new ApiError('range_not_satisfiable', `Range must start below ${fileSize}, received "${header}"`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

async function sendFile(
  { fileStore }: Dependencies<'fileStore'>,
  reply: FastifyReply,
  key: string,
): Promise<FastifyReply> {
  const fileSize = await fileStore.getFileSize(key);
  if (fileSize === null) {
    throw createNotFoundError();
  }
  const range = getRequestedRange(reply, fileSize);
  const stream = await fileStore.openReadStream(key, range);
  if (range) {
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${fileSize}`);
  }
  return (
    reply
      .type(getContentType(key))
      .header('content-length', range ? range.end - range.start + 1 : fileSize)
      .header('accept-ranges', 'bytes')
      // The app has its own cache, which it erases on sign-out.
      .header('cache-control', 'no-store')
      .send(stream)
  );
}

export function registerFileRoute(
  api: Api,
  dependencies: Dependencies<'database' | 'fileStore' | 'settings' | 'clock'>,
): void {
  const schema = {
    params: pictureParamsSchema.extend({ variant: fileVariantSchema }),
    querystring: signedQuerySchema,
  };
  api.get(
    '/api/pictures/:pictureId/files/:variant',
    { schema, config: { isPublic: true } },
    async (request, reply) => {
      const { pictureId, variant } = request.params;
      const { userId, expires, signature } = request.query;
      verifyFileGrant(dependencies, { pictureId, variant, userId, expires }, signature);
      // A URL stops working as soon as its user loses the membership.
      const picture = await getPermittedPicture(dependencies.database, userId, pictureId, 'location:read');
      const key = findFileKey(picture, variant);
      if (!key) {
        throw createNotFoundError();
      }
      return sendFile(dependencies, reply, key);
    },
  );
}
