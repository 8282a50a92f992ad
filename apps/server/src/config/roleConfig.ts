import { X509Certificate } from 'node:crypto';
import { availableParallelism } from 'node:os';
import type { OnnxRecognizerOptions } from '../adapters/recognizer/onnxRecognizer';
import type { SmtpOptions } from '../features/inboundMail';
import type { EnvironmentReader } from './environmentReader';
import {
  createChoiceSchema,
  createFileSchema,
  createIntegerSchema,
  createListSchema,
  portSchema,
  privateKeyFileSchema,
  textSchema,
} from './valueSchemas';

export type RoleConfig = {
  /** Without the `api` role, only the health routes are served here. */
  http: { host: string; port: number };
  hasApiRole: boolean;
  smtp?: SmtpOptions;
  worker?: { recognizer: OnnxRecognizerOptions & { processCount: number }; lockTimeoutMs?: number };
};

const ROLES = ['api', 'smtp', 'worker'] as const;
const DEFAULT_MANIFEST_PATH = 'apps/server/production-models.json';
// A second process lets one picture be decoded while another is in the model, for twice the memory.
// With fewer cores it would slow requests down during a burst.
const DEFAULT_PROCESS_COUNT = availableParallelism() >= 4 ? 2 : 1;

const certificateFileSchema = createFileSchema('PEM certificate', (content) => {
  new X509Certificate(content);
  return content;
});

function readSmtpOptions({ has, read, readSecret }: EnvironmentReader): SmtpOptions {
  const portsSchema = createListSchema(portSchema);
  const hasTls = ['SMTP_TLS_KEY_FILE', 'SMTP_TLS_CERTIFICATE_FILE', 'SMTP_TLS_PORTS'].some(has);
  return {
    host: read('SMTP_HOST', textSchema.default('0.0.0.0')),
    ports: read('SMTP_PORTS', portsSchema.default([25, 587])),
    tls: hasTls
      ? {
          key: readSecret('SMTP_TLS_KEY_FILE', privateKeyFileSchema),
          cert: read('SMTP_TLS_CERTIFICATE_FILE', certificateFileSchema),
          implicitTlsPorts: read('SMTP_TLS_PORTS', portsSchema.default([465])),
        }
      : undefined,
  };
}

function readWorkerOptions({ read }: EnvironmentReader): RoleConfig['worker'] {
  const countSchema = createIntegerSchema(1, 64);
  return {
    recognizer: {
      manifestPath: read('MODEL_MANIFEST', textSchema.default(DEFAULT_MANIFEST_PATH)),
      modelDirectory: read('MODEL_DIRECTORY', textSchema),
      processCount: read('RECOGNIZER_PROCESS_COUNT', countSchema.default(DEFAULT_PROCESS_COUNT)),
      threadCount: read('RECOGNIZER_THREAD_COUNT', countSchema.optional()),
    },
    lockTimeoutMs: read('JOB_LOCK_TIMEOUT_MS', createIntegerSchema(1000, 3_600_000).optional()),
  };
}

export function readRoleConfig(reader: EnvironmentReader): RoleConfig {
  const { read } = reader;
  const roles = new Set(read('ROLES', createListSchema(createChoiceSchema(ROLES)).default([...ROLES])));
  return {
    http: {
      host: read('HTTP_HOST', textSchema.default('127.0.0.1')),
      port: read('HTTP_PORT', portSchema.default(3000)),
    },
    hasApiRole: roles.has('api'),
    smtp: roles.has('smtp') ? readSmtpOptions(reader) : undefined,
    worker: roles.has('worker') ? readWorkerOptions(reader) : undefined,
  };
}
