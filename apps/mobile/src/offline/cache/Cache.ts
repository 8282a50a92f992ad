import type { Camera } from '@trail-camera/contract/cameras';
import type { Location } from '@trail-camera/contract/locations';
import type { Database, Databases } from '../../platform/database';
import type { QueuedMutation } from '../queue/queuedMutation';
import { JsonTable } from './JsonTable';
import { PictureTable } from './PictureTable';
import { createQueueSchema, migrateCacheSchema } from './schema';

export const MAX_CACHED_PICTURE_COUNT = 3000;

const OWNER_ID_KEY = 'cache.ownerId';

/** The signed-in account's data in SQLite. Change the tables inside `write`, which notifies the screens. */
export class Cache {
  readonly database: Database;
  readonly pictures: PictureTable;
  readonly locations: JsonTable<Location>;
  readonly cameras: JsonTable<Camera>;
  readonly storedValues: JsonTable<unknown>;
  private readonly queueByUserId: JsonTable<QueuedMutation[]>;
  private readonly listeners = new Set<() => void>();
  private readonly changeTrackers = new Set<Set<string>>();
  private revision = 0;

  constructor({ cacheDatabase, queueDatabase }: Databases) {
    migrateCacheSchema(cacheDatabase);
    createQueueSchema(queueDatabase);
    this.database = cacheDatabase;
    this.locations = new JsonTable(cacheDatabase, 'locations');
    this.pictures = new PictureTable(cacheDatabase, this.locations.list());
    this.cameras = new JsonTable(cacheDatabase, 'cameras');
    this.storedValues = new JsonTable(cacheDatabase, 'stored_values');
    this.queueByUserId = new JsonTable(queueDatabase, 'mutation_queues');
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getRevision = (): number => this.revision;

  write<Result>(task: () => Result): Result {
    let result: Result | undefined;
    this.database.withTransactionSync(() => {
      result = task();
      this.pictures.setLocations(this.locations.list());
    });
    this.revision += 1;
    this.listeners.forEach((listener) => listener());
    return result as Result;
  }

  /** A `write` of the entity `id` that takes precedence over the responses now in flight. */
  writeEntity(id: string, task: () => void): void {
    this.changeTrackers.forEach((changedIds) => changedIds.add(id));
    this.write(task);
  }

  /** Runs `request` with the ids that `writeEntity` has changed since its start. */
  async trackChanges<Result>(request: (changedIds: ReadonlySet<string>) => Promise<Result>): Promise<Result> {
    const changedIds = new Set<string>();
    this.changeTrackers.add(changedIds);
    try {
      return await request(changedIds);
    } finally {
      this.changeTrackers.delete(changedIds);
    }
  }

  getOwnerId(): unknown {
    return this.storedValues.find(OWNER_ID_KEY);
  }

  /** Eviction happens only here, so that no row disappears from a list in use. */
  open(ownerId: string): void {
    this.write(() => {
      this.storedValues.upsert(OWNER_ID_KEY, ownerId);
      this.pictures.evict(MAX_CACHED_PICTURE_COUNT);
    });
  }

  /** Deletes everything except the mutation queues. */
  erase(): void {
    this.write(() => {
      this.pictures.evict(0);
      this.pictures.setOverlay([]);
      this.locations.clear();
      this.cameras.clear();
      this.storedValues.clear();
    });
  }

  loadQueue(userId: string): QueuedMutation[] {
    return this.queueByUserId.find(userId) ?? [];
  }

  storeQueue(userId: string, queue: QueuedMutation[]): void {
    this.write(() => {
      if (queue.length > 0) {
        this.queueByUserId.upsert(userId, queue);
      } else {
        this.queueByUserId.delete(userId);
      }
      this.pictures.setOverlay(queue.filter((mutation) => mutation.refusalCode === null));
    });
  }
}
