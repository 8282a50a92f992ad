import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { registerCleanup } from '../server/cleanup';
import { createTemporaryDirectory } from '../server/temporaryDirectory';

/** `receivedAtMs` is on the scale of `performance.now()`. */
export type RecordedPush = { token: string; deepLink: string; receivedAtMs: number };

type SendRequest = { message: { token: string; data: { deepLink: string } } };

async function writeServiceAccountFile(tokenUrl: string) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const account = {
    token_uri: tokenUrl,
    project_id: 'test',
    client_email: 'push@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const filePath = path.join(await createTemporaryDirectory(), 'serviceAccount.json');
  await writeFile(filePath, JSON.stringify(account));
  return filePath;
}

/** Takes the place of FCM on loopback. `environment` points a server process at it. */
export async function startPushRecorder() {
  const pushes: RecordedPush[] = [];
  const server = createServer((request, response) => {
    text(request).then(
      (body) => {
        if (request.url !== '/token') {
          const { message } = JSON.parse(body) as SendRequest;
          pushes.push({
            token: message.token,
            deepLink: message.data.deepLink,
            receivedAtMs: performance.now(),
          });
        }
        response.setHeader('content-type', 'application/json');
        response.end(JSON.stringify({ access_token: 'test', expires_in: 3600 }));
      },
      // The sending process was killed during the request.
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    pushes,
    environment: { FCM_URL: url, FCM_SERVICE_ACCOUNT_FILE: await writeServiceAccountFile(`${url}/token`) },
  };
}
