import type { SMTPServerOptions } from 'smtp-server';
import { getClientAddressKey } from '../../../rateLimit/rateLimit';
import { SmtpError } from './smtpError';

/** Generous, because cameras share their carrier's addresses and mail providers deliver in parallel. */
export const MAX_CONNECTION_COUNT_PER_ADDRESS = 200;

const LIMIT_MESSAGE = `a client address may have at most ${MAX_CONNECTION_COUNT_PER_ADDRESS} connections`;

/** Returns the handlers that keep one client address from taking all connections of a port. */
export function createConnectionLimit(): Required<Pick<SMTPServerOptions, 'onConnect' | 'onClose'>> {
  const addressKeyBySessionId = new Map<string, string>();
  return {
    onConnect({ id, remoteAddress }, callback) {
      // A socket that was reset before it was accepted has no address.
      const addressKey = remoteAddress && getClientAddressKey(remoteAddress);
      const connectionCount = [...addressKeyBySessionId.values()].filter((key) => key === addressKey).length;
      if (connectionCount >= MAX_CONNECTION_COUNT_PER_ADDRESS) {
        callback(new SmtpError(421, LIMIT_MESSAGE));
        return;
      }
      addressKeyBySessionId.set(id, addressKey);
      callback();
    },
    onClose({ id }) {
      addressKeyBySessionId.delete(id);
    },
  };
}
