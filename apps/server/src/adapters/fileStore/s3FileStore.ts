import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { validateFileKey } from './fileKey';
import type { ByteRange, FileStore } from './fileStore';

export type S3Options = {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
};

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
// A phone on a slow network holds a socket for as long as its download takes.
const MAX_SOCKET_COUNT = 1000;

export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Options): S3 {
  const agentOptions = { keepAlive: true, maxSockets: MAX_SOCKET_COUNT };
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted servers rarely have a DNS name for each bucket, or the SDK's newer checksum headers.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

async function deletePrefix(client: S3, bucket: string, prefix: string): Promise<void> {
  for await (const { Contents } of paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: prefix })) {
    if (!Contents?.length) {
      continue;
    }
    const objects = Contents.map(({ Key }) => ({ Key }));
    const { Errors } = await client.deleteObjects({
      Bucket: bucket,
      Delete: { Objects: objects, Quiet: true },
    });
    // The response has status 200 even if some objects remain.
    const [failure] = Errors ?? [];
    if (failure) {
      throw new Error(`deleting key "${failure.Key}" failed: ${failure.Message}`);
    }
  }
}

export function createS3FileStore(options: S3Options): FileStore {
  const client = createS3Client(options);
  const getAddress = (key: string): { Bucket: string; Key: string } => ({
    Bucket: options.bucket,
    Key: validateFileKey(key),
  });

  async function openReadStream(key: string, range?: ByteRange): Promise<Readable> {
    const { Body } = await client.getObject({
      ...getAddress(key),
      Range: range && `bytes=${range.start}-${range.end}`,
    });
    // The type also covers browsers, where the body is a web stream or a Blob.
    return Body as Readable;
  }

  return {
    openReadStream,
    readFile: async (key) => buffer(await openReadStream(key)),
    async writeFile(key, content) {
      await new Upload({ client, params: { ...getAddress(key), Body: content } }).done();
    },
    async getFileSize(key) {
      try {
        return (await client.headObject(getAddress(key))).ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) {
          return null;
        }
        throw error;
      }
    },
    async deleteFile(key) {
      await client.deleteObject(getAddress(key));
    },
    deleteDirectory: async (directory) =>
      deletePrefix(client, options.bucket, `${validateFileKey(directory)}/`),
  };
}
