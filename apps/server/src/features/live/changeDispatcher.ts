import { type ChangeSubscription, listenForChanges } from '../../changes/listenForChanges';
import type { Change } from '../../changes/publishChange';
import { listMembers } from '../access';
import type { LiveConnection, LiveDependencies } from './liveConnection';

/** Passes each change in the database to the connections of its audience in this process. */
export class ChangeDispatcher {
  private readonly connectionsByUserId = new Map<string, Set<LiveConnection>>();
  private subscription: Promise<ChangeSubscription> | undefined;

  constructor(private readonly dependencies: LiveDependencies) {}

  /** Resolves once changes are received. The first call, and the first after a disconnect, subscribes. */
  async ensureSubscription(): Promise<void> {
    this.subscription ??= listenForChanges(this.dependencies.pool, {
      onChange: (change) => {
        this.dispatchChange(change).catch((error: unknown) => {
          this.dependencies.logger.warn({ err: error }, 'dispatching a change failed');
          this.requestReconnects();
        });
      },
      onDisconnect: () => {
        void this.stop();
        this.requestReconnects();
      },
    }).catch((error: unknown) => {
      this.subscription = undefined;
      throw error;
    });
    await this.subscription;
  }

  addConnection(userId: string, connection: LiveConnection): void {
    const connections = this.connectionsByUserId.get(userId) ?? new Set();
    this.connectionsByUserId.set(userId, connections.add(connection));
  }

  removeConnection(userId: string, connection: LiveConnection): void {
    const connections = this.connectionsByUserId.get(userId);
    connections?.delete(connection);
    if (connections?.size === 0) {
      this.connectionsByUserId.delete(userId);
    }
  }

  async stop(): Promise<void> {
    const { subscription } = this;
    this.subscription = undefined;
    (await subscription)?.stop();
  }

  private async dispatchChange({ audience, subjects }: Change): Promise<void> {
    if (this.connectionsByUserId.size === 0) {
      return;
    }
    const recipients =
      'userId' in audience ? [audience] : await listMembers(this.dependencies.database, audience.locationId);
    const connections = recipients.flatMap(({ userId }) => [...(this.connectionsByUserId.get(userId) ?? [])]);
    for (const connection of connections) {
      subjects.forEach((subject) => connection.enqueueSubject(subject));
    }
  }

  private requestReconnects(): void {
    for (const connections of this.connectionsByUserId.values()) {
      connections.forEach((connection) => connection.requestReconnect());
    }
  }
}
