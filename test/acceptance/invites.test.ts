import { expectHidden, expectVisible } from '../browser/expectations';
import { openPhone } from '../browser/phone';
import { createPreviewServer } from '../browser/previewServer';
import { createCameraFixture, createPicture, createUser, TEST_PASSWORD } from '../server/factories';
import { createInvite } from '../server/inviteFactories';

let server, owner, location, camera;

beforeEach(async () => {
  server = await createPreviewServer({ hasWorker: false });
  ({ owner, location, camera } = await createCameraFixture(server));
});

test('acceptance check 10: a partner who scans a viewer invite sees the location without delete or settings actions', async () => {
  await createPicture(server, camera);
  const ownerPage = await openPhone(server, { user: owner, path: `/location/${location.id}` });
  await ownerPage.getByRole('button', { name: 'Invite a partner' }).click();
  await ownerPage.getByRole('radio', { name: 'Viewer' }).click();
  await ownerPage.getByRole('button', { name: 'Create invite' }).click();
  const qrCodeImage = await ownerPage.getByRole('img', { name: 'QR code of the invite' }).screenshot();
  const page = await openPhone(server, { user: await createUser(server) });

  await page.getByRole('button', { name: 'Scan an invite' }).click();
  await page
    .getByLabel('QR code image')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer: qrCodeImage });
  await page.getByRole('button', { name: 'Accept invite' }).click();

  await expectVisible(page.getByText('Shared with you as a viewer'));
  await expectVisible(page.getByRole('button', { name: /^Old oak/ }));
  await expectHidden(page.getByRole('button', { name: /Add camera|Invite a partner/ }));

  await page.getByRole('button', { name: 'More' }).click();
  await expectVisible(page.getByRole('button', { name: 'Leave location' }));
  await expectHidden(page.getByRole('button', { name: /Delete|Edit/ }));
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Fox, Forest edge/ }).click();
  await expectVisible(page.getByRole('button', { name: 'Share', exact: true }));
  await expectHidden(page.getByRole('button', { name: /Delete|Correct/ }));

  await page.goto(`/camera/${camera.id}`);
  await expectVisible(page.getByText('Old oak'));
  await expectHidden(page.getByRole('button', { name: /More|Edit|Remove|Save|Copy/ }));
});

test('acceptance check 11: a second user who opens a used invite reads "Invite no longer valid"', async () => {
  const { path } = await createInvite(server, owner, location);
  const firstPage = await openPhone(server, { user: await createUser(server), path });
  await firstPage.getByRole('button', { name: 'Accept invite' }).click();
  await expectVisible(firstPage.getByText('Shared with you as a viewer'));

  const secondPage = await openPhone(server, { user: await createUser(server), path });

  await expectVisible(secondPage.getByText('Invite no longer valid'));
});

test('an invite that is opened while signed out can be accepted after registering', async () => {
  const { path } = await createInvite(server, owner, location, 'manager');
  const page = await openPhone(server, { path });

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('jonas@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'Accept invite' }).click();

  await expectVisible(page.getByText('Shared with you as a manager'));
});
