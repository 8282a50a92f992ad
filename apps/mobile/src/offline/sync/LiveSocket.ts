import {
  LIVE_CLOSE_UNAUTHENTICATED,
  LIVE_HEARTBEAT_INTERVAL_MS,
  liveEventSchema,
  type LiveEvent,
} from '@trail-camera/contract/liveEvents';
import { DEFAULT_TIMEOUT_MS } from '../../api/sendRequest';
import { getRetryDelayMs } from './retryDelay';

export const HEARTBEAT_TIMEOUT_MS = LIVE_HEARTBEAT_INTERVAL_MS + DEFAULT_TIMEOUT_MS;

type LiveSocketOptions = {
  serverUrl: string;
  token: string;
  onEvent: (event: LiveEvent) => void;
  /** Called after each lost connection and each failed attempt. */
  onDisconnect: () => void;
  onUnauthenticated: () => void;
};

/** A WebSocket that reconnects, also when a connection goes silent without closing, as mobile ones do. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  /** The heartbeat timeout while `socket` exists, else the reconnect delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveSocketOptions) {}

  /** Replaces the current connection, if there is one. */
  connect(): void {
    this.close();
    const { serverUrl, token, onUnauthenticated } = this.options;
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = ({ code }) => {
      if (code === LIVE_CLOSE_UNAUTHENTICATED) {
        this.close();
        onUnauthenticated();
      } else {
        this.scheduleReconnect();
      }
    };
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), DEFAULT_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private handleMessage(json: string): void {
    this.failureCount = 0;
    this.setTimer(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
    // A newer server may send event types that this app does not know.
    const { data: event } = liveEventSchema.safeParse(JSON.parse(json));
    if (event) {
      this.options.onEvent(event);
    }
  }

  private scheduleReconnect(): void {
    this.close();
    this.failureCount += 1;
    this.setTimer(() => this.connect(), getRetryDelayMs(this.failureCount));
    this.options.onDisconnect();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
