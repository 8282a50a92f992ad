import { expectVisible } from '../../browser/expectations';
import { createLocation, createUser } from '../../server/factories';
import { createInvite } from '../../server/inviteFactories';
import type { Scenario } from '../scenario';

export const invitation: Scenario = async ({ server, openPhone, t, capture }) => {
  const owner = await createUser(server, { email: 'anna@example.com' });
  const location = await createLocation(server, owner);
  const ownerPage = await openPhone({ user: owner, path: `/location/${location.id}/invite` });
  await expectVisible(ownerPage.getByText(t('invites:create.submit')));
  await capture(ownerPage, 'role');
  await ownerPage.getByRole('button', { name: t('invites:create.submit') }).click();
  await expectVisible(ownerPage.getByLabel(t('invites:create.qrCode')));
  await capture(ownerPage, 'qr-code');

  const { path } = await createInvite(server, owner, location, 'manager');
  await ownerPage.goto(path);
  await ownerPage.getByRole('button', { name: t('invites:accept.submit') }).click();
  await expectVisible(ownerPage.getByText(t('invites:accept.alreadyMemberMessage')));
  await capture(ownerPage, 'already-member');

  const signedOutPage = await openPhone({ path });
  await expectVisible(signedOutPage.getByText(t('invites:accept.signedOut')));
  await capture(signedOutPage, 'signed-out');

  const page = await openPhone({ user: await createUser(server), path: '/scan-invite' });
  await page.getByRole('button', { name: t('invites:scan.submit') }).click();
  await capture(page, 'scan');

  await page.goto(path);
  await expectVisible(page.getByText(t('invites:accept.submit')));
  await capture(page, 'accept');

  await page.goto('/invite/unknown');
  await expectVisible(page.getByText(t('invites:accept.invalid')));
  await capture(page, 'invalid');

  await page.route('**/api/invites/preview', () => undefined);
  await page.reload();
  await expectVisible(page.getByRole('progressbar'));
  await capture(page, 'loading');
};
