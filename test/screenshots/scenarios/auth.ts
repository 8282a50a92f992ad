import type { Page } from 'playwright-core';
import { expectVisible } from '../../browser/expectations';
import { enableAirplaneMode } from '../../browser/phone';
import { getMailedLink, repeatConcurrently, signIn } from '../../server/accountFactories';
import { createUser } from '../../server/factories';
import { waitUntil } from '../../server/waitUntil';
import type { Scenario, ScenarioContext } from '../scenario';

async function submitCredentials(
  page: Page,
  t: ScenarioContext['t'],
  email: string,
  password: string,
  submitKey: string,
) {
  await page.getByRole('textbox', { name: t('auth:email'), exact: true }).fill(email);
  await page.getByRole('textbox', { name: t('auth:password'), exact: true }).fill(password);
  await page.getByRole('button', { name: t(submitKey), exact: true }).click();
}

export const signInStates: Scenario = async ({ server, openPhone, t, capture }) => {
  const { email } = await createUser(server, { email: 'anna@example.com' });
  const page = await openPhone();
  const submit = (password: string) => submitCredentials(page, t, email, password, 'auth:signIn.submit');
  await expectVisible(page.getByText(t('auth:signIn.subtitle')));
  await capture(page, 'sign-in');

  await submit('wrong password');
  await expectVisible(page.getByText(t('errors:wrong_credentials')));
  await capture(page, 'sign-in-wrong-password');

  await repeatConcurrently(10, () => signIn(server, email, 'wrong password'));
  await submit('wrong password');
  await expectVisible(page.getByText(t('errors:rate_limited')));
  await capture(page, 'sign-in-too-many-attempts');

  await page.getByRole('button', { name: t('auth:signIn.sendLink') }).click();
  await expectVisible(page.getByText(t('auth:linkSent.title')));
  await capture(page, 'sign-in-link-sent');

  await enableAirplaneMode(page);
  await submit('wrong password');
  await expectVisible(page.getByText(t('auth:unavailable')));
  await capture(page, 'sign-in-unavailable');
};

export const registerStates: Scenario = async ({ server, openPhone, t, capture }) => {
  const { email } = await createUser(server, { email: 'anna@example.com' });
  const page = await openPhone({ path: '/register' });
  await submitCredentials(page, t, email, 'short', 'auth:register.submit');
  await expectVisible(page.getByText(t('auth:passwordTooShort', { count: 8 })));
  await capture(page, 'register-short-password');

  await submitCredentials(page, t, email, 'long enough', 'auth:register.submit');
  await expectVisible(page.getByText(t('errors:email_taken')));
  await capture(page, 'register-address-taken');
};

export const linkStates: Scenario = async ({ server, openPhone, t, capture }) => {
  const signedOutPage = await openPhone({ path: '/sign-in/expired' });
  await expectVisible(signedOutPage.getByText(t('auth:magicLink.invalidTitle')));
  await capture(signedOutPage, 'magic-link-expired');

  const user = await createUser(server, { email: 'anna@example.com' });
  const page = await openPhone({ user, path: '/verify-email/expired' });
  await expectVisible(page.getByText(t('auth:verifyEmail.invalidTitle')));
  await capture(page, 'verify-email-expired');

  await page.getByRole('button', { name: t('auth:verifyEmail.resend') }).click();
  await waitUntil(() => server.mailSender.sentMails.at(0));
  await page.goto(getMailedLink(server));
  await expectVisible(page.getByText(t('auth:verifyEmail.doneTitle')));
  await capture(page, 'verify-email-done');

  await page.goto(`${server.url}/invite/token`);
  await capture(page, 'link-fallback-page');
};

export const expiredSession: Scenario = async ({ server, openPhone, t, capture }) => {
  const page = await openPhone({ user: { ...(await createUser(server)), token: 'expired' } });
  await expectVisible(page.getByText(t('errors:unauthenticated')));
  await capture(page, 'session-expired');
};
