import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { registerCleanup } from '../server/cleanup';

export type RecordedMail = { to: string | undefined; text: string };

/** Takes the place of the mail relay on loopback. */
export async function startMailRecorder() {
  const mails: RecordedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ text = '' }) => {
        mails.push({ to: envelope.rcptTo[0]?.address, text });
        callback();
      }, callback);
    },
  });
  // A killed server process resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  registerCleanup(() => new Promise<void>((resolve) => server.close(resolve)));
  return { mails, url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` };
}
