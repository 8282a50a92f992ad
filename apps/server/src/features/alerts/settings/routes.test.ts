import { DEFAULT_ALERT_SETTINGS } from '@trail-camera/contract/alerts';
import { fetchAlertSettings, setAlertPrefs, setAlertRule } from '@trail-camera/test/server/alertFactories';
import { createUser } from '@trail-camera/test/server/factories';
import { connectLiveClient } from '@trail-camera/test/server/liveClient';
import { sendRequest } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';

let server;
let user;

beforeEach(async () => {
  server = await createTestServer();
  user = await createUser(server);
});

test('a new user has push on, e-mail off and a battery threshold of 20', async () => {
  expect(await fetchAlertSettings(server, user)).toMatchObject({
    push: { enabled: true },
    email: { enabled: false },
    prefs: { hasQuietHours: false, lowBatteryPct: 20 },
  });
});

test('saving a rule changes only its channel', async () => {
  await setAlertRule(server, user, 'email', { speciesCodes: ['wild_boar'] });

  expect(await fetchAlertSettings(server, user)).toEqual({
    ...DEFAULT_ALERT_SETTINGS,
    email: { enabled: true, speciesCodes: ['wild_boar'], locationIds: [], isFirstOfSeriesOnly: false },
  });
});

test("saving settings does not change another user's", async () => {
  await setAlertPrefs(server, user, { lowBatteryPct: 50 });

  expect(await fetchAlertSettings(server, await createUser(server))).toEqual(DEFAULT_ALERT_SETTINGS);
});

test("a change reaches the user's other phones", async () => {
  const client = await connectLiveClient(server, user);

  await setAlertPrefs(server, user, { lowBatteryPct: 50 });

  expect(await client.waitForEvent('resource.changed')).toMatchObject({ resource: 'alertSettings' });
});

test.each([
  [{ quietStart: '24:00' }, 'quietStart'],
  [{ quietStart: '05:00', quietEnd: '05:00' }, 'quietEnd'],
  [{ lowBatteryPct: 100 }, 'lowBatteryPct'],
  [{ alwaysAlertSpeciesCodes: ['dragon'] }, 'dragon'],
])('refuses the preferences %j', async (overrides, expectedText) => {
  const prefs = { ...DEFAULT_ALERT_SETTINGS.prefs, ...overrides };

  const response = await sendRequest(server, user, 'PUT', '/api/alert-settings/prefs', prefs);

  expect(response.body).toEqual({ code: 'invalid_request', message: expect.stringContaining(expectedText) });
});
