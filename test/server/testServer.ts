import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDevSettings } from '@trail-camera/dev/devSettings';
import { createFakeClock } from '@trail-camera/dev/standIns/fakeClock';
import { createFakeDeviceGateway } from '@trail-camera/dev/standIns/fakeDeviceGateway';
import { createFakeLinkDownloader } from '@trail-camera/dev/standIns/fakeLinkDownloader';
import { createFakeMailSender } from '@trail-camera/dev/standIns/fakeMailSender';
import { createFakePushSender } from '@trail-camera/dev/standIns/fakePushSender';
import { createFakeRecognizer } from '@trail-camera/dev/standIns/fakeRecognizer';
import { createDiskFileStore } from '@trail-camera/server/adapters/fileStore/diskFileStore';
import { createApp } from '@trail-camera/server/app';
import { connectDatabase } from '@trail-camera/server/database/connection';
import type { Dependencies } from '@trail-camera/server/dependencies';
import { type SmtpOptions, startSmtpServer } from '@trail-camera/server/features/inboundMail';
import { startWorker } from '@trail-camera/server/jobs/startWorker';
import type { Settings } from '@trail-camera/server/settings';
import { pino } from 'pino';
import { registerCleanup } from './cleanup';
import { findFreePort } from './freePort';
import { createTestDatabase } from './testDatabases';

const HOST = '127.0.0.1';

export type TestServerOptions = Partial<Omit<Dependencies, 'settings' | 'clock'>> & {
  settings?: Partial<Settings>;
  smtpTls?: SmtpOptions['tls'];
};

/**
 * Starts API and SMTP server on loopback with a database and file store of their own, until the test ends.
 * Jobs wait for `runPendingJobs` or `startTestWorker`. Set TEST_LOG_LEVEL to see the server's log.
 */
export async function createTestServer({ settings, smtpTls, ...overrides }: TestServerOptions = {}) {
  const { databaseUrl, drop } = await createTestDatabase();
  registerCleanup(drop);
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'trail-camera-test-'));
  registerCleanup(() => rm(fileDirectory, { recursive: true, force: true, maxRetries: 3 }));
  const logger = overrides.logger ?? pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' });
  const connection = connectDatabase(databaseUrl, logger);
  registerCleanup(() => connection.pool.end());

  const [apiPort, smtpPort] = await Promise.all([findFreePort(), findFreePort()]);
  const url = `http://${HOST}:${apiPort}`;
  const dependencies = {
    ...connection,
    logger,
    settings: { ...createDevSettings({ publicUrl: url, smtpHost: HOST, smtpPort }), ...settings },
    clock: createFakeClock(),
    fileStore: createDiskFileStore(fileDirectory),
    speciesRecognizer: createFakeRecognizer(),
    pushSender: createFakePushSender(),
    mailSender: createFakeMailSender(),
    linkDownloader: createFakeLinkDownloader(),
    deviceGateway: createFakeDeviceGateway(),
    ...overrides,
  };

  const app = await createApp(dependencies);
  await app.api.listen({ host: HOST, port: apiPort });
  registerCleanup(() => {
    app.api.server.closeAllConnections();
    return app.api.close();
  });
  const smtpServer = await startSmtpServer(dependencies, { host: HOST, ports: [smtpPort], tls: smtpTls });
  registerCleanup(() => smtpServer.stop());
  return { ...dependencies, ...app, url, smtpPort, databaseUrl, fileDirectory };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/** Runs jobs in the background as production does. Sweeps still wait for `runSweeps`. */
export async function startTestWorker(server: TestServer) {
  const worker = await startWorker(
    server,
    { jobHandlers: server.jobHandlers, sweeps: [] },
    { recognitionConcurrency: 1 },
  );
  registerCleanup(() => worker.stop());
}
