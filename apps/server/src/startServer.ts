import { createApp } from './app';
import type { Dependencies } from './dependencies';
import { type SmtpOptions, startSmtpServer } from './features/inboundMail';
import { startWorker, type WorkerOptions } from './jobs/startWorker';

/** A role without options does not run in this process. */
export type Roles = { api?: { host: string; port: number }; smtp?: SmtpOptions; worker?: WorkerOptions };

export type RunningService = { stop(): Promise<void> };

/** Starts `roles` on a migrated database. `stop` lets running requests, mails and jobs finish. */
export async function startServer(dependencies: Dependencies, roles: Roles): Promise<RunningService> {
  const app = await createApp(dependencies);
  const services: RunningService[] = [{ stop: () => app.api.close() }];
  if (roles.api) {
    await app.api.listen(roles.api);
  }
  if (roles.smtp) {
    services.push(await startSmtpServer(dependencies, roles.smtp));
  }
  if (roles.worker) {
    services.push(await startWorker(dependencies, app, roles.worker));
  }
  return {
    stop: async () => {
      await Promise.all(services.map((service) => service.stop()));
    },
  };
}
