import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange } from '../adapters/fileStore/fileStore';
import type { Dependencies } from '../dependencies';
import { ApiError, createNotFoundError } from './apiError';

export type StoredFile = { key: string; contentType: string; downloadName?: string };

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

/** Streams the file, or its requested range. With `downloadName`, a browser saves it instead of showing it. */
export async function sendStoredFile(
  { fileStore }: Dependencies<'fileStore'>,
  reply: FastifyReply,
  { key, contentType, downloadName }: StoredFile,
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
  if (downloadName) {
    reply.header('content-disposition', `attachment; filename="${downloadName.replace(/[^\w.-]/g, '_')}"`);
  }
  return reply
    .type(contentType)
    .header('content-length', range ? range.end - range.start + 1 : fileSize)
    .header('accept-ranges', 'bytes')
    .send(stream);
}
