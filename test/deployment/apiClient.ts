import { randomUUID } from 'node:crypto';
import type { Camera } from '@trail-camera/contract/cameras';

/** A server's origin, and the session of the user who calls it. */
export type ApiClient = { url: string; token?: string };

export const HUNTER_PASSWORD = 'correct horse';

/** Resolves to the parsed body, and rejects unless the request succeeds. */
export async function callApi<Body>({ url, token }: ApiClient, method: string, path: string, body?: object) {
  const response = await fetch(`${url}/api${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return (text ? JSON.parse(text) : undefined) as Body;
}

/** Adds a location with one camera of another brand, and returns that with its mail address. */
export async function addMailCamera(client: ApiClient) {
  const location = await callApi<{ id: string }>(client, 'POST', '/locations', {
    name: 'Forest edge',
    lat: 50.62,
    lng: 9.31,
  });
  const camera = await callApi<Camera>(client, 'POST', `/locations/${location.id}/cameras`, {
    name: 'Old oak',
    kind: 'foreign',
  });
  const { address } = await callApi<{ address: string }>(client, 'GET', `/cameras/${camera.id}/mailbox`);
  return { ...camera, address };
}

/** Registers a user with an Android phone and one camera. */
export async function registerHunter({ url }: ApiClient) {
  const email = `hunter-${randomUUID()}@example.com`;
  const registration = { email, password: HUNTER_PASSWORD, language: 'en', timezone: 'Europe/Berlin' };
  const { token, user } = await callApi<{ token: string; user: { id: string } }>(
    { url },
    'POST',
    '/auth/register',
    registration,
  );
  const pushToken = randomUUID();
  await callApi({ url, token }, 'PUT', '/push-device', { platform: 'android', token: pushToken });
  return { url, token, email, pushToken, id: user.id, camera: await addMailCamera({ url, token }) };
}

export type Hunter = Awaited<ReturnType<typeof registerHunter>>;
