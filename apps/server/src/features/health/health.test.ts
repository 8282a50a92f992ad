import { sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

test.each(['/health', '/ready'])('%s answers 200 without a session', async (url) => {
  const server = await createTestServer();

  expect((await sendRequest(server, null, 'GET', url)).statusCode).toBe(200);
});

test('/ready answers 503 while the file store is unreachable', async () => {
  const server = await createTestServer();
  jest.spyOn(server.fileStore, 'getFileSize').mockRejectedValue(new Error('ECONNREFUSED'));

  expect(await sendRequest(server, null, 'GET', '/ready')).toMatchObject({
    statusCode: 503,
    body: { isDatabaseReachable: true, isFileStoreReachable: false },
  });
});

test('/ready answers 503 while the database is unreachable', async () => {
  const server = await createTestServer();
  jest.spyOn(server.pool, 'connect').mockRejectedValue(new Error('ECONNREFUSED'));

  expect(await sendRequest(server, null, 'GET', '/ready')).toMatchObject({
    statusCode: 503,
    body: { isDatabaseReachable: false, isFileStoreReachable: true },
  });
});
