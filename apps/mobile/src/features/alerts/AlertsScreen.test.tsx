import { act, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_ALERT_SETTINGS } from '@trail-camera/contract/alerts';
import { buildUser } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { createFakeServices } from '@trail-camera/test/app/fakeServices';
import { goOffline, pressByRole } from '@trail-camera/test/app/gallery';
import { expectToast, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

const ENABLED_RULE = DEFAULT_ALERT_SETTINGS.push;
const QUIET_PREFS = { ...DEFAULT_ALERT_SETTINGS.prefs, hasQuietHours: true };

async function renderAlerts({ overrides = {}, permission = 'granted', user = buildUser() } = {}) {
  const settings = { ...DEFAULT_ALERT_SETTINGS, ...overrides };
  const server = installFakeServer({ user, cameras: [] });
  server.on('GET', '/alert-settings', () => settings);
  server.on('PUT', '/alert-settings/prefs', ({ body }) => void Object.assign(settings, { prefs: body }));
  server.on(
    'PUT',
    '/alert-settings/rules/:channel',
    ({ params, body }) => void (settings[params.channel] = body),
  );
  const services = await createFakeServices();
  services.push.permission = permission;
  const { unmount } = await renderApp({ path: 'alerts', server, services });
  await screen.findByRole('switch', { name: 'Push' });
  return { server, services, settings, unmount };
}

test('saves a channel switch', async () => {
  const { settings } = await renderAlerts();

  await pressByRole('switch', 'E-mail');

  await waitFor(() => expect(settings.email.enabled).toBe(true));
});

test('saves a picked species together with its group', async () => {
  const { settings } = await renderAlerts();

  await pressByRole('button', /^Species/);
  await pressByRole('checkbox', 'Hare');
  await pressByRole('button', 'Done');

  await waitFor(() => expect(settings.push.speciesCodes).toEqual(['hare', 'lagomorph']));
});

test('saves the picked locations', async () => {
  const { server, settings } = await renderAlerts();

  await pressByRole('button', /^Locations/);
  await pressByRole('checkbox', 'Forest edge');
  await pressByRole('button', 'Done');

  await waitFor(() => expect(settings.push.locationIds).toEqual([server.locations[0].id]));
});

test('shows "None" for a rule whose only location is gone', async () => {
  await renderAlerts({ overrides: { push: { ...ENABLED_RULE, locationIds: ['deleted-location'] } } });

  expect(screen.getByRole('button', { name: /^Locations/ })).toHaveTextContent(/None/);
});

test('saves the start of quiet hours', async () => {
  const { services, settings } = await renderAlerts({ overrides: { prefs: QUIET_PREFS } });

  await pressByRole('button', 'From 22:00');
  act(() => services.dateTimePicker.pickValue(new Date(2026, 0, 15, 21, 30)));

  await waitFor(() => expect(settings.prefs.quietStart).toBe('21:30'));
});

test('refuses quiet hours that start when they end', async () => {
  const { services } = await renderAlerts({ overrides: { prefs: QUIET_PREFS } });

  await pressByRole('button', 'From 22:00');
  act(() => services.dateTimePicker.pickValue(new Date(2026, 0, 15, 5, 0)));

  await expectToast('Start and end must differ');
});

test('saves the battery threshold', async () => {
  const { settings } = await renderAlerts();

  await pressByRole('radio', /30/);

  await waitFor(() => expect(settings.prefs.lowBatteryPct).toBe(30));
});

test('undoes a change that the server refuses', async () => {
  const { server } = await renderAlerts();
  server.on('PUT', '/alert-settings/rules/push', () => errorResponse('internal_error'));

  await pressByRole('switch', 'Push');

  await expectToast('Something went wrong. Please try again.');
  expect(await screen.findByRole('switch', { name: 'Push', checked: true })).toBeOnTheScreen();
});

test('links to the system settings if the permission was denied', async () => {
  const { services } = await renderAlerts({ permission: 'denied' });

  await pressByRole('button', 'Open settings');

  expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
});

test('removes the notice once the permission is granted', async () => {
  await renderAlerts({ permission: 'requestable' });

  await pressByRole('button', 'Allow notifications');

  await waitFor(() => expect(screen.queryByText('Notifications are not allowed yet')).not.toBeOnTheScreen());
});

test('resends the link to an unverified address', async () => {
  const user = buildUser({ isEmailVerified: false });
  const { server } = await renderAlerts({ user, overrides: { email: ENABLED_RULE } });

  await pressByRole('button', 'Send the link again');

  await waitFor(() => expect(server.findRequests('POST', '/account/email-verification')).toHaveLength(1));
});

test('turns e-mail on again from the bounce notice', async () => {
  const { settings } = await renderAlerts({ overrides: { hasEmailBounced: true } });

  await pressByRole('button', 'Turn on again');

  await waitFor(() => expect(settings.email.enabled).toBe(true));
});

test('loads the settings on retry after a failure', async () => {
  const server = installFakeServer();
  server.on('GET', '/alert-settings', () => errorResponse('internal_error'));
  await renderApp({ path: 'alerts', server });
  await screen.findByText('That did not load');
  server.on('GET', '/alert-settings', () => DEFAULT_ALERT_SETTINGS);

  await pressByRole('button', 'Try again');

  expect(await screen.findByRole('switch', { name: 'Push' })).toBeOnTheScreen();
});

test('disables the controls while offline', async () => {
  const app = await renderAlerts();

  await goOffline(app);

  expect(await screen.findByRole('switch', { name: 'Push', disabled: true })).toBeOnTheScreen();
});

test('shows the stored settings, disabled, after a restart without a connection', async () => {
  const app = await renderAlerts({ overrides: { prefs: QUIET_PREFS } });
  await goOffline(app);
  app.unmount();

  await renderApp({ ...app, path: 'alerts' });

  expect(await screen.findByRole('button', { name: 'From 22:00', disabled: true })).toBeOnTheScreen();
});
