import { Readable } from 'node:stream';
import { type DeviceGateway, FileTooLargeError, UnknownDeviceError } from './deviceGateway';
import { DEVICE_COMMAND_PATH } from './deviceProtocol';

export type HttpDeviceGatewayOptions = {
  /** Base URL of the device backend. */
  url: string;
  /** Sent as the Bearer token with commands and downloads. */
  token: string;
  commandTimeoutMs?: number;
};

// Below the app's 10-second request timeout, so that the user learns which side is down.
const DEFAULT_COMMAND_TIMEOUT_MS = 8000;

async function* limitSize(chunks: AsyncIterable<Uint8Array>, maxBytes: number): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new FileTooLargeError(`file must be at most ${maxBytes} bytes, received more`);
    }
    yield chunk;
  }
}

export function createHttpDeviceGateway({
  url,
  token,
  commandTimeoutMs = DEFAULT_COMMAND_TIMEOUT_MS,
}: HttpDeviceGatewayOptions): DeviceGateway {
  const { origin } = new URL(url);
  const commandUrl = url.replace(/\/$/, '') + DEVICE_COMMAND_PATH;
  const authorization = `Bearer ${token}`;
  // The normalized URL must start with the origin, which also rules out credentials and `blob:` URLs.
  const isFileUrl = (fileUrl: string): boolean => URL.parse(fileUrl)?.href.startsWith(`${origin}/`) ?? false;

  return {
    isFileUrl,

    async sendCommand(command) {
      const response = await fetch(commandUrl, {
        method: 'POST',
        headers: { authorization, 'content-type': 'application/json' },
        body: JSON.stringify(command),
        redirect: 'error',
        signal: AbortSignal.timeout(commandTimeoutMs),
      });
      await response.body?.cancel();
      if (response.status === 422) {
        throw new UnknownDeviceError(`device backend does not know deviceId "${command.deviceId}"`);
      }
      if (!response.ok) {
        throw new Error(`device backend answered command "${command.type}" with status ${response.status}`);
      }
    },

    async openFile(fileUrl, { maxBytes, timeoutMs }) {
      if (!isFileUrl(fileUrl)) {
        throw new Error(`file URL must have the origin ${origin}`);
      }
      // A redirect could leave the origin.
      const response = await fetch(fileUrl, {
        headers: { authorization },
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok || !response.body) {
        await response.body?.cancel();
        throw new Error(`device backend answered a download with status ${response.status}`);
      }
      const declaredBytes = Number(response.headers.get('content-length'));
      if (declaredBytes > maxBytes) {
        await response.body.cancel();
        throw new FileTooLargeError(`file must be at most ${maxBytes} bytes, received ${declaredBytes}`);
      }
      return Readable.from(limitSize(response.body, maxBytes), { objectMode: false });
    },
  };
}
