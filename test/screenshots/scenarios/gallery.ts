import type { Page } from 'playwright-core';
import { expectHidden, expectVisible } from '../../browser/expectations';
import { getTiles, getTilesWithImage, longPressTile, scrollGallery } from '../../browser/gallery';
import { disableAirplaneMode, enableAirplaneMode } from '../../browser/phone';
import { createCameraFixture, ingestDemoPicture } from '../../server/factories';
import { waitForIdleWorker } from '../../server/jobs';
import type { Scenario } from '../scenario';

const PICTURE_LIST_URL = /\/api\/pictures\?/;

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export const filtering: Scenario = async ({ seedDemo, openPhone, capture, t }) => {
  const page = await openPhone({ user: (await seedDemo(40)).owner });
  await expectVisible(getTilesWithImage(page));
  await capture(page, 'content');

  await pressButton(page, t('gallery:filter.title'));
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox').nth(0).click();
  await sheet.getByRole('checkbox').nth(2).click();
  await sheet.getByRole('radio', { name: t('gallery:filter.lastWeek') }).click();
  await capture(page, 'filter-sheet');
  await sheet.getByRole('button').last().click();
  await capture(page, 'filtered');

  await pressButton(page, t('gallery:filter.lastWeek'));
  await sheet.getByRole('radio', { name: t('gallery:filter.range') }).click();
  await capture(page, 'filter-range');
  await sheet.getByRole('button').last().click();

  await page.getByRole('checkbox', { name: t('gallery:filter.sharedWithMe') }).click();
  await expectVisible(page.getByText(t('gallery:noMatch.message')));
  await capture(page, 'no-match');
};

export const viewOptions: Scenario = async ({ seedDemo, openPhone, capture, t, server }) => {
  const { owner, cameras } = await seedDemo();
  await ingestDemoPicture(server, cameras.barrier, 'empty-night-01.jpg');
  await waitForIdleWorker(server);
  const page = await openPhone({ user: owner });
  await pressButton(page, t('gallery:view.title'));
  await page.getByRole('switch', { name: t('gallery:view.stackSeries') }).click();
  await page.getByRole('switch', { name: t('gallery:view.hideEmpty') }).click();
  await capture(page, 'view-sheet');
  await pressButton(page, t('common:close'));
  await capture(page, 'stacked');
};

export const selection: Scenario = async ({ seedDemo, openPhone, capture, t }) => {
  const { owner, partner } = await seedDemo();
  const page = await openPhone({ user: owner });
  await longPressTile(getTilesWithImage(page).first());
  await getTiles(page).nth(3).click();
  await capture(page, 'selection');
  await pressButton(page, t('common:delete'));
  await capture(page, 'selection-delete');

  const viewerPage = await openPhone({ user: partner });
  await longPressTile(getTiles(viewerPage).filter({ hasText: 'Meadow' }).first());
  await capture(viewerPage, 'selection-viewer');
};

export const arrivals: Scenario = async ({ seedDemo, openPhone, capture, t, server }) => {
  const { owner, cameras, pictures } = await seedDemo();
  const setAnalysisState = async (pictureId: string, analysisState: 'queued' | 'failed') => {
    await server.database.deleteFrom('detections').where('pictureId', '=', pictureId).execute();
    await server.database
      .updateTable('pictures')
      .set({ analysisState })
      .where('id', '=', pictureId)
      .execute();
  };
  await setAnalysisState(pictures[0].id, 'queued');
  await setAnalysisState(pictures[1].id, 'failed');
  const page = await openPhone({ user: owner });
  await expectVisible(getTilesWithImage(page));
  await scrollGallery(page, 400);
  await ingestDemoPicture(server, cameras.barrier, 'red_deer-night-02.jpg', { receivedAt: new Date() });
  await waitForIdleWorker(server);
  const newPicturesLabel = t('gallery:newPictures', { count: 1 });
  await expectVisible(page.getByRole('button', { name: newPicturesLabel }));
  await capture(page, 'arrival-held');
  await pressButton(page, newPicturesLabel);
  await expectVisible(page.getByText(t('gallery:newCount', { count: 1 })));
  await capture(page, 'arrival-and-analysis');
};

export const loading: Scenario = async ({ seedDemo, openPhone, capture, t, server }) => {
  const emptyPage = await openPhone({ user: (await createCameraFixture(server)).owner });
  await expectVisible(emptyPage.getByText(t('gallery:empty.title')));
  await capture(emptyPage, 'empty');

  const { owner: user } = await seedDemo(70);
  const loadingPage = await openPhone({
    user,
    prepare: (page) => page.route(PICTURE_LIST_URL, () => undefined),
  });
  await expectVisible(loadingPage.getByRole('progressbar'));
  await capture(loadingPage, 'skeleton');

  const serverError = { status: 500, json: { code: 'internal_error', message: '' } };
  const errorPage = await openPhone({
    user,
    prepare: (page) => page.route(PICTURE_LIST_URL, (route) => route.fulfill(serverError)),
  });
  await expectVisible(errorPage.getByText(t('common:retry')));
  await capture(errorPage, 'error');

  const retryPage = await openPhone({
    user,
    prepare: (page) => page.route(/\/files\//, (route) => route.abort()),
  });
  await expectVisible(retryPage.getByLabel(t('gallery:tile.retryImage')));
  await capture(retryPage, 'retry-tiles');

  const pagingPage = await openPhone({ user, prepare: (page) => page.route(/beforeId/, () => undefined) });
  await expectVisible(getTiles(pagingPage));
  await scrollGallery(pagingPage, 100_000);
  await expectVisible(getTilesWithImage(pagingPage).last());
  await capture(pagingPage, 'loading-more');
};

export const pendingChanges: Scenario = async ({ seedDemo, openPhone, capture, t }) => {
  const page = await openPhone({ user: (await seedDemo()).owner });
  const starPicture = (index: number) => getTiles(page).nth(index).getByRole('button').last().click();
  await expectVisible(getTilesWithImage(page).nth(7));
  await enableAirplaneMode(page);
  await capture(page, 'offline');

  await disableAirplaneMode(page);
  await page.route(/favourite$/, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: '' } }),
  );
  await starPicture(0);
  await expectVisible(page.getByText(t('pendingChanges:banner.refused', { count: 1 })));
  await capture(page, 'refused');
  await expectHidden(page.getByText(t('pendingChanges:refusedToast')));
  await enableAirplaneMode(page);
  await starPicture(1);
  await starPicture(2);
  await capture(page, 'pending-banners');
  await pressButton(page, t('pendingChanges:banner.refused', { count: 1 }));
  await capture(page, 'pending-changes');

  await page.unroute(/favourite$/);
  await disableAirplaneMode(page);
  await pressButton(page, t('common:retry'));
  await expectVisible(page.getByText(t('pendingChanges:empty.title')));
  await capture(page, 'pending-none');
};
