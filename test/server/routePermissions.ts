import { DEFAULT_ALERT_SETTINGS } from '@trail-camera/contract/alerts';
import { SETTINGS } from './deviceFactories';
import { TEST_PASSWORD } from './factories';

export const ACTORS = ['signedOut', 'stranger', 'viewer', 'manager', 'owner'] as const;

export type Actor = (typeof ACTORS)[number];

/** Any 2xx status. */
export const ALLOWED = 'allowed';

type Outcome = number | typeof ALLOWED;

function expectFromAll(outcome: Outcome) {
  return { signedOut: outcome, stranger: outcome, viewer: outcome, manager: outcome, owner: outcome };
}

function expectFromSignedIn(outcome: Outcome) {
  return { ...expectFromAll(outcome), signedOut: 401 };
}

const EVERYONE = expectFromAll(ALLOWED);
const SIGNED_IN = expectFromSignedIn(ALLOWED);
const MEMBERS = { ...SIGNED_IN, stranger: 404 };
const MANAGERS = { ...MEMBERS, viewer: 403 };
const OWNER = { ...MANAGERS, manager: 403 };
/** A session is no substitute for a URL's signature, whatever the role. */
const SIGNATURE_ONLY = expectFromAll(403);

const LOCATION = { name: 'Creek', lat: 50, lng: 9 };

export type RoutePermission = {
  route: string;
  expected: Record<Actor, Outcome>;
  body?: (fixture) => unknown;
  /** Which of the fixture's cameras `:cameraId` and `:pictureId` refer to. */
  cameraKind?: 'own';
};

/** What each actor gets from each route, for resources at the owner's location. */
export const ROUTE_PERMISSIONS: RoutePermission[] = [
  { route: 'GET /health', expected: EVERYONE },
  { route: 'GET /ready', expected: EVERYONE },
  { route: 'GET /api/openapi.json', expected: EVERYONE },
  { route: 'GET /.well-known/apple-app-site-association', expected: EVERYONE },
  { route: 'GET /.well-known/assetlinks.json', expected: EVERYONE },
  { route: 'GET /picture/:pictureId', expected: EVERYONE },
  { route: 'GET /camera/:cameraId', expected: EVERYONE },
  { route: 'GET /invite/:token', expected: EVERYONE },
  { route: 'GET /sign-in/:token', expected: EVERYONE },
  { route: 'GET /verify-email/:token', expected: EVERYONE },
  { route: 'GET /export', expected: EVERYONE },
  { route: 'GET /alerts', expected: EVERYONE },
  // Without an upgrade there is nothing to answer; live.test.ts covers the socket.
  { route: 'GET /api/live', expected: expectFromAll(404) },

  {
    route: 'POST /api/auth/register',
    expected: EVERYONE,
    body: ({ location }) => ({ email: `${location.id}@example.com`, password: TEST_PASSWORD }),
  },
  {
    route: 'POST /api/auth/sign-in',
    expected: EVERYONE,
    body: ({ owner }) => ({ email: owner.email, password: TEST_PASSWORD }),
  },
  {
    route: 'POST /api/auth/magic-link',
    expected: EVERYONE,
    body: ({ location }) => ({ email: `${location.id}@example.com` }),
  },
  {
    route: 'POST /api/auth/magic-link/redeem',
    expected: expectFromAll(410),
    body: () => ({ token: 'unknown' }),
  },
  { route: 'POST /api/auth/sign-out', expected: SIGNED_IN },
  { route: 'GET /api/account', expected: SIGNED_IN },
  { route: 'PATCH /api/account', expected: SIGNED_IN, body: () => ({ language: 'de' }) },
  { route: 'DELETE /api/account', expected: SIGNED_IN },
  { route: 'GET /api/account/deletion-preview', expected: SIGNED_IN },
  { route: 'GET /api/account/password', expected: SIGNED_IN },
  {
    route: 'PUT /api/account/password',
    expected: SIGNED_IN,
    body: () => ({ currentPassword: TEST_PASSWORD, newPassword: 'battery staple' }),
  },
  { route: 'POST /api/account/email-verification', expected: SIGNED_IN },
  {
    route: 'POST /api/account/email-verification/confirm',
    expected: expectFromSignedIn(410),
    body: () => ({ token: 'unknown' }),
  },
  { route: 'GET /api/export', expected: SIGNED_IN },
  { route: 'POST /api/export', expected: SIGNED_IN },
  { route: 'GET /api/exports/:exportId/file', expected: SIGNATURE_ONLY },

  { route: 'GET /api/alert-settings', expected: SIGNED_IN },
  {
    route: 'PUT /api/alert-settings/rules/:channel',
    expected: SIGNED_IN,
    body: () => DEFAULT_ALERT_SETTINGS.push,
  },
  { route: 'PUT /api/alert-settings/prefs', expected: SIGNED_IN, body: () => DEFAULT_ALERT_SETTINGS.prefs },
  {
    route: 'PUT /api/push-device',
    expected: SIGNED_IN,
    body: ({ location }) => ({ platform: 'ios', token: location.id }),
  },
  { route: 'GET /api/alert-images/:pictureId', expected: SIGNATURE_ONLY },
  { route: 'GET /unsubscribe/:userId/:signature', expected: expectFromAll(404) },
  { route: 'POST /unsubscribe/:userId/:signature', expected: expectFromAll(404) },

  { route: 'GET /api/locations', expected: SIGNED_IN },
  { route: 'POST /api/locations', expected: SIGNED_IN, body: () => LOCATION },
  { route: 'PUT /api/locations/:locationId', expected: OWNER, body: () => LOCATION },
  { route: 'DELETE /api/locations/:locationId', expected: OWNER },
  { route: 'GET /api/locations/:locationId/members', expected: MEMBERS },
  {
    route: 'PUT /api/locations/:locationId/members/:userId',
    expected: OWNER,
    body: () => ({ role: 'manager' }),
  },
  { route: 'DELETE /api/locations/:locationId/members/:userId', expected: OWNER },
  { route: 'DELETE /api/locations/:locationId/membership', expected: { ...MEMBERS, owner: 403 } },
  { route: 'GET /api/locations/:locationId/invites', expected: OWNER },
  { route: 'POST /api/locations/:locationId/invites', expected: OWNER, body: () => ({ role: 'viewer' }) },
  { route: 'DELETE /api/locations/:locationId/invites/:inviteId', expected: OWNER },
  { route: 'POST /api/invites/preview', expected: EVERYONE, body: ({ invite }) => ({ token: invite.token }) },
  {
    route: 'POST /api/invites/accept',
    expected: { ...expectFromSignedIn(409), stranger: ALLOWED },
    body: ({ invite }) => ({ token: invite.token }),
  },
  { route: 'GET /api/activity', expected: SIGNED_IN },

  { route: 'GET /api/cameras', expected: SIGNED_IN },
  {
    route: 'POST /api/locations/:locationId/cameras',
    expected: MANAGERS,
    body: () => ({ name: 'Oak', kind: 'foreign' }),
  },
  { route: 'PATCH /api/cameras/:cameraId', expected: MANAGERS, body: () => ({ name: 'Oak' }) },
  { route: 'DELETE /api/cameras/:cameraId', expected: MANAGERS },
  { route: 'GET /api/cameras/:cameraId/status-history', expected: MEMBERS },
  { route: 'GET /api/cameras/:cameraId/mailbox', expected: MANAGERS },
  {
    route: 'POST /api/cameras/:cameraId/mailbox/regeneration',
    expected: MANAGERS,
    body: () => ({ scope: 'address' }),
  },
  { route: 'GET /api/cameras/:cameraId/messages', expected: MANAGERS },
  { route: 'GET /api/messages/:messageId/raw', expected: SIGNATURE_ONLY },
  { route: 'GET /api/messages/:messageId/videos/:videoIndex', expected: SIGNATURE_ONLY },
  { route: 'POST /api/cameras/:cameraId/imports', expected: MANAGERS, body: ({ imageBytes }) => imageBytes },

  {
    route: 'POST /api/locations/:locationId/pairings',
    expected: MANAGERS,
    body: ({ unusedDeviceId }) => ({ name: 'Oak', simType: 'own', deviceId: unusedDeviceId }),
  },
  { route: 'GET /api/pairings/:pairingId', expected: { ...expectFromSignedIn(404), owner: ALLOWED } },
  { route: 'GET /api/cameras/:cameraId/settings', expected: MEMBERS, cameraKind: 'own' },
  {
    route: 'PUT /api/cameras/:cameraId/settings',
    expected: MANAGERS,
    cameraKind: 'own',
    body: () => SETTINGS,
  },
  { route: 'POST /api/pictures/:pictureId/hd-request', expected: MANAGERS, cameraKind: 'own' },
  { route: 'POST /api/pictures/:pictureId/video-request', expected: MANAGERS, cameraKind: 'own' },
  { route: 'POST /api/device-messages', expected: expectFromAll(401) },

  { route: 'GET /api/pictures', expected: SIGNED_IN },
  { route: 'GET /api/pictures/counts', expected: SIGNED_IN },
  { route: 'GET /api/pictures/:pictureId', expected: MEMBERS },
  { route: 'DELETE /api/pictures/:pictureId', expected: MANAGERS },
  { route: 'PUT /api/pictures/:pictureId/favourite', expected: MEMBERS },
  { route: 'DELETE /api/pictures/:pictureId/favourite', expected: MEMBERS },
  {
    route: 'PUT /api/pictures/:pictureId/correction',
    expected: MANAGERS,
    body: () => ({ speciesCode: 'hare' }),
  },
  {
    route: 'POST /api/pictures/:pictureId/shares',
    expected: MEMBERS,
    body: ({ partner }) => ({ recipientIds: [partner.id], note: '' }),
  },
  { route: 'GET /api/pictures/:pictureId/files/:variant', expected: SIGNATURE_ONLY },
];
