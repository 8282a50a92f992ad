import { parse as parseQueryString } from 'node:querystring';
import type { User } from '@trail-camera/contract/accounts';
import type { Camera } from '@trail-camera/contract/cameras';
import type { LiveEvent } from '@trail-camera/contract/liveEvents';
import type { Location } from '@trail-camera/contract/locations';
import type { Picture } from '@trail-camera/contract/pictures';
import { buildCamera, buildLocation, buildUser } from './factories';
import { registerPictureRoutes } from './fakePictureRoutes';
import { errorResponse, jsonResponse } from './responses';

export type FakeRequest = {
  method: string;
  /** Without `/api` and the query string. */
  path: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  headers: Headers;
};

/** Returns a JSON body, undefined for 204, or a `Response` such as `errorResponse('forbidden')`. */
type Handler = (request: FakeRequest) => unknown;

export type FakeServerData = { user: User; locations: Location[]; cameras: Camera[]; pictures: Picture[] };

/** Stays silent until the test calls `emit`. */
export class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: string[] = [];

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(code = 1000): void {
    this.onclose?.({ code });
  }
}

/** The API as screen tests see it. Unregistered routes answer `not_found`. */
export class FakeServer implements FakeServerData {
  user = buildUser();
  locations = [buildLocation()];
  cameras = [buildCamera()];
  pictures: Picture[] = [];
  /** While false, every request fails as it does without a network. */
  isReachable = true;
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeWebSocket[] = [];
  private readonly routes: { method: string; pattern: RegExp; handler: Handler }[] = [];

  /** `path` may hold `:parameters`. A later registration takes precedence. */
  on(method: string, path: string, handler: Handler): void {
    const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handler });
  }

  findRequests(method: string, path: string): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && request.path === path);
  }

  /** Sends a live event to the app. Call it inside `act`. */
  emit(event: LiveEvent): void {
    // The app's prefetch reloads the pictures on a timer, so `pictures` must agree with the event.
    if (event.type === 'picture.upserted') {
      const index = this.pictures.findIndex(({ id }) => id === event.picture.id);
      this.pictures =
        index < 0 ? [...this.pictures, event.picture] : this.pictures.with(index, event.picture);
    } else if (event.type === 'picture.deleted') {
      this.pictures = this.pictures.filter(({ id }) => id !== event.pictureId);
    }
    this.sockets.at(-1)?.onmessage?.({ data: JSON.stringify(event) });
  }

  async fetch(url: string, { method = 'GET', body, headers, signal }: RequestInit = {}): Promise<Response> {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const [path = '', queryString = ''] = url.replace(/^https?:\/\/[^/]+(\/api)?/, '').split('?');
    const route = this.routes.find(
      (candidate) => candidate.method === method && candidate.pattern.test(path),
    );
    const request = {
      method,
      path,
      params: { ...route?.pattern.exec(path)?.groups },
      query: { ...parseQueryString(queryString) },
      body: typeof body === 'string' ? JSON.parse(body) : body,
      headers: new Headers(headers),
    };
    this.requests.push(request);
    const aborted = new Promise((_, reject) =>
      signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
    const result = await Promise.race([route ? route.handler(request) : errorResponse('not_found'), aborted]);
    if (result instanceof Response) {
      return result;
    }
    return result === undefined ? new Response(null, { status: 204 }) : jsonResponse(result);
  }
}

/** Replaces the global `fetch` and `WebSocket`. By default the user owns one location with one camera. */
export function installFakeServer(data: Partial<FakeServerData> = {}): FakeServer {
  const server = Object.assign(new FakeServer(), data);
  server.on('GET', '/account', () => server.user);
  server.on('GET', '/locations', () => server.locations);
  server.on('GET', '/cameras', () => server.cameras);
  server.on('GET', '/files/:cacheKey', () => new Response('image bytes'));
  server.on('POST', '/auth/sign-out', () => undefined);
  registerPictureRoutes(server);

  Object.assign(globalThis, {
    fetch: (url: string, init?: RequestInit) => server.fetch(url, init),
    WebSocket: class extends FakeWebSocket {
      constructor() {
        super();
        server.sockets.push(this);
      }
    },
  });
  return server;
}
