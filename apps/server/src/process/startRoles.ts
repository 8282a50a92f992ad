import type { Logger } from 'pino';
import type { Config } from '../config/loadConfig';
import type { RoleConfig } from '../config/roleConfig';
import { connectDatabase } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { registerHealthRoutes } from '../features/health';
import { startSmtpServer } from '../features/inboundMail';
import { createApi } from '../http/createApi';
import { type RunningService, startServer } from '../startServer';
import type { Adapters } from './startAdapters';

type StartRole = (dependencies: Dependencies) => Promise<RunningService>;

async function startHealthServer(
  dependencies: Dependencies,
  address: RoleConfig['http'],
): Promise<RunningService> {
  const api = await createApi(dependencies, async () => undefined);
  registerHealthRoutes(api, dependencies);
  await api.listen(address);
  return { stop: () => api.close() };
}

/** HTTP comes last, so that `/ready` answers only when every role runs. */
function listRoleStarters({ http, hasApiRole, smtp, worker }: RoleConfig): StartRole[] {
  const starters: StartRole[] = [];
  if (worker) {
    const options = {
      recognitionConcurrency: worker.recognizer.processCount + 1,
      lockTimeoutMs: worker.lockTimeoutMs,
    };
    starters.push((dependencies) => startServer(dependencies, { worker: options }));
  }
  if (smtp) {
    starters.push((dependencies) => startSmtpServer(dependencies, smtp));
  }
  starters.push((dependencies) =>
    hasApiRole ? startServer(dependencies, { api: http }) : startHealthServer(dependencies, http),
  );
  return starters;
}

/** Each role has its own connection pool, so that a request never queues behind a burst of mail or jobs. */
export async function startRoles(
  config: Config,
  adapters: Adapters,
  logger: Logger,
): Promise<RunningService> {
  const stopFunctions: (() => Promise<void>)[] = [];
  for (const startRole of listRoleStarters(config.roles)) {
    const connection = connectDatabase(config.databaseUrl, logger);
    const service = await startRole({ ...adapters, ...connection, settings: config.settings, logger });
    stopFunctions.push(() => service.stop().finally(() => connection.pool.end()));
  }
  return {
    stop: async () => {
      await Promise.all(stopFunctions.map((stopRole) => stopRole()));
    },
  };
}
