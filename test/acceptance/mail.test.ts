import { readDemoFile } from '@trail-camera/dev/demoPictures';
import { expectInViewport, expectVisible } from '../browser/expectations';
import { openPhone } from '../browser/phone';
import { createPreviewServer } from '../browser/previewServer';
import { createLocation, createUser } from '../server/factories';
import { sendMail } from '../server/mailFactories';

/** Adds a camera of another brand in the app, and reads its address from the screen. */
async function addForeignCamera() {
  const server = await createPreviewServer();
  const user = await createUser(server);
  const location = await createLocation(server, user);
  const page = await openPhone(server, { user, path: `/location/${location.id}` });
  await page.getByRole('button', { name: 'Add camera' }).first().click();
  await page.getByRole('radio', { name: 'Other brand' }).click();
  await page.getByRole('button', { name: 'Create address' }).click();
  return { server, page, address: await page.getByText(/^cam-.+@/).innerText() };
}

test('acceptance check 2: a foreign camera shows its inbound address and waits for its first picture', async () => {
  const { page, address } = await addForeignCamera();

  expect(address).toMatch(/^cam-[a-z\d]{8}@in\.trailcam\.example$/);
  await expectVisible(page.getByText('Waiting for first picture'));
});

test('a small phone shows without scrolling that the first picture is awaited', async () => {
  const { page } = await addForeignCamera();

  await page.setViewportSize({ width: 360, height: 640 });

  await expectInViewport(page.getByText('Waiting for first picture'));
});

test('acceptance check 3: a mailed boar appears with a "Wild boar" box, and the camera turns online', async () => {
  const { server, page, address } = await addForeignCamera();
  const filename = 'wild_boar-day-01.jpg';

  await sendMail(server, { to: address, attachments: [{ filename, content: await readDemoFile(filename) }] });

  await expectVisible(page.getByText('Your first picture is here'));
  await page
    .getByRole('button', { name: /Wild boar, Forest edge/ })
    .last()
    .click();
  await expectVisible(page.getByText(/Wild boar\W*\d+\s%/));
  await page.goto('/cameras');
  await expectVisible(page.getByRole('heading', { name: 'Online' }));
});

test('the address can be copied', async () => {
  const { page, address } = await addForeignCamera();

  await page.getByRole('button', { name: 'Copy address' }).click();

  await expectVisible(page.getByText('Copied'));
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(address);
});
