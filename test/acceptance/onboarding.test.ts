import { expectVisible } from '../browser/expectations';
import { getLoadedMap } from '../browser/map';
import { openPhone } from '../browser/phone';
import { createPreviewServer } from '../browser/previewServer';
import { createUser, TEST_PASSWORD } from '../server/factories';
import { fetchBody } from '../server/requests';

test('acceptance check 1: a new account sees Onboarding with "Add location"', async () => {
  const page = await openPhone(await createPreviewServer(), { path: '/register' });

  await page.getByRole('textbox', { name: 'E-mail' }).fill('anna@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();

  await expectVisible(page.getByText('Three steps to your first picture'));
  await expectVisible(page.getByRole('button', { name: 'Add location' }));
});

test('a location is saved where the map was tapped', async () => {
  const server = await createPreviewServer();
  const user = await createUser(server);
  const page = await openPhone(server, { user });
  await page.getByRole('button', { name: 'Add location' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bait site');

  // The map starts at the centre of Germany, and Playwright clicks an element's centre.
  await getLoadedMap(page).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expectVisible(page.getByRole('heading', { name: 'Bait site' }));
  expect(await fetchBody(server, user, 'GET', '/api/locations')).toMatchObject([
    { lat: expect.closeTo(51.3, 0), lng: expect.closeTo(10.4, 0), timezone: 'Europe/Berlin' },
  ]);
});
