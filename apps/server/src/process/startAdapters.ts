import { randomUUID } from 'node:crypto';
import { systemClock } from '../adapters/clock';
import { createHttpDeviceGateway } from '../adapters/deviceGateway/httpDeviceGateway';
import { createDiskFileStore } from '../adapters/fileStore/diskFileStore';
import type { FileStore } from '../adapters/fileStore/fileStore';
import { createS3FileStore } from '../adapters/fileStore/s3FileStore';
import { createHttpsLinkDownloader } from '../adapters/linkDownloader/httpsLinkDownloader';
import { createSmtpMailSender } from '../adapters/mail/smtpMailSender';
import { createPushSender } from '../adapters/push/createPushSender';
import { type OnnxRecognizer, startOnnxRecognizer } from '../adapters/recognizer/onnxRecognizer';
import type { AdapterConfig } from '../config/adapterConfig';
import type { Config } from '../config/loadConfig';
import type { AllDependencies } from '../dependencies';

export type Adapters = Omit<AllDependencies, 'settings' | 'logger' | 'database' | 'pool'>;

// Only jobs call the recognizer, so other roles need neither the model files nor their memory.
const DISABLED_RECOGNIZER: OnnxRecognizer = {
  recognizeSpecies: () => Promise.reject(new Error('recognition requires "worker" in ROLES')),
  stop: () => {},
};

/** Rejects if the store is not writable, so that wrong credentials show at start-up and not at the first mail. */
async function openFileStore(options: AdapterConfig['fileStore']): Promise<FileStore> {
  const fileStore =
    'directory' in options ? createDiskFileStore(options.directory) : createS3FileStore(options);
  const probeKey = `probes/${randomUUID()}`;
  try {
    await fileStore.writeFile(probeKey, Buffer.alloc(0));
    await fileStore.deleteFile(probeKey);
  } catch (error) {
    throw new Error('the file store named by FILE_DIRECTORY or S3_BUCKET is not writable', { cause: error });
  }
  return fileStore;
}

export async function startAdapters(config: Config): Promise<{ adapters: Adapters; stop(): Promise<void> }> {
  const { worker } = config.roles;
  const fileStore = await openFileStore(config.adapters.fileStore);
  const speciesRecognizer = worker ? await startOnnxRecognizer(worker.recognizer) : DISABLED_RECOGNIZER;
  const pushSender = createPushSender(config.adapters.push);
  return {
    adapters: {
      clock: systemClock,
      fileStore,
      speciesRecognizer,
      pushSender,
      mailSender: createSmtpMailSender(config.adapters.mail),
      linkDownloader: createHttpsLinkDownloader(config.adapters.linkHosts),
      deviceGateway: createHttpDeviceGateway(config.adapters.deviceBackend),
    },
    stop: async () => {
      speciesRecognizer.stop();
      await pushSender.close();
    },
  };
}
