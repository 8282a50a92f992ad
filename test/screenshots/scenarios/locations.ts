import { DEMO_SITES } from '@trail-camera/dev/mapStyle/demoSites';
import { expectVisible } from '../../browser/expectations';
import { blockMapStyle, waitForMap } from '../../browser/map';
import { createUser } from '../../server/factories';
import { createInvite } from '../../server/inviteFactories';
import type { Scenario } from '../scenario';

export const firstLocation: Scenario = async ({ server, openPhone, t, capture }) => {
  const page = await openPhone({ user: await createUser(server) });
  const clickButton = (name: string) => page.getByRole('button', { name }).click();
  await expectVisible(page.getByText(t('onboarding:title')));
  await capture(page, 'onboarding');

  await clickButton(t('locations:add'));
  await waitForMap(page);
  await clickButton(t('locations:edit.useCurrentPosition'));
  await expectVisible(page.getByText(t('map:position.refused')));
  await clickButton(t('locations:edit.save'));
  await capture(page, 'edit-errors');

  await page.reload();
  await page.getByRole('textbox', { name: t('locations:edit.name') }).fill('Forest edge');
  const { lat, lng } = DEMO_SITES.forest_edge;
  await page.getByRole('textbox', { name: t('locations:edit.coordinates') }).fill(`${lat}, ${lng}`);
  await waitForMap(page);
  await capture(page, 'edit-filled');

  await clickButton(t('locations:timezone.title'));
  await capture(page, 'edit-timezone');
  await clickButton(t('common:close'));

  await clickButton(t('locations:edit.save'));
  await expectVisible(page.getByText(t('locations:detail.noPictures')));
  await waitForMap(page);
  await capture(page, 'detail-empty');
};

export const mapUnreachable: Scenario = async ({ server, openPhone, t, capture }) => {
  const page = await openPhone({
    user: await createUser(server),
    path: '/edit-location',
    prepare: blockMapStyle,
  });
  await expectVisible(page.getByText(t('locations:edit.mapUnreachable')));
  await capture(page, 'edit-map-unreachable');

  await page.getByRole('textbox', { name: t('locations:edit.name') }).fill('Forest edge '.repeat(6));
  await page.getByRole('textbox', { name: t('locations:edit.coordinates') }).fill('95, 9');
  await page.getByRole('button', { name: t('locations:edit.save') }).click();
  await expectVisible(page.getByText(t('locations:edit.nameTooLong')));
  await capture(page, 'edit-invalid');
};

export const roles: Scenario = async ({ server, seedDemo, openPhone, t, capture }) => {
  const { owner, partner, locationIds } = await seedDemo();
  await createInvite(server, owner, { id: locationIds.bait_site });
  const page = await openPhone({ user: owner, path: `/location/${locationIds.bait_site}` });
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await waitForMap(page);
  await capture(page, 'detail-owner');

  await page.getByText(t('invites:open.revoke')).scrollIntoViewIfNeeded();
  await capture(page, 'detail-members');

  await clickButton(t('common:more'));
  await clickButton(t('locations:detail.delete'));
  await capture(page, 'detail-delete');
  await clickButton(t('common:cancel'));

  await page.getByRole('button', { name: partner.displayName }).click();
  await capture(page, 'detail-member');
  await clickButton(t('locations:members.revoke'));
  await capture(page, 'detail-revoke');

  const partnerPage = await openPhone({ user: partner, path: `/location/${locationIds.bait_site}` });
  await waitForMap(partnerPage);
  await capture(partnerPage, 'detail-manager');

  await partnerPage.goto(`/location/${locationIds.meadow}`);
  await waitForMap(partnerPage);
  await capture(partnerPage, 'detail-viewer');
  await partnerPage.getByRole('button', { name: t('common:more') }).click();
  await partnerPage.getByRole('button', { name: t('locations:detail.leave') }).click();
  await capture(partnerPage, 'detail-leave');

  await partnerPage.goto(`/location/${locationIds.forest_edge}`);
  await expectVisible(partnerPage.getByText(t('locations:gone.title')));
  await capture(partnerPage, 'detail-gone');
};
