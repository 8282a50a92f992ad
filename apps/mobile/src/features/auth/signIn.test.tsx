import { screen, userEvent } from '@testing-library/react-native';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { renderApp } from '@trail-camera/test/app/renderApp';

test('signs in', async () => {
  const server = installFakeServer();
  server.on('POST', '/auth/sign-in', () => ({ token: 'token', user: server.user }));
  await renderApp({ server, isSignedIn: false, path: 'account/language' });

  await userEvent.paste(await screen.findByLabelText('E-mail'), 'a@example.org');
  await userEvent.paste(screen.getByLabelText('Password'), 'secret');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('radio', { name: 'Deutsch' })).toBeOnTheScreen();
});
