import { createLocation, createUser, TEST_PASSWORD } from '@trail-camera/test/server/factories';
import { sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

const TEXT = 'anna\0berg';

test.each([
  ['POST', '/api/auth/register', { email: `${TEXT}@example.com`, password: TEST_PASSWORD }, 400],
  ['POST', '/api/auth/sign-in', { email: 'anna@example.com', password: TEXT }, 401],
  ['POST', '/api/auth/magic-link', { email: 'anna@example.com', timezone: 'Europe/Berlin\0' }, 400],
  ['POST', '/api/auth/magic-link/redeem', { token: TEXT }, 410],
  ['PATCH', '/api/account', { displayName: TEXT }, 400],
  ['PUT', '/api/push-device', { platform: 'ios', token: TEXT }, 400],
  ['POST', '/api/invites/accept', { token: TEXT }, 410],
  ['PUT', '/api/locations/:locationId', { name: 'Creek', lat: 50, lng: 9, note: TEXT }, 400],
  ['POST', '/api/locations/:locationId/cameras', { name: TEXT, kind: 'foreign' }, 400],
  ['GET', '/unsubscribe/%00/%00', undefined, 404],
] as const)(
  '%s %s refuses U+0000, which PostgreSQL cannot store',
  async (method, route, body, expectedStatus) => {
    const server = await createTestServer();
    const user = await createUser(server);
    const location = await createLocation(server, user);

    const response = await sendRequest(server, user, method, route.replace(':locationId', location.id), body);

    expect(response.statusCode).toBe(expectedStatus);
  },
);
