import { createUser } from '@trail-camera/test/server/factories';
import { sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';
import { pino } from 'pino';

const JSON_HEADERS = { 'content-type': 'application/json' };

test('refuses a JSON body above 100 KB and names both sizes', async () => {
  const server = await createTestServer();

  const response = await sendRequest(
    server,
    null,
    'POST',
    '/api/auth/sign-in',
    `"${'a'.repeat(102_399)}"`,
    JSON_HEADERS,
  );

  expect(response).toMatchObject({
    statusCode: 413,
    body: { code: 'payload_too_large', message: 'body must be at most 102400 bytes, received 102401' },
  });
});

test('refuses malformed JSON as an invalid request', async () => {
  const server = await createTestServer();

  const response = await sendRequest(server, null, 'POST', '/api/auth/sign-in', '{', JSON_HEADERS);

  expect(response).toMatchObject({ statusCode: 400, body: { code: 'invalid_request' } });
});

test('names the field of an invalid request', async () => {
  const server = await createTestServer();

  const response = await sendRequest(server, await createUser(server), 'POST', '/api/locations', {
    name: 'Creek',
    lat: 91,
    lng: 9,
  });

  expect(response.body.message).toContain('lat');
});

test('answers an unknown path with not_found', async () => {
  const server = await createTestServer();

  expect(await sendRequest(server, null, 'GET', '/api/unknown')).toMatchObject({
    statusCode: 404,
    body: { code: 'not_found' },
  });
});

test('hides the cause of an internal error from the client', async () => {
  const server = await createTestServer();
  const user = await createUser(server);
  await server.pool.query('alter table locations rename to missing_locations');

  const response = await sendRequest(server, user, 'GET', '/api/locations');

  expect(response.body).toEqual({
    code: 'internal_error',
    message: expect.stringMatching(/^request \S+ failed$/),
  });
});

test('logs the route pattern of a request, and not the token in its path', async () => {
  const logLines = [];
  const server = await createTestServer({ logger: pino({}, { write: (line) => logLines.push(line) }) });

  await sendRequest(server, null, 'GET', '/invite/secret-token');

  expect(logLines.join()).toContain('/invite/:token');
  expect(logLines.join()).not.toContain('secret-token');
});

test('describes a request body in the OpenAPI document with the limits of the contract', async () => {
  const server = await createTestServer();

  const { body } = await sendRequest(server, null, 'GET', '/api/openapi.json');

  const { schema } = body.paths['/api/locations'].post.requestBody.content['application/json'];
  expect(schema.properties.name).toMatchObject({ type: 'string', maxLength: 60 });
});

test('forbids HTTP caches to store a response', async () => {
  const server = await createTestServer();

  const response = await sendRequest(server, await createUser(server), 'GET', '/api/locations');

  expect(response.headers['cache-control']).toBe('no-store');
});
