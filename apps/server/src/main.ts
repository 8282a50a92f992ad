import { setTimeout } from 'node:timers/promises';
import { type Logger, pino } from 'pino';
import sharp from 'sharp';
import { ConfigError } from './config/environmentReader';
import { type Config, loadConfig } from './config/loadConfig';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { startAdapters } from './process/startAdapters';
import { startRoles } from './process/startRoles';

// Below the 30 seconds after which common service managers kill. Unfinished jobs run again.
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function prepareDatabase({ databaseUrl }: Config, logger: Logger): Promise<void> {
  const connection = connectDatabase(databaseUrl, logger);
  try {
    await migrateDatabase({ ...connection, logger });
  } catch (error) {
    throw new Error('the database named by DATABASE_URL could not be migrated', { cause: error });
  } finally {
    await connection.pool.end();
  }
}

function warnAboutDisabledFeatures({ adapters, roles }: Config, logger: Logger): void {
  if (!adapters.push.apns) {
    logger.warn('APNS_KEY_FILE is not set: iPhones receive no push');
  }
  if (!adapters.push.fcm) {
    logger.warn('FCM_SERVICE_ACCOUNT_FILE is not set: Android phones receive no push');
  }
  if (roles.smtp && !roles.smtp.tls) {
    logger.warn('SMTP_TLS_CERTIFICATE_FILE is not set: mail and camera logins arrive unencrypted');
  }
}

async function runServer(logger: Logger): Promise<void> {
  const config = loadConfig(process.env);
  logger.level = config.logLevel;
  const { adapters, stop: stopAdapters } = await startAdapters(config);
  await prepareDatabase(config, logger);
  const roles = await startRoles(config, adapters, logger);
  warnAboutDisabledFeatures(config, logger);
  logger.info('server started');

  // The listeners stay, because npm forwards a signal that the terminal has already sent.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info('server stopping');
  const hasStopped = await Promise.race([
    roles.stop().then(() => true),
    setTimeout(SHUTDOWN_TIMEOUT_MS, false),
  ]);
  await stopAdapters();
  logger.info({ hasUnfinishedWork: !hasStopped }, 'server stopped');
}

// No image is decoded twice at the same size, so the cache would only hold memory.
sharp.cache(false);

const logger = pino();

runServer(logger).then(
  () => process.exit(0),
  (error: Error) => {
    if (error instanceof ConfigError) {
      console.error(error.message);
    } else {
      logger.fatal({ err: error }, error.message);
    }
    process.exit(1);
  },
);
