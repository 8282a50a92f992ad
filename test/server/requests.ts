import type { InjectOptions } from 'fastify';
import type { TestServer } from './testServer';

/** Sends a request as `user`, or signed out if `user` is null. `body` is parsed if the response is JSON. */
export async function sendRequest(
  server: TestServer,
  user: { token: string } | null,
  method: InjectOptions['method'],
  url: string,
  payload?: InjectOptions['payload'],
  headers: Record<string, string> = {},
) {
  const authorization = user ? { authorization: `Bearer ${user.token}` } : {};
  const response = await server.api.inject({
    method,
    url,
    payload,
    headers: { ...authorization, ...headers },
  });
  const isJson = String(response.headers['content-type']).includes('application/json');
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    body: isJson ? response.json() : response.body,
    bytes: response.rawPayload,
  };
}

/** For arranging a test: resolves to the body, and rejects unless the request succeeds. */
export async function fetchBody(...parameters: Parameters<typeof sendRequest>) {
  const { statusCode, body } = await sendRequest(...parameters);
  if (statusCode >= 300) {
    throw new Error(`${parameters[2]} ${parameters[3]} answered ${statusCode}: ${JSON.stringify(body)}`);
  }
  return body;
}
