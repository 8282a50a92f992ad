import { expectVisible } from '../../browser/expectations';
import { requestMagicLink } from '../../server/accountFactories';
import { createUser } from '../../server/factories';
import type { Scenario } from '../scenario';

export const accountStates: Scenario = async ({ seedDemo, openPhone, t, capture }) => {
  const { owner } = await seedDemo(4);
  const page = await openPhone({ user: owner, path: '/account' });
  const pressButton = (key: string) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  await expectVisible(page.getByText(owner.email));
  await capture(page, 'account');

  await pressButton('account:profile.title');
  await capture(page, 'account-profile');
  await pressButton('common:back');

  await pressButton('account:password.title');
  await page.getByLabel(t('account:password.current')).fill('wrong password');
  await page.getByLabel(t('account:password.new')).fill('a new password');
  await pressButton('account:password.submit');
  await expectVisible(page.getByText(t('errors:wrong_password')));
  await capture(page, 'account-password');
  await pressButton('common:back');
  await capture(page, 'unsaved-changes');
  await pressButton('common:unsavedChanges.discard');

  for (const screenName of ['language', 'privacy', 'licences']) {
    await pressButton(`account:${screenName}.title`);
    await capture(page, `account-${screenName}`);
    await pressButton('common:back');
  }

  await pressButton('account:signOut.action');
  await capture(page, 'account-sign-out');
  await pressButton('common:cancel');

  await pressButton('account:deleteData.title');
  await expectVisible(page.getByText(t('account:deleteData.locations')));
  await capture(page, 'account-delete-data');
  await pressButton('account:deleteData.title');
  await capture(page, 'account-delete-data-confirmation');
};

export const unverifiedAccountStates: Scenario = async ({ server, openPhone, t, capture }) => {
  const user = await createUser(server, { email: 'anna@example.com' });
  const page = await openPhone({ user, path: '/account' });
  await expectVisible(page.getByText(t('account:verification.title')));
  await capture(page, 'account-unverified');

  await page.goto(`/sign-in/${await requestMagicLink(server, user.email)}`);
  await expectVisible(page.getByText(t('auth:magicLink.confirmTitle')));
  await capture(page, 'magic-link-signed-in');

  await page.getByRole('button', { name: t('auth:magicLink.confirm') }).click();
  await expectVisible(page.getByText(t('account:password.revokedTitle')));
  await capture(page, 'account-password-revoked');
};
