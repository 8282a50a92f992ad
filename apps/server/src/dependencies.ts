import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { DeviceGateway } from './adapters/deviceGateway/deviceGateway';
import type { FileStore } from './adapters/fileStore/fileStore';
import type { LinkDownloader } from './adapters/linkDownloader/linkDownloader';
import type { MailSender } from './adapters/mail/mailSender';
import type { PushSender } from './adapters/push/pushSender';
import type { SpeciesRecognizer } from './adapters/recognizer/speciesRecognizer';
import type { Database } from './database/connection';
import type { Settings } from './settings';

export type AllDependencies = {
  settings: Settings;
  logger: Logger;
  database: Database;
  /** The pool behind `database`, for libraries that take a `pg` pool. */
  pool: Pool;
  clock: Clock;
  fileStore: FileStore;
  speciesRecognizer: SpeciesRecognizer;
  pushSender: PushSender;
  mailSender: MailSender;
  linkDownloader: LinkDownloader;
  deviceGateway: DeviceGateway;
};

/** Names the dependencies that a function uses: `Dependencies<'database' | 'clock'>`. */
export type Dependencies<Name extends keyof AllDependencies = keyof AllDependencies> = Pick<
  AllDependencies,
  Name
>;
