import { expectVisible } from '../../browser/expectations';
import { enableAirplaneMode } from '../../browser/phone';
import {
  enableEmailAlerts,
  listAlertMails,
  reportBattery,
  setAlertPrefs,
  setAlertRule,
} from '../../server/alertFactories';
import {
  createCamera,
  createCameraFixture,
  createLocation,
  createUser,
  ingestDemoPicture,
} from '../../server/factories';
import { waitForIdleWorker } from '../../server/jobs';
import type { Scenario } from '../scenario';

const SETTINGS_URL = '**/api/alert-settings';

function setPushPermission(permission: string) {
  return (page) => page.addInitScript((value) => localStorage.setItem('pushPermission', value), permission);
}

export const alertSettingsStates: Scenario = async ({ server, openPhone, t, capture }) => {
  const { owner } = await createCameraFixture(server);
  await createLocation(server, owner, { name: 'Bait site' });
  await createLocation(server, owner, { name: 'Meadow' });
  await setAlertRule(server, owner, 'push', { speciesCodes: ['wild_boar', 'fox'] });
  await setAlertPrefs(server, owner, { hasQuietHours: true, alwaysAlertSpeciesCodes: ['wild_boar'] });
  const page = await openPhone({ user: owner, path: '/alerts' });
  const pressButton = (key: string) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  await expectVisible(page.getByText(t('alerts:quietHours.hint')));
  await capture(page, 'alerts');

  await pressButton('alerts:species');
  await page
    .getByRole('checkbox', { name: /^(Hare|Feldhase)/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: /^(Wild boar|Wildschwein)/ }).click();
  await capture(page, 'alerts-species');
  await pressButton('common:done');

  await pressButton('alerts:locations');
  await page.getByRole('checkbox', { name: 'Meadow' }).click();
  await capture(page, 'alerts-locations');
  await pressButton('common:done');

  await page.getByRole('radio', { name: /^30/ }).click();
  await capture(page, 'alerts-always-alert-without-rule');

  await enableAirplaneMode(page);
  await expectVisible(page.getByText(t('alerts:offline')));
  await capture(page, 'alerts-offline');
};

export const alertNoticeStates: Scenario = async ({ server, openPhone, t, capture }) => {
  const user = await createUser(server, { email: 'anna@example.com' });
  await setAlertRule(server, user, 'email');
  const page = await openPhone({ user, path: '/alerts', prepare: setPushPermission('denied') });
  await expectVisible(page.getByText(t('alerts:permission.deniedTitle')));
  await capture(page, 'alerts-permission-refused');

  await page.getByRole('switch', { name: t('alerts:channels.push') }).click();
  await capture(page, 'alerts-address-unverified');

  await enableEmailAlerts(server, user);
  server.mailSender.rejectedRecipients.add(user.email);
  await reportBattery(server, await createCamera(server, user, await createLocation(server, user)), 10);
  await expectVisible(page.getByText(t('alerts:bounce.title')));
  await capture(page, 'alerts-bounce');
};

export const alertLoadingStates: Scenario = async ({ server, openPhone, t, capture }) => {
  const user = await createUser(server);
  const loadingPage = await openPhone({
    user,
    path: '/alerts',
    prepare: (page) => page.route(SETTINGS_URL, () => undefined),
  });
  await expectVisible(loadingPage.getByRole('progressbar'));
  await capture(loadingPage, 'alerts-loading');

  const failure = { status: 500, json: { code: 'internal_error', message: 'request failed' } };
  const errorPage = await openPhone({
    user,
    path: '/alerts',
    prepare: (page) => page.route(SETTINGS_URL, (route) => route.fulfill(failure)),
  });
  await expectVisible(errorPage.getByText(t('common:errorState.failed')));
  await capture(errorPage, 'alerts-error');
};

export const pushPromptState: Scenario = async ({ server, openPhone, t, capture }) => {
  const { owner } = await createCameraFixture(server);
  const page = await openPhone({ user: owner, prepare: setPushPermission('requestable') });
  await expectVisible(page.getByText(t('alerts:prompt.title')));
  await capture(page, 'alerts-permission-prompt');
};

export const alertMailStates: Scenario = async ({ server, openPhone, language, capture }) => {
  const user = await createUser(server, { language });
  const camera = await createCamera(server, user, await createLocation(server, user));
  await enableEmailAlerts(server, user);
  for (const fileName of ['wild_boar-day-01.jpg', 'human-day-01.jpg']) {
    await ingestDemoPicture(server, camera, fileName, { temperatureC: 7 });
    await waitForIdleWorker(server);
  }
  await reportBattery(server, camera, 14);
  await waitForIdleWorker(server);

  const mails = listAlertMails(server);
  const page = await openPhone({ path: mails[0].unsubscribeUrl.replace(server.previewUrl, server.url) });
  await capture(page, 'unsubscribe-page');
  for (const [index, stateName] of ['mail-alert', 'mail-alert-person', 'mail-warning'].entries()) {
    const { html, inlineImage } = mails[index];
    await page.setContent(
      html.replace(/cid:[^"]+/, `data:image/jpeg;base64,${inlineImage?.bytes.toString('base64')}`),
    );
    await capture(page, stateName);
  }
};
