import { EventEmitter } from 'node:events';
import type { WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';

export function getPoolChannel(poolName: string): string {
  return `${poolName}_jobs`;
}

/**
 * graphile-worker wakes every runner for every new job, and each then scans the whole backlog in vain.
 * A runner with these events wakes only for its own pool's jobs. It still polls for retries and delayed jobs.
 */
export function createPoolEvents(poolName: string, logger: Logger): WorkerEvents {
  const channel = getPoolChannel(poolName);
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client }) => {
    // By then the runner has subscribed to its default channel.
    client.once('drain', () => {
      client
        .query(`listen ${channel}; unlisten "jobs:insert"`)
        .catch((error: Error) => logger.warn({ reason: error.message, channel }, 'subscription failed'));
    });
  });
  events.on('pool:listen:notification', ({ message, workerPool }) => {
    if (message.channel === channel) {
      workerPool.nudge(1);
    }
  });
  return events;
}
