import { LIVE_CLOSE_UNAUTHENTICATED } from '@trail-camera/contract/liveEvents';
import { SERVER_URL } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { HEARTBEAT_TIMEOUT_MS, LiveSocket } from './LiveSocket';

const FIRST_RETRY_DELAY_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectSocket() {
  const server = installFakeServer();
  const handlers = { onEvent: jest.fn(), onDisconnect: jest.fn(), onUnauthenticated: jest.fn() };
  new LiveSocket({ serverUrl: SERVER_URL, token: 'token', ...handlers }).connect();
  server.sockets[0].onopen();
  server.emit({ type: 'ready' });
  return { server, ...handlers };
}

test('sends the token as its first message', () => {
  expect(connectSocket().server.sockets[0].sentMessages).toEqual(['{"token":"token"}']);
});

test('reconnects after the connection closes', () => {
  const { server } = connectSocket();

  server.sockets[0].close(1006);
  jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

  expect(server.sockets).toHaveLength(2);
});

test('reconnects when the heartbeat stops', () => {
  const { server } = connectSocket();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

  expect(server.sockets).toHaveLength(2);
});

test('keeps the connection while heartbeats arrive', () => {
  const { server } = connectSocket();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  server.emit({ type: 'heartbeat' });
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  expect(server.sockets).toHaveLength(1);
});

test('reports a revoked session and does not reconnect', () => {
  const { server, onUnauthenticated } = connectSocket();

  server.sockets[0].close(LIVE_CLOSE_UNAUTHENTICATED);
  jest.advanceTimersByTime(2 * HEARTBEAT_TIMEOUT_MS);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(server.sockets).toHaveLength(1);
});

test('ignores an event type that it does not know', () => {
  const { server, onEvent } = connectSocket();

  server.emit({ type: 'weather.changed' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'ready' }]]);
});
