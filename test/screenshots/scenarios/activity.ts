import { getSpeciesName } from '@trail-camera/contract/species';
import { expectHidden, expectVisible } from '../../browser/expectations';
import { enableAirplaneMode } from '../../browser/phone';
import { createLocation, createUser } from '../../server/factories';
import type { Scenario } from '../scenario';

/** Enough for one species to show a pattern. */
const PICTURE_COUNT = 130;

export const report: Scenario = async ({ seedDemo, openPhone, t, language, capture }) => {
  const { owner } = await seedDemo(PICTURE_COUNT);
  const page = await openPhone({ user: owner, path: '/activity' });
  let speciesLabel = t('activity:filter.allSpecies');

  async function pickSpecies(speciesCode: string) {
    await page.getByRole('button', { name: speciesLabel, exact: true }).click();
    speciesLabel = getSpeciesName(speciesCode, language);
    await page.getByRole('dialog').getByRole('textbox').fill(speciesLabel);
    await page.getByRole('radio', { name: speciesLabel }).first().click();
    await expectHidden(page.getByRole('dialog'));
  }

  await expectVisible(page.getByText(t('activity:where'), { exact: true }));
  await capture(page, 'all-species');
  await page.getByText(t('activity:definition')).scrollIntoViewIfNeeded();
  await capture(page, 'species-mix');

  await page.reload();
  await page.getByRole('button', { name: t('activity:filter.allLocations') }).click();
  await capture(page, 'locations');
  await page.getByRole('button', { name: t('common:done') }).click();

  await pickSpecies('raccoon');
  await expectVisible(page.getByText(t('activity:empty')));
  await capture(page, 'empty');

  await pickSpecies('badger');
  await expectVisible(page.getByText(t('activity:noPeak.tooFew')));
  await capture(page, 'too-little-data');

  await pickSpecies('wild_boar');
  await expectVisible(page.getByText(t('activity:peak.label')));
  await capture(page, 'one-species');

  await page.getByRole('button', { name: t('activity:peak.label') }).click();
  await expectVisible(page.getByTestId('pictureTile').first());
  await capture(page, 'peak-in-gallery');
  await page.getByRole('tab', { name: t('activity:title') }).click();

  await enableAirplaneMode(page);
  await page.reload();
  await expectVisible(page.getByText(t('activity:peak.label')));
  await capture(page, 'offline');
};

export const withoutData: Scenario = async ({ server, openPhone, t, capture }) => {
  const user = await createUser(server);
  await createLocation(server, user);
  const page = await openPhone({
    user,
    path: '/activity',
    prepare: (newPage) => newPage.route('**/api/activity*', () => undefined),
  });
  await expectVisible(page.getByRole('progressbar'));
  await capture(page, 'loading');

  const json = { code: 'internal_error', message: 'scenario' };
  await page.route('**/api/activity*', (route) => route.fulfill({ status: 500, json }));
  await page.reload();
  await expectVisible(page.getByText(t('common:errorState.failed')));
  await capture(page, 'error');
};
