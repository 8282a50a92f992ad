import { once } from 'node:events';
import { LIVE_CLOSE_UNAUTHENTICATED, liveAuthenticationSchema } from '@trail-camera/contract/liveEvents';
import type { WebSocket } from 'ws';
import type { Api } from '../../http/api';
import { findSession } from '../accounts';
import { ChangeDispatcher } from './changeDispatcher';
import { CLOSE_TRY_AGAIN, LiveConnection, type LiveDependencies } from './liveConnection';

const AUTHENTICATION_TIMEOUT_MS = 10_000;

async function receiveToken(socket: WebSocket): Promise<string> {
  const [message] = (await once(socket, 'message', {
    signal: AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS),
  })) as [Buffer];
  return liveAuthenticationSchema.parse(JSON.parse(message.toString())).token;
}

async function acceptSocket(
  dependencies: LiveDependencies,
  dispatcher: ChangeDispatcher,
  socket: WebSocket,
): Promise<void> {
  const token = await receiveToken(socket);
  await dispatcher.ensureSubscription();
  const session = await findSession(dependencies, token);
  if (!session || socket.readyState !== socket.OPEN) {
    socket.close(LIVE_CLOSE_UNAUTHENTICATED);
    return;
  }
  const connection = new LiveConnection(dependencies, socket, { userId: session.userId, token });
  dispatcher.addConnection(session.userId, connection);
  socket.once('close', () => dispatcher.removeConnection(session.userId, connection));
  connection.sendEvent({ type: 'ready' });
}

export function registerLiveRoutes(api: Api, dependencies: LiveDependencies): void {
  const dispatcher = new ChangeDispatcher(dependencies);
  api.addHook('onClose', () => dispatcher.stop());

  // Public at the HTTP level: the session token is the socket's first message.
  api.get('/api/live', { websocket: true, config: { isPublic: true } }, (socket, request) => {
    acceptSocket(dependencies, dispatcher, socket).catch((error: unknown) => {
      // Only the error's name is logged, because a parse error quotes the message with its token.
      request.log.info({ errorName: (error as Error).name }, 'live connection refused');
      socket.close(CLOSE_TRY_AGAIN);
    });
  });
}
