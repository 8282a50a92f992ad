import { z } from 'zod';
import type { HttpDeviceGatewayOptions } from '../adapters/deviceGateway/httpDeviceGateway';
import type { S3Options } from '../adapters/fileStore/s3FileStore';
import { DEFAULT_LINK_HOSTS } from '../adapters/linkDownloader/httpsLinkDownloader';
import type { SmtpMailOptions } from '../adapters/mail/smtpMailSender';
import type { ApnsOptions } from '../adapters/push/apnsSender';
import type { PushOptions } from '../adapters/push/createPushSender';
import type { FcmOptions } from '../adapters/push/fcmSender';
import type { EnvironmentReader } from './environmentReader';
import {
  createFileSchema,
  createListSchema,
  createUrlSchema,
  httpUrlSchema,
  privateKeyFileSchema,
  textSchema,
} from './valueSchemas';

export type AdapterConfig = {
  fileStore: { directory: string } | S3Options;
  mail: SmtpMailOptions;
  push: PushOptions;
  deviceBackend: HttpDeviceGatewayOptions;
  linkHosts: string[];
};

const serviceAccountSchema = z
  .object({ token_uri: z.url(), project_id: z.string(), client_email: z.string(), private_key: z.string() })
  .transform((account) => ({
    tokenUrl: account.token_uri,
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: account.private_key,
  }));

const serviceAccountFileSchema = createFileSchema('service account key in JSON', (content) =>
  serviceAccountSchema.parse(JSON.parse(content)),
);

function readS3Options({ read, readSecret }: EnvironmentReader): S3Options {
  return {
    endpoint: read('S3_ENDPOINT', httpUrlSchema),
    region: read('S3_REGION', textSchema.default('us-east-1')),
    bucket: read('S3_BUCKET', textSchema),
    accessKeyId: read('S3_ACCESS_KEY_ID', textSchema),
    secretAccessKey: readSecret('S3_SECRET_ACCESS_KEY', textSchema),
  };
}

function readApnsOptions({ read, readSecret }: EnvironmentReader): ApnsOptions {
  return {
    url: read('APNS_URL', createUrlSchema('https').default('https://api.push.apple.com')),
    // Key files are read as secrets, because the key itself is easily pasted in place of its path.
    key: readSecret('APNS_KEY_FILE', privateKeyFileSchema),
    keyId: read('APNS_KEY_ID', textSchema),
    teamId: read('APPLE_TEAM_ID', textSchema),
    bundleId: read('APP_ID', textSchema),
  };
}

function readFcmOptions({ read, readSecret }: EnvironmentReader): FcmOptions {
  return {
    url: read('FCM_URL', httpUrlSchema.default('https://fcm.googleapis.com')),
    ...readSecret('FCM_SERVICE_ACCOUNT_FILE', serviceAccountFileSchema),
  };
}

export function readAdapterConfig(reader: EnvironmentReader): AdapterConfig {
  const { has, read, readSecret } = reader;
  return {
    fileStore:
      has('S3_ENDPOINT') || has('S3_BUCKET')
        ? readS3Options(reader)
        : { directory: read('FILE_DIRECTORY', textSchema) },
    mail: {
      url: readSecret('MAIL_RELAY_URL', createUrlSchema('smtps', 'smtp')),
      from: read('MAIL_FROM', textSchema.includes('@', 'must contain an e-mail address')),
    },
    push: {
      apns: has('APNS_KEY_FILE') || has('APNS_KEY_ID') ? readApnsOptions(reader) : undefined,
      fcm: has('FCM_SERVICE_ACCOUNT_FILE') ? readFcmOptions(reader) : undefined,
    },
    deviceBackend: {
      url: read('DEVICE_BACKEND_URL', httpUrlSchema),
      token: readSecret('DEVICE_BACKEND_TOKEN', textSchema),
    },
    linkHosts: read(
      'PICTURE_LINK_HOSTS',
      createListSchema(textSchema.toLowerCase()).default([...DEFAULT_LINK_HOSTS]),
    ),
  };
}
