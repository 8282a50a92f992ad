import { expectVisible } from '../browser/expectations';
import { openPhone } from '../browser/phone';
import { createPreviewServer } from '../browser/previewServer';
import { getMailedLink, requestMagicLink } from '../server/accountFactories';
import { createUser } from '../server/factories';

test('a mailed sign-in link registers a new address', async () => {
  const server = await createPreviewServer();
  const page = await openPhone(server);
  await page.getByRole('textbox', { name: 'E-mail' }).fill('anna@example.com');
  await page.getByRole('button', { name: 'E-mail me a sign-in link' }).click();
  await expectVisible(page.getByText('Check your e-mail'));

  await page.goto(getMailedLink(server));

  await expectVisible(page.getByRole('button', { name: 'Add location' }));
});

test('a sign-in link that revokes the current session still asks for a new password', async () => {
  const server = await createPreviewServer();
  const user = await createUser(server);
  const page = await openPhone(server, {
    user,
    path: `/sign-in/${await requestMagicLink(server, user.email)}`,
  });

  await page.getByRole('button', { name: 'Continue' }).click();

  await expectVisible(page.getByText('Choose a new password'));
});

test('"Delete my data" ends at Sign-in', async () => {
  const server = await createPreviewServer();
  const page = await openPhone(server, { user: await createUser(server), path: '/account/delete' });

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expectVisible(page.getByText('Your account has been deleted'));
  await expectVisible(page.getByRole('button', { name: 'Sign in', exact: true }));
});
