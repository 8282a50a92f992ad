import {
  LIVE_CLOSE_UNAUTHENTICATED,
  LIVE_HEARTBEAT_INTERVAL_MS,
  type LiveEvent,
  liveEventSchema,
} from '@trail-camera/contract/liveEvents';
import pLimit from 'p-limit';
import type { WebSocket } from 'ws';
import type { Subject } from '../../changes/publishChange';
import type { Dependencies } from '../../dependencies';
import { findSession } from '../accounts';
import { createLiveEvent } from './createLiveEvent';

/** Tells the client to reconnect and reload, because it has missed events. */
export const CLOSE_TRY_AGAIN = 1013;

const MAX_BUFFERED_BYTES = 4_000_000;

export type LiveDependencies = Dependencies<'database' | 'pool' | 'settings' | 'clock' | 'logger'>;

/** One authenticated WebSocket. Events are loaded one at a time, so a newer state never precedes an older one. */
export class LiveConnection {
  private readonly runSerially = pLimit(1);
  private readonly waitingSubjectKeys = new Set<string>();

  constructor(
    private readonly dependencies: LiveDependencies,
    private readonly socket: WebSocket,
    private readonly session: { userId: string; token: string },
  ) {
    const heartbeatTimer = setInterval(
      () => this.enqueueSubject({ type: 'session' }),
      LIVE_HEARTBEAT_INTERVAL_MS,
    );
    socket.once('close', () => {
      clearInterval(heartbeatTimer);
      this.runSerially.clearQueue();
    });
  }

  /** A subject that is already waiting is not queued again: it is loaded in its newest state anyway. */
  enqueueSubject(subject: Subject): void {
    const subjectKey = JSON.stringify(subject);
    if (this.waitingSubjectKeys.has(subjectKey)) {
      return;
    }
    this.waitingSubjectKeys.add(subjectKey);
    this.runSerially(() => {
      this.waitingSubjectKeys.delete(subjectKey);
      return this.sendSubject(subject);
    }).catch((error: unknown) => {
      this.dependencies.logger.warn({ err: error }, 'live event failed');
      this.requestReconnect();
    });
  }

  sendEvent(event: LiveEvent): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
      return;
    }
    // Parsing strips the fields that the contract does not name, as it does for HTTP responses.
    this.socket.send(JSON.stringify(liveEventSchema.parse(event)));
  }

  requestReconnect(): void {
    this.socket.close(CLOSE_TRY_AGAIN);
  }

  private async sendSubject(subject: Subject): Promise<void> {
    if (subject.type !== 'session') {
      this.sendEvent(await createLiveEvent(this.dependencies, this.session.userId, subject));
    } else if (await findSession(this.dependencies, this.session.token)) {
      this.sendEvent({ type: 'heartbeat' });
    } else {
      this.socket.close(LIVE_CLOSE_UNAUTHENTICATED);
    }
  }
}
