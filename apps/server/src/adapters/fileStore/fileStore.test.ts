import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { registerCleanup } from '@trail-camera/test/server/cleanup';
import { createTemporaryDirectory } from '@trail-camera/test/server/temporaryDirectory';
import { createDiskFileStore } from './diskFileStore';
import { createS3Client, createS3FileStore } from './s3FileStore';

const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID = 'test', TEST_S3_SECRET_ACCESS_KEY = 'test' } = process.env;

const KEY = 'loc/a/file.jpg';
const CONTENT = Buffer.from('0123456789');

async function createDiskStore() {
  return createDiskFileStore(await createTemporaryDirectory());
}

async function createS3Store() {
  const options = {
    endpoint: TEST_S3_ENDPOINT,
    region: 'us-east-1',
    bucket: `trail-camera-test-${randomUUID()}`,
    accessKeyId: TEST_S3_ACCESS_KEY_ID,
    secretAccessKey: TEST_S3_SECRET_ACCESS_KEY,
  };
  const client = createS3Client(options);
  const store = createS3FileStore(options);
  await client.createBucket({ Bucket: options.bucket });
  registerCleanup(async () => {
    await store.deleteDirectory('loc');
    await client.deleteBucket({ Bucket: options.bucket });
  });
  return store;
}

async function* generateChunksThenFail() {
  yield Buffer.from('partial');
  throw new Error('connection reset');
}

// The S3 store joins the contract when TEST_S3_ENDPOINT names a server.
const STORES = [['disk', createDiskStore], ...(TEST_S3_ENDPOINT ? [['S3', createS3Store]] : [])];

describe.each(STORES)('%s file store', (_name, createStore) => {
  let store;

  beforeEach(async () => {
    store = await createStore();
    await store.writeFile(KEY, CONTENT);
  });

  test('reads what was written', async () => {
    expect(await store.readFile(KEY)).toEqual(CONTENT);
  });

  test('replaces an existing file', async () => {
    await store.writeFile(KEY, Buffer.from('new'));

    expect(await text(await store.openReadStream(KEY))).toBe('new');
  });

  test('writes a stream of several upload parts', async () => {
    const chunks = Array.from({ length: 11 }, () => randomBytes(1024 * 1024));

    await store.writeFile(KEY, Readable.from(chunks));

    expect(Buffer.concat(chunks).equals(await store.readFile(KEY))).toBe(true);
  });

  test('writes an empty stream', async () => {
    await store.writeFile(KEY, Readable.from([]));

    expect(await store.getFileSize(KEY)).toBe(0);
  });

  test('keeps the previous content if the stream fails', async () => {
    await expect(store.writeFile(KEY, Readable.from(generateChunksThenFail()))).rejects.toThrow(
      'connection reset',
    );

    expect(await store.readFile(KEY)).toEqual(CONTENT);
  });

  test('rejects a stream that fails before its first read', async () => {
    const stream = Readable.from([CONTENT]).destroy(new Error('connection reset'));

    await expect(store.writeFile(KEY, stream)).rejects.toThrow('connection reset');
  });

  test('reads a range with both ends included', async () => {
    expect(await text(await store.openReadStream(KEY, { start: 2, end: 4 }))).toBe('234');
  });

  test.each([
    [KEY, CONTENT.length],
    ['loc/a/missing.jpg', null],
  ])('reports the size of %s as %s', async (key, expectedSize) => {
    expect(await store.getFileSize(key)).toBe(expectedSize);
  });

  test.each(['readFile', 'openReadStream'])('%s rejects for a missing key', async (method) => {
    await expect(store[method]('loc/a/missing.jpg')).rejects.toThrow();
  });

  test.each(['deleteFile', 'deleteDirectory'])('%s resolves for a missing key', async (method) => {
    await expect(store[method]('loc/missing')).resolves.toBeUndefined();
  });

  test('deletes a file', async () => {
    await store.deleteFile(KEY);

    expect(await store.getFileSize(KEY)).toBeNull();
  });

  test('deletes a directory with its subdirectories', async () => {
    await store.deleteDirectory('loc');

    expect(await store.getFileSize(KEY)).toBeNull();
  });

  test('keeps a directory whose name starts with that of the deleted one', async () => {
    await store.writeFile('loc/ab/file.jpg', CONTENT);

    await store.deleteDirectory('loc/a');

    expect(await store.getFileSize('loc/ab/file.jpg')).toBe(CONTENT.length);
  });

  test.each(['', 'loc/', 'loc/a/..'])('refuses to delete the directory "%s"', async (directory) => {
    await expect(store.deleteDirectory(directory)).rejects.toThrow('file key must not have');
  });
});

test('the disk store leaves no temporary file after a failed write', async () => {
  const directory = await createTemporaryDirectory();

  const write = createDiskFileStore(directory).writeFile('file.jpg', Readable.from(generateChunksThenFail()));

  await expect(write).rejects.toThrow('connection reset');
  expect(await readdir(directory)).toEqual([]);
});
