import { fetchBody, sendRequest } from './requests';
import type { TestServer } from './testServer';

/** Returns the invite with the `token` and the app `path` from its link. */
export async function createInvite(server: TestServer, owner, location, role = 'viewer') {
  const invite = await fetchBody(server, owner, 'POST', `/api/locations/${location.id}/invites`, { role });
  const path = new URL(invite.url).pathname;
  return { ...invite, path, token: path.split('/').at(-1) };
}

export function acceptInvite(server: TestServer, user, { token }: { token: string }) {
  return sendRequest(server, user, 'POST', '/api/invites/accept', { token });
}
