import type { LevelWithSilent } from 'pino';
import type { Settings } from '../settings';
import { type AdapterConfig, readAdapterConfig } from './adapterConfig';
import { type Environment, type EnvironmentReader, readEnvironment } from './environmentReader';
import { readRoleConfig, type RoleConfig } from './roleConfig';
import {
  addressRangeSchema,
  createChoiceSchema,
  createListSchema,
  createUrlSchema,
  hostnameSchema,
  originSchema,
  portSchema,
  secretSchema,
  textSchema,
} from './valueSchemas';

export type Config = {
  databaseUrl: string;
  logLevel: LevelWithSilent;
  settings: Settings;
  adapters: AdapterConfig;
  roles: RoleConfig;
};

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const fingerprintSchema = textSchema
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints such as 14:6D:...:E5');

function readAppLinks({ has, read }: EnvironmentReader): Settings['appLinks'] {
  const appId = read('APP_ID', textSchema);
  return {
    iosAppIds: has('APPLE_TEAM_ID') ? [`${read('APPLE_TEAM_ID', textSchema)}.${appId}`] : [],
    androidPackageName: appId,
    androidCertificateFingerprints: read(
      'ANDROID_CERTIFICATE_FINGERPRINTS',
      createListSchema(fingerprintSchema).default([]),
    ),
  };
}

function readSettings(reader: EnvironmentReader): Settings {
  const { read, readSecret } = reader;
  const inboundDomain = read('INBOUND_DOMAIN', hostnameSchema);
  return {
    publicUrl: read('PUBLIC_URL', originSchema),
    signingSecret: readSecret('SIGNING_SECRET', secretSchema),
    inboundDomain,
    advertisedSmtp: {
      host: read('PUBLIC_SMTP_HOST', hostnameSchema.optional()) ?? inboundDomain,
      port: read('PUBLIC_SMTP_PORT', portSchema.default(587)),
    },
    deviceWebhookSecret: readSecret('DEVICE_WEBHOOK_SECRET', secretSchema),
    appLinks: readAppLinks(reader),
    corsOrigins: read('CORS_ORIGINS', createListSchema(originSchema).default([])),
    trustedProxies: read(
      'TRUSTED_PROXIES',
      createListSchema(addressRangeSchema).default(['127.0.0.1', '::1']),
    ),
  };
}

/** Throws a `ConfigError` that names every missing or invalid variable. */
export function loadConfig(environment: Environment): Config {
  return readEnvironment(environment, (reader) => ({
    databaseUrl: reader.readSecret('DATABASE_URL', createUrlSchema('postgres', 'postgresql')),
    logLevel: reader.read('LOG_LEVEL', createChoiceSchema(LOG_LEVELS).default('info')),
    settings: readSettings(reader),
    adapters: readAdapterConfig(reader),
    roles: readRoleConfig(reader),
  }));
}
