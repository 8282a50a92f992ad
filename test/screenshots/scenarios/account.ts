import { expectVisible } from '../../browser/expectations';
import { enableAirplaneMode } from '../../browser/phone';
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
  await capture(page, 'overview');

  await pressButton('account:profile.title');
  await capture(page, 'profile');
  await pressButton('common:back');

  await pressButton('account:password.title');
  await page.getByLabel(t('account:password.current')).fill('wrong password');
  await page.getByLabel(t('account:password.new')).fill('a new password');
  await pressButton('account:password.submit');
  await expectVisible(page.getByText(t('errors:wrong_password')));
  await capture(page, 'password');
  await pressButton('common:back');
  await capture(page, 'unsaved-changes');
  await pressButton('common:unsavedChanges.discard');

  for (const screenName of ['language', 'privacy', 'licences']) {
    await pressButton(`account:${screenName}.title`);
    await capture(page, screenName);
    await pressButton('common:back');
  }

  await pressButton('account:signOut.action');
  await capture(page, 'sign-out');
  await pressButton('common:cancel');

  await pressButton('account:deleteData.title');
  await expectVisible(page.getByText(t('account:deleteData.locations')));
  await capture(page, 'delete-data');
  await pressButton('account:deleteData.title');
  await capture(page, 'delete-data-confirmation');
};

export const unverifiedAccountStates: Scenario = async ({ server, openPhone, t, capture }) => {
  const user = await createUser(server, { email: 'anna@example.com' });
  const page = await openPhone({ user, path: '/account' });
  await expectVisible(page.getByText(t('account:verification.title')));
  await capture(page, 'unverified');

  await page.goto(`/sign-in/${await requestMagicLink(server, user.email)}`);
  await expectVisible(page.getByText(t('auth:magicLink.confirmTitle')));
  await capture(page, 'magic-link-signed-in');

  await page.getByRole('button', { name: t('auth:magicLink.confirm') }).click();
  await expectVisible(page.getByText(t('account:password.revokedTitle')));
  await capture(page, 'password-revoked');
};

export const signOutWithUnsentChanges: Scenario = async ({ seedDemo, openPhone, t, capture }) => {
  const { owner } = await seedDemo(4);
  const page = await openPhone({ user: owner });
  const favouriteButton = page.getByRole('button', { name: t('gallery:tile.addFavourite') }).first();
  await expectVisible(favouriteButton);
  await enableAirplaneMode(page);
  await favouriteButton.click();

  await page.getByRole('tab', { name: t('common:tabs.Account') }).click();
  await capture(page, 'offline');
  await page.getByRole('button', { name: t('account:signOut.action') }).click();
  await expectVisible(page.getByText(t('account:signOut.unsentMessage', { count: 1 })));
  await capture(page, 'sign-out-unsent-changes');
};
