import { once } from 'node:events';
import { MAX_MESSAGE_BYTES } from '@trail-camera/contract/messageLog';
import type { Logger } from 'pino';
import type { SMTPServerOptions } from 'smtp-server';
import type { Dependencies } from '../../../dependencies';
import { authenticateCamera } from './authenticateCamera';
import { CameraSmtpServer } from './cameraSmtpServer';
import { createConnectionLimit } from './connectionLimit';
import { receiveMessage } from './receiveMessage';
import { checkRecipient } from './recipients';
import { SmtpError } from './smtpError';

export type SmtpOptions = {
  host: string;
  /** Ports that start without TLS, and offer STARTTLS if `tls` is set. */
  ports: number[];
  tls?: { key: string; cert: string; implicitTlsPorts: number[] };
};

const MAX_CLIENT_COUNT_PER_PORT = 1000;
const MAX_RECIPIENT_COUNT = 20;
// A camera at the edge of mobile coverage can stall for minutes within one upload.
const SOCKET_TIMEOUT_MS = 5 * 60_000;
const CLOSE_TIMEOUT_MS = 5000;

/** Passes the outcome of `promise` to `callback`. An unexpected failure becomes temporary, so the sender retries. */
function sendReply<Result>(
  logger: Logger,
  promise: Promise<Result>,
  callback: (error: Error | null, result?: Result) => void,
): void {
  promise.then(
    (result) => callback(null, result),
    (error: unknown) => {
      if (error instanceof SmtpError) {
        callback(error);
        return;
      }
      logger.error({ err: error }, 'SMTP command failed');
      callback(new SmtpError(451, 'temporary failure, try again later'));
    },
  );
}

function createServerOptions(dependencies: Dependencies, tls: SmtpOptions['tls']): SMTPServerOptions {
  const { logger, settings } = dependencies;
  return {
    name: settings.advertisedSmtp.host,
    key: tls?.key,
    cert: tls?.cert,
    disabledCommands: tls ? [] : ['STARTTLS'],
    logger: false,
    size: MAX_MESSAGE_BYTES,
    maxClients: MAX_CLIENT_COUNT_PER_PORT,
    maxRecipients: MAX_RECIPIENT_COUNT,
    socketTimeout: SOCKET_TIMEOUT_MS,
    closeTimeout: CLOSE_TIMEOUT_MS,
    // Mail providers deliver without a login, and many cameras log in without TLS.
    authOptional: true,
    allowInsecureAuth: true,
    lenientAddressParsing: true,
    greetingDelay: 0,
    disableReverseLookup: true,
    onAuth: (login, session, callback) =>
      sendReply(logger, authenticateCamera(dependencies, login, session.remoteAddress), callback),
    onRcptTo: ({ address }, session, callback) =>
      sendReply(logger, checkRecipient(dependencies, address, session), callback),
    onData: (stream, session, callback) =>
      sendReply(logger, receiveMessage(dependencies, stream, session), (error) => callback(error)),
  };
}

export async function startSmtpServer(
  dependencies: Dependencies,
  { host, ports, tls }: SmtpOptions,
): Promise<{ stop(): Promise<void> }> {
  const options = createServerOptions(dependencies, tls);
  const implicitTlsPorts = tls?.implicitTlsPorts ?? [];
  const servers = await Promise.all(
    [...ports, ...implicitTlsPorts].map(async (port) => {
      const server = new CameraSmtpServer({
        ...options,
        ...createConnectionLimit(),
        secure: implicitTlsPorts.includes(port),
      });
      server.on('error', (error) =>
        dependencies.logger.info({ reason: error.message }, 'SMTP socket failed'),
      );
      await once(server.listen(port, host), 'listening');
      return server;
    }),
  );
  return {
    stop: async () => {
      await Promise.all(servers.map((server) => new Promise<void>((resolve) => server.close(resolve))));
    },
  };
}
