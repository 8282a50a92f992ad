import { Logger as WorkerLogger } from 'graphile-worker';
import type { Level, Logger } from 'pino';

// graphile-worker reports every finished job at level "info".
const LEVEL_BY_WORKER_LEVEL: Record<string, Level> = { error: 'error', warning: 'warn' };

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level, message) => {
    logger[LEVEL_BY_WORKER_LEVEL[level] ?? 'debug'](scope, message);
  });
}
