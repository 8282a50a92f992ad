import { loadConfig } from './loadConfig';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://trail:password@db.example/trail',
  PUBLIC_URL: 'https://trailcam.example',
  INBOUND_DOMAIN: 'in.trailcam.example',
  APP_ID: 'example.trailcam.app',
  SIGNING_SECRET: 's'.repeat(32),
  FILE_DIRECTORY: '/srv/files',
  MODEL_DIRECTORY: '/srv/models',
  MAIL_RELAY_URL: 'smtps://relay.example',
  MAIL_FROM: 'Trail Camera Photo <alerts@trailcam.example>',
  DEVICE_BACKEND_URL: 'https://devices.example',
  DEVICE_BACKEND_TOKEN: 'token',
  DEVICE_WEBHOOK_SECRET: 'w'.repeat(32),
};

function loadWith(overrides) {
  return loadConfig({ ...ENVIRONMENT, ...overrides });
}

test('runs every role by default', () => {
  expect(loadWith({}).roles).toMatchObject({
    hasApiRole: true,
    smtp: { ports: [25, 587] },
    worker: { recognizer: { modelDirectory: '/srv/models' } },
  });
});

test.each(Object.keys(ENVIRONMENT))('has no default for %s', (name) => {
  expect(() => loadWith({ [name]: ' ' })).toThrow(`${name} is required`);
});

test('names all problems in one error', () => {
  expect(() => loadWith({ APP_ID: undefined, HTTP_PORT: '0' })).toThrow(
    /APP_ID is required\n.*HTTP_PORT must be/,
  );
});

test.each([
  ['HTTP_PORT', 'http', 'must be an integer from 1 to 65535'],
  ['SMTP_PORTS', '25,70000', 'must be an integer from 1 to 65535'],
  ['ROLES', 'api,web', 'must be one of api, smtp, worker'],
  ['ROLES', ',', 'must have at least one entry'],
  ['PUBLIC_URL', 'trailcam.example', 'must be a URL that starts with https:// or http://'],
  ['PUBLIC_URL', 'https://trailcam.example/api', 'must be an origin without a path'],
  ['INBOUND_DOMAIN', 'cam@trailcam.example', 'must be a host name'],
  ['TRUSTED_PROXIES', 'all', 'must list IP addresses or CIDR ranges'],
  ['SMTP_TLS_CERTIFICATE_FILE', __filename, 'must be the path of a readable PEM certificate'],
])('names the variable and the value for %s=%s', (name, value, reason) => {
  expect(() => loadWith({ [name]: value })).toThrow(`${name} ${reason}, received "${value}"`);
});

test.each(['SIGNING_SECRET', 'DATABASE_URL', 'MAIL_RELAY_URL', 'FCM_SERVICE_ACCOUNT_FILE'])(
  'does not repeat an invalid %s in its error',
  (name) => {
    expect(() => loadWith({ [name]: 'hunter2' })).toThrow(new RegExp(`^(?![^]*hunter2)[^]*${name} must`));
  },
);

test('ignores case, spaces and a trailing slash', () => {
  const typedConfig = loadWith({
    ROLES: ' API, Smtp worker ',
    PUBLIC_URL: 'https://TrailCam.example/',
    INBOUND_DOMAIN: 'IN.trailcam.example ',
  });

  expect(typedConfig).toEqual(loadWith({}));
});

test('needs no models without the worker role', () => {
  expect(loadWith({ ROLES: 'api', MODEL_DIRECTORY: undefined }).roles.worker).toBeUndefined();
});

test.each([
  ['S3_BUCKET', 'S3_SECRET_ACCESS_KEY'],
  ['APNS_KEY_ID', 'APNS_KEY_FILE'],
  ['SMTP_TLS_PORTS', 'SMTP_TLS_CERTIFICATE_FILE'],
])('with %s, also requires %s', (givenName, requiredName) => {
  expect(() => loadWith({ [givenName]: '465' })).toThrow(`${requiredName} is required`);
});
