import { SMTPServer } from 'smtp-server';
import type { Dependencies } from '../../dependencies';

export type SmtpOptions = {
  host: string;
  /** Ports that start without TLS, and offer STARTTLS if `tls` is set. */
  ports: number[];
  tls?: { key: string; cert: string; implicitTlsPorts: number[] };
};

export async function startSmtpServer(
  _dependencies: Dependencies,
  { host, ports }: SmtpOptions,
): Promise<{ stop(): Promise<void> }> {
  const server = new SMTPServer({ disabledCommands: ['STARTTLS'] });
  await new Promise<void>((resolve) => server.listen(ports[0], host, resolve));
  return { stop: () => new Promise((resolve) => server.close(() => resolve())) };
}
