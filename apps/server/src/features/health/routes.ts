import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';

const PROBE_TIMEOUT_MS = 3000;

// Load balancers ask every few seconds, which would fill the log.
const PROBE_ROUTE_OPTIONS = { config: { isPublic: true }, logLevel: 'warn' } as const;

const healthSchema = { response: { 200: z.object({ isAlive: z.literal(true) }) } };

const readinessResponseSchema = z.object({
  isDatabaseReachable: z.boolean(),
  isFileStoreReachable: z.boolean(),
});
const readinessSchema = { response: { 200: readinessResponseSchema, 503: readinessResponseSchema } };

function checkProbe(probe: Promise<unknown>): Promise<boolean> {
  const hasSucceeded = probe.then(
    () => true,
    () => false,
  );
  return Promise.race([hasSucceeded, setTimeout(PROBE_TIMEOUT_MS, false, { ref: false })]);
}

export function registerHealthRoutes(
  api: Api,
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
): void {
  api.get('/health', { ...PROBE_ROUTE_OPTIONS, schema: healthSchema }, () => ({ isAlive: true as const }));

  api.get('/ready', { ...PROBE_ROUTE_OPTIONS, schema: readinessSchema }, async (_request, reply) => {
    const [isDatabaseReachable, isFileStoreReachable] = await Promise.all([
      checkProbe(sql`select 1`.execute(database)),
      checkProbe(fileStore.getFileSize('probes/readiness')),
    ]);
    const statusCode = isDatabaseReachable && isFileStoreReachable ? 200 : 503;
    return reply.code(statusCode).send({ isDatabaseReachable, isFileStoreReachable });
  });
}
