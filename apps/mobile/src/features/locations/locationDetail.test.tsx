import { screen } from '@testing-library/react-native';
import { buildCamera, buildLocation, buildPicture, getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { emitEvent, findTile, pressByRole } from '@trail-camera/test/app/gallery';
import { pressDialogButton } from '@trail-camera/test/app/interactions';
import { expectToast, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

const LOCATION_ID = buildLocation().id;
const LOCATION_PATH = `/locations/${LOCATION_ID}`;
const ACTIONS = [
  'Add camera',
  'Invite a partner',
  'Revoke',
  'Edit location',
  'Delete location',
  'Leave location',
];

async function renderDetail({ role = 'owner', partnerRole = 'viewer' } = {}) {
  const server = installFakeServer({ locations: [buildLocation({ role })], pictures: [buildPicture()] });
  server.on('GET', `${LOCATION_PATH}/members`, () => [
    { userId: 'jonas', displayName: 'Jonas', role: partnerRole, joinedAt: getTimestamp(60) },
  ]);
  server.on('GET', `${LOCATION_PATH}/invites`, () => [
    { id: 'invite', role: 'viewer', expiresAt: getTimestamp(-60) },
  ]);
  server.on('PUT', '/locations/.*', () => undefined);
  server.on('DELETE', '/locations/.*', () => undefined);
  server.on('POST', '/cameras/:cameraId/mailbox/regeneration', () => ({}));
  const app = await renderApp({ path: `location/${LOCATION_ID}`, server });
  await screen.findByText('Jonas');
  return app;
}

test.each([
  ['owner', ['Add camera', 'Invite a partner', 'Revoke', 'Edit location', 'Delete location']],
  ['manager', ['Add camera', 'Leave location']],
  ['viewer', ['Leave location']],
])('offers the %s exactly their actions', async (role, expectedActions) => {
  await renderDetail({ role });

  await pressByRole('button', 'More');

  expect(ACTIONS.filter((action) => screen.queryByText(action))).toEqual(expectedActions);
});

test('shows the cameras and the recent pictures', async () => {
  await renderDetail();

  expect(await findTile('Fox')).toBeOnTheScreen();
  expect(screen.getByText('Old oak')).toBeOnTheScreen();
});

test("opens the position in the phone's maps app", async () => {
  const { services } = await renderDetail();

  await pressByRole('button', /Open in maps app/);

  expect(services.mapView.openInMapsApp).toHaveBeenCalledWith({ name: 'Forest edge', lat: 50.1, lng: 9.4 });
});

test('deletes the last location after a confirmation and returns to onboarding', async () => {
  await renderDetail();
  await pressByRole('button', 'More');
  await pressByRole('button', 'Delete location');

  await pressDialogButton('Delete');

  expect(await screen.findByText('Three steps to your first picture')).toBeOnTheScreen();
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const { server } = await renderDetail();
  await pressByRole('button', 'More');
  await pressByRole('button', 'Delete location');

  await pressDialogButton('Cancel');

  expect(server.findRequests('DELETE', LOCATION_PATH)).toEqual([]);
});

test('says why leaving failed', async () => {
  const { server } = await renderDetail({ role: 'viewer' });
  server.on('DELETE', `${LOCATION_PATH}/membership`, () => errorResponse('internal_error'));
  await pressByRole('button', 'More');
  await pressByRole('button', 'Leave location');

  await pressDialogButton('Leave');

  await expectToast('Something went wrong. Please try again.');
});

test('says that the location is gone when the membership ends', async () => {
  const { server } = await renderDetail({ role: 'viewer' });

  await emitEvent(server, { type: 'location.deleted', locationId: LOCATION_ID });

  expect(await screen.findByText('Location not found')).toBeOnTheScreen();
});

test('revokes an open invite after a confirmation', async () => {
  const { server } = await renderDetail();
  await pressByRole('button', 'Revoke');

  await pressDialogButton('Revoke');

  await expectToast('Invite revoked');
  expect(server.findRequests('DELETE', `${LOCATION_PATH}/invites/invite`)).toHaveLength(1);
});

test("renews the cameras' addresses after a manager is revoked", async () => {
  const { server } = await renderDetail({ partnerRole: 'manager' });
  await pressByRole('button', /Jonas/);
  await pressByRole('button', 'Remove from location');
  await pressDialogButton('Remove');
  await screen.findByText('Renew the camera addresses?');

  await pressDialogButton('Renew');

  await expectToast('Renewed. Open each camera for its details.');
  expect(server.findRequests('POST', `/cameras/${buildCamera().id}/mailbox/regeneration`)).toMatchObject([
    { body: { scope: 'address' } },
  ]);
});

test("offers to renew the cameras' addresses after a manager is demoted", async () => {
  await renderDetail({ partnerRole: 'manager' });
  await pressByRole('button', /Jonas/);

  await pressByRole('radio', /Viewer/);

  expect(await screen.findByText('Renew the camera addresses?')).toBeOnTheScreen();
});

test('asks nothing after a viewer is promoted', async () => {
  await renderDetail();
  await pressByRole('button', /Jonas/);

  await pressByRole('radio', /Manager/);

  await expectToast('Role changed');
  expect(screen.queryByTestId('confirmDialog')).toBeNull();
});
