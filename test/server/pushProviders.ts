// Loopback servers that apply the documented rules of APNs and FCM. They are written from the providers' documents.
import { generateKeyPairSync, type KeyObject, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { createSecureServer, type Http2ServerRequest } from 'node:http2';
import type { AddressInfo, Server } from 'node:net';
import { text } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';
import { registerCleanup } from './cleanup';

type Reply = { status: number; body?: object };

const MAX_PAYLOAD_BYTES = 4096;

/** Returns the header fields and claims of `jwt`, or an empty object if `publicKey` did not sign it. */
function readJwt(jwt: string, publicKey: KeyObject) {
  const [header, claims, signature] = jwt.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' as const };
  const decode = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
  const isSigned = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    key,
    Buffer.from(signature, 'base64url'),
  );
  return isSigned ? { ...decode(header), ...decode(claims) } : {};
}

async function listen(server: Server, handleRequest: (request, body: string) => Reply) {
  server.on('request', async (request, response) => {
    const { status, body } = handleRequest(request, await text(request));
    response.writeHead(status, { 'content-type': 'application/json' }).end(body && JSON.stringify(body));
  });
  server.on('connection', (socket) => registerCleanup(() => socket.destroy()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close());
  return (server.address() as AddressInfo).port;
}

/** With `reply`, a request that keeps every rule gets that answer. */
export async function startApnsServer(reply: Reply = { status: 200 }) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const identity = { keyId: 'KEY1234567', teamId: 'TEAM123456', bundleId: 'example.trailcam.app' };
  const requests = [];

  function findViolation({ method, url, headers }: Http2ServerRequest, body: string) {
    const jwt = readJwt(headers.authorization.replace('bearer ', ''), publicKey);
    const isKeptByRule = {
      BadPath: method === 'POST' && /^\/3\/device\/[\da-f]+$/.test(url),
      InvalidProviderToken: jwt.alg === 'ES256' && jwt.kid === identity.keyId && jwt.iss === identity.teamId,
      ExpiredProviderToken: Date.now() / 1000 - jwt.iat < 3600,
      BadTopic: headers['apns-topic'] === identity.bundleId,
      InvalidPushType: headers['apns-push-type'] === 'alert',
      BadCollapseId: Buffer.byteLength(String(headers['apns-collapse-id'] ?? '')) <= 64,
      PayloadTooLarge: Buffer.byteLength(body) <= MAX_PAYLOAD_BYTES,
    };
    return Object.keys(isKeptByRule).find((reason) => !isKeptByRule[reason]);
  }

  const certificate = await generateCertificate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const port = await listen(
    createSecureServer({ key: certificate.private, cert: certificate.cert }),
    (request, body) => {
      requests.push({ url: request.url, headers: request.headers, payload: JSON.parse(body) });
      const reason = findViolation(request, body);
      return reason ? { status: 400, body: { reason } } : reply;
    },
  );
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return {
    requests,
    options: { ...identity, key, url: `https://127.0.0.1:${port}`, ca: [certificate.cert] },
  };
}

/** Serves the OAuth token exchange and `messages:send`. */
export async function startFcmServer(reply: Reply = { status: 200, body: { name: 'messages/1' } }) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const identity = { projectId: 'trail-camera', clientEmail: 'push@trail-camera.example' };
  const accessTokens: string[] = [];
  const messages = [];

  function exchangeAssertion(body: string): Reply {
    const jwt = readJwt(new URLSearchParams(body).get('assertion'), publicKey);
    if (
      jwt.iss !== identity.clientEmail ||
      jwt.scope !== 'https://www.googleapis.com/auth/firebase.messaging'
    ) {
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    accessTokens.push(`access-token-${accessTokens.length}`);
    return {
      status: 200,
      body: { access_token: accessTokens.at(-1), expires_in: 3600, token_type: 'Bearer' },
    };
  }

  function receiveMessage({ method, url, headers }: IncomingMessage, body: string): Reply {
    const { message } = JSON.parse(body);
    messages.push(message);
    const isKeptByRule = {
      path: method === 'POST' && url === `/v1/projects/${identity.projectId}/messages:send`,
      authorization: headers.authorization === `Bearer ${accessTokens.at(-1)}`,
      stringData: Object.values(message.data).every((value) => typeof value === 'string'),
      ttl: /^\d+s$/.test(message.android.ttl),
      size: Buffer.byteLength(body) <= MAX_PAYLOAD_BYTES,
    };
    const violation = Object.keys(isKeptByRule).find((rule) => !isKeptByRule[rule]);
    return violation ? { status: 400, body: { error: { message: `broken rule: ${violation}` } } } : reply;
  }

  const port = await listen(createServer(), (request, body) =>
    request.url === '/token' ? exchangeAssertion(body) : receiveMessage(request, body),
  );
  const url = `http://127.0.0.1:${port}`;
  const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return {
    messages,
    accessTokens,
    options: { ...identity, url, tokenUrl: `${url}/token`, privateKey: privateKeyPem },
  };
}
