import { systemClock } from '@trail-camera/server/adapters/clock';
import { createDiskFileStore } from '@trail-camera/server/adapters/fileStore/diskFileStore';
import { connectDatabase } from '@trail-camera/server/database/connection';
import { migrateDatabase } from '@trail-camera/server/database/migrateDatabase';
import { type RunningService, startServer } from '@trail-camera/server/startServer';
import { pino } from 'pino';
import { generate as generateCertificate } from 'selfsigned';
import { createDevSettings } from '../devSettings';
import { startDeviceBackend } from '../deviceBackend/startDeviceBackend';
import { DEMO_OWNER_EMAIL, DEMO_PARTNER_EMAIL, DEMO_PASSWORD } from '../seed/huntingGround';
import { seedDemo } from '../seed/seedDemo';
import { createSimulator } from '../simulator/createSimulator';
import { createFakeLinkDownloader } from '../standIns/fakeLinkDownloader';
import { createFakeMailSender } from '../standIns/fakeMailSender';
import { createFakePushSender } from '../standIns/fakePushSender';
import { addDevDevices } from './devDevices';
import type { DevOptions } from './devOptions';
import { startDevRecognizer } from './devRecognizer';
import { markSeedFinished, prepareDevStorage } from './devStorage';
import { requireFreePorts } from './requireFreePorts';
import { startMetro } from './startMetro';

function printOverview({ publicHost, ports }: DevOptions, recognizerDescription: string): void {
  console.log(`
Trail Camera Photo is running. Ctrl-C stops it.

  App preview   http://${publicHost}:${ports.preview} (the first visit compiles the app)
  Sign in       ${DEMO_OWNER_EMAIL} or ${DEMO_PARTNER_EMAIL}, password ${DEMO_PASSWORD}
  Simulator     http://${publicHost}:${ports.simulator}
  API           http://${publicHost}:${ports.api}
  SMTP          ${publicHost}:${ports.smtp} (plain and STARTTLS), ${ports.smtpImplicitTls} (implicit TLS)
  Metro (phone) http://${publicHost}:${ports.metro}
  Recognizer    ${recognizerDescription}
`);
}

/** Starts the server with its stand-ins, the simulator page and both Metro servers. */
export async function startDevEnvironment(options: DevOptions): Promise<RunningService> {
  const { listenHost, publicHost, ports } = options;
  await requireFreePorts(listenHost, ports);
  const storage = await prepareDevStorage(options.shouldReset);
  const recognizer = await startDevRecognizer(options.models);

  const apiUrl = `http://${publicHost}:${ports.api}`;
  const previewUrl = `http://${publicHost}:${ports.preview}`;
  const corsOrigins = [publicHost, '127.0.0.1', 'localhost'].map((host) => `http://${host}:${ports.preview}`);
  const settings = createDevSettings({
    publicUrl: apiUrl,
    smtpHost: publicHost,
    smtpPort: ports.smtp,
    corsOrigins,
  });
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'warn' });
  const deviceBackend = await startDeviceBackend({
    getWebhook: () => ({ apiUrl, secret: settings.deviceWebhookSecret }),
  });
  const dependencies = {
    ...connectDatabase(storage.databaseUrl, logger),
    settings,
    logger,
    clock: systemClock,
    fileStore: createDiskFileStore(storage.fileDirectory),
    speciesRecognizer: recognizer.speciesRecognizer,
    pushSender: createFakePushSender(),
    mailSender: createFakeMailSender(),
    linkDownloader: createFakeLinkDownloader(),
    deviceGateway: deviceBackend.gateway,
  };

  const metro = startMetro(options, {
    apiUrl,
    mapStyleUrl: `http://${publicHost}:${ports.simulator}/map/style.json`,
  });
  await migrateDatabase(dependencies);
  if (storage.needsSeed) {
    console.log('Seeding the demo hunting ground …');
    await seedDemo(dependencies);
    await markSeedFinished();
  }
  await addDevDevices(dependencies.database, deviceBackend);

  const { private: key, cert } = await generateCertificate([{ name: 'commonName', value: publicHost }], {
    algorithm: 'sha256',
  });
  const server = await startServer(dependencies, {
    api: { host: listenHost, port: ports.api },
    smtp: {
      host: listenHost,
      ports: [ports.smtp],
      tls: { key, cert, implicitTlsPorts: [ports.smtpImplicitTls] },
    },
    worker: { recognitionConcurrency: 1 },
  });
  const simulator = await createSimulator({ ...dependencies, deviceBackend, previewUrl });
  await simulator.listen({ host: listenHost, port: ports.simulator });
  await metro.waitUntilReady();
  printOverview(options, recognizer.description);

  return {
    async stop() {
      await Promise.all([simulator.close(), server.stop(), deviceBackend.stop()]);
      await dependencies.pool.end();
    },
  };
}
