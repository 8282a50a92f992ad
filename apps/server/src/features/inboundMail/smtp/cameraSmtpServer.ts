import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/**
 * Some cameras send EHLO without waiting for the greeting, and smtp-server has no option to allow that.
 * This server leaves a client's input unread until it has greeted.
 */
export class CameraSmtpServer extends SMTPServer {
  private readonly pausedSocketById = new Map<string, Socket>();

  constructor(options: SMTPServerOptions) {
    super(options);
    // Emitted in the same tick as the greeting.
    this.on('connect', ({ id }) => this.pausedSocketById.get(id)?.resume());
  }

  override connect(socket: Socket, options?: Parameters<SMTPServer['connect']>[1]): void {
    const id = options?.id ?? randomUUID();
    super.connect(socket, { ...options, id });
    this.pausedSocketById.set(id, socket.pause());
    socket.once('close', () => this.pausedSocketById.delete(id));
  }
}
