import { DEMO_SITES } from '@trail-camera/dev/mapStyle/demoSites';
import { expectCount, expectVisible } from '../../browser/expectations';
import { blockMapStyle, waitForMap } from '../../browser/map';
import { createLocation, createUser } from '../../server/factories';
import type { Scenario } from '../scenario';

export const pins: Scenario = async ({ server, seedDemo, openPhone, t, capture }) => {
  const { owner } = await seedDemo();
  const page = await openPhone({ user: owner, path: '/map' });
  await waitForMap(page);
  await expectCount(page.getByTestId('map').getByTestId('pictureImage'), 4);
  await capture(page, 'pins');

  await createLocation(server, owner, { ...DEMO_SITES.meadow, name: 'Salt lick behind the old high seat' });
  await expectVisible(page.getByText('+1'));
  await page.getByRole('button', { name: t('map:showPosition') }).click();
  await expectVisible(page.getByText(t('map:position.refused')));
  await capture(page, 'close-pins');

  await page.getByText('+1').click();
  await capture(page, 'cluster');

  await blockMapStyle(page);
  await page.reload();
  await expectVisible(page.getByText(t('map:unreachable')));
  await capture(page, 'list');
};

export const noLocations: Scenario = async ({ server, openPhone, t, capture }) => {
  const page = await openPhone({ user: await createUser(server), path: '/map' });
  await expectVisible(page.getByText(t('map:empty')));
  await capture(page, 'empty');
};
