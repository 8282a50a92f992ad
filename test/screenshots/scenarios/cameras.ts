import { expectVisible } from '../../browser/expectations';
import { enableAirplaneMode } from '../../browser/phone';
import { createLocation, createUser } from '../../server/factories';
import type { Scenario } from '../scenario';

export const overview: Scenario = async ({ seedDemo, openPhone, t, capture }) => {
  const { owner } = await seedDemo();
  const page = await openPhone({ user: owner, path: '/cameras' });
  await expectVisible(page.getByTestId('pictureImage'));
  await capture(page, 'overview');
  await page.getByRole('button', { name: /^Hedge/ }).scrollIntoViewIfNeeded();
  await capture(page, 'overview-end');
  await enableAirplaneMode(page);
  await page.reload();
  await expectVisible(page.getByText(t('cameras:groups.attention')));
  await capture(page, 'overview-offline');
};

export const overviewWithoutData: Scenario = async ({ server, openPhone, t, capture }) => {
  const user = await createUser(server);
  await createLocation(server, user);
  const page = await openPhone({ user, path: '/cameras' });
  await expectVisible(page.getByText(t('cameras:empty.title')));
  await capture(page, 'overview-empty');

  const loadingPage = await openPhone({
    user,
    path: '/cameras',
    prepare: (newPage) => newPage.route('**/api/cameras', () => undefined),
  });
  await expectVisible(loadingPage.getByRole('heading', { name: t('cameras:title') }));
  await capture(loadingPage, 'overview-loading');

  const json = { code: 'internal_error', message: 'scenario' };
  const failingPage = await openPhone({
    user,
    path: '/cameras',
    prepare: (newPage) => newPage.route('**/api/cameras', (route) => route.fulfill({ status: 500, json })),
  });
  await expectVisible(failingPage.getByText(t('common:errorState.failed')));
  await capture(failingPage, 'overview-error');
};

export const detail: Scenario = async ({ seedDemo, openPhone, t, capture }) => {
  const { owner, cameras } = await seedDemo();
  const page = await openPhone({ user: owner, path: `/camera/${cameras.highSeat.id}` });
  await expectVisible(page.getByTestId('pictureImage'));
  await capture(page, 'detail-low-battery');
  await page.getByRole('radio', { name: t('cameras:metrics.signal') }).click();
  await capture(page, 'detail-signal');

  for (const [key, stateName] of [
    ['barrier', 'card-full'],
    ['oldOak', 'silent'],
    ['saltLick', 'waiting'],
    ['hedge', 'no-modem'],
  ]) {
    await page.goto(`/camera/${cameras[key].id}`);
    await expectVisible(page.getByText(t('cameras:detail.about')));
    await page.waitForLoadState('networkidle');
    await capture(page, `detail-${stateName}`);
  }
};

export const editing: Scenario = async ({ seedDemo, openPhone, t, capture }) => {
  const { owner, cameras } = await seedDemo(8);
  const path = `/camera/${cameras.northCrossing.id}`;
  const page = await openPhone({ user: owner, path: `${path}/edit` });
  await expectVisible(page.getByText(t('cameras:edit.moveHint')));
  await capture(page, 'edit');
  await page.goto(path);
  await page.getByRole('button', { name: t('common:more'), exact: true }).click();
  await capture(page, 'menu');
  await page.getByRole('button', { name: t('cameras:remove.action') }).click();
  await capture(page, 'remove');
  await page.getByRole('button', { name: t('cameras:remove.confirm'), exact: true }).click();
  await expectVisible(page.getByText(t('cameras:remove.done')));
  await page.goto(path);
  await expectVisible(page.getByText(t('cameras:detail.gone')));
  await capture(page, 'detail-removed');
};

export const adding: Scenario = async ({ seedDemo, openPhone, t, capture }) => {
  const { owner } = await seedDemo(1);
  const page = await openPhone({ user: owner, path: '/add-camera' });
  for (const kind of ['foreign', 'manual']) {
    await page.goto('/add-camera');
    await page.getByRole('radio', { name: t(`cameras:kinds.${kind}`) }).click();
    await capture(page, `add-${kind}`);
    await page.getByRole('button', { name: t(`cameras:form.submit.${kind}`) }).click();
    await expectVisible(page.getByText(t('cameras:openCamera')));
    await capture(page, `add-${kind}-done`);
  }
};
