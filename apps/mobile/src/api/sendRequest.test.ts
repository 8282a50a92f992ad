import { SERVER_URL } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { errorResponse, jsonResponse, neverRespond } from '@trail-camera/test/app/responses';
import { sendRequest } from './sendRequest';

const CONTEXT = { serverUrl: SERVER_URL, token: 'token' };

const buildHtmlResponse = (status) =>
  new Response('<html></html>', { status, headers: { 'content-type': 'text/html' } });

afterEach(() => jest.useRealTimers());

test('sends the token as a Bearer header', async () => {
  const server = installFakeServer();

  await sendRequest({ url: '/account' }, CONTEXT);

  expect(server.requests[0].headers.get('authorization')).toBe('Bearer token');
});

test.each([
  ['a refusal', errorResponse('forbidden'), { code: 'forbidden', isRetryable: false }],
  ['a rate limit', errorResponse('rate_limited'), { code: 'rate_limited', isRetryable: true }],
  ['a server error', errorResponse('internal_error'), { code: 'internal_error', isRetryable: true }],
  ["a proxy's error page", buildHtmlResponse(502), { code: 'unreachable', isRetryable: true }],
  ["a captive portal's 401", buildHtmlResponse(401), { code: 'unreachable', isRetryable: true }],
  ["a captive portal's 200", buildHtmlResponse(200), { code: 'unreachable', isRetryable: true }],
])('classifies %s', async (_title, response, expectedError) => {
  installFakeServer().on('GET', '/account', () => response);

  expect(await sendRequest({ url: '/account' }, CONTEXT)).toMatchObject({ error: expectedError });
});

test.each([
  [undefined, 10_000],
  [35_000, 35_000],
])('with timeoutMs %s it times out after %d ms', async (timeoutMs, expectedMs) => {
  jest.useFakeTimers({ now: 0 });
  installFakeServer().on('GET', '/account', neverRespond);

  const result = sendRequest({ url: '/account', timeoutMs }, CONTEXT);
  await jest.advanceTimersToNextTimerAsync();

  expect(await result).toMatchObject({ error: { code: 'timeout' } });
  expect(Date.now()).toBe(expectedMs);
});

test('times out when the body never ends and ignores the abort', async () => {
  jest.useFakeTimers({ now: 0 });
  installFakeServer().on('GET', '/account', () => Object.assign(jsonResponse({}), { text: neverRespond }));

  const result = sendRequest({ url: '/account' }, CONTEXT);
  await jest.advanceTimersToNextTimerAsync();

  expect(await result).toMatchObject({ error: { code: 'timeout' } });
});
