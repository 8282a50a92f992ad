import { act, render, screen, waitFor, within } from '@testing-library/react-native';
import { APP_LINK_SCHEME } from '@trail-camera/contract/links';
import { App } from '@trail-camera/mobile/src/App';
import { storeSession } from '@trail-camera/mobile/src/store/sessionStorage';
import { alert, toast } from 'burnt';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { SERVER_URL } from './factories';
import { type FakeServer, installFakeServer } from './fakeServer';
import { createFakeServices, type FakeServices } from './fakeServices';
import { phoneSettings } from './localizationMock';

type RenderOptions = {
  /** The link that launches the app, such as `camera/<id>`. See `linkConfig.ts`. */
  path?: string;
  server?: FakeServer;
  /** Pass the services of an earlier render to restart the app with its storage. */
  services?: FakeServices;
  isSignedIn?: boolean;
  phoneLanguage?: string;
};

/** Starts the whole app with fake services and a fake server, signed in as `server.user` by default. */
export async function renderApp(options: RenderOptions = {}) {
  const { path, server = installFakeServer(), isSignedIn = true, phoneLanguage = 'en' } = options;
  const services = options.services ?? (await createFakeServices());
  if (isSignedIn) {
    await storeSession(services.secureStorage, { token: 'session-token', user: server.user });
  }
  phoneSettings.languageCode = phoneLanguage;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `${APP_LINK_SCHEME}://${path}` : null);

  const { unmount } = render(createElement(App, { services, apiUrl: SERVER_URL }));
  await waitFor(() => expect(Linking.addEventListener).toHaveBeenCalled());
  await act(async () => undefined);
  return { server, services, unmount };
}

/** Opens a link while the app is running. */
export async function openLink(url: string) {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.calls.at(-1);
  await act(async () => handleUrl({ url }));
}

/** Returns queries for the open confirm dialog. */
export async function findConfirmDialog() {
  return within(await screen.findByTestId('confirmDialog'));
}

export function expectToast(title: string) {
  const listTitles = () =>
    [...jest.mocked(toast).mock.calls, ...jest.mocked(alert).mock.calls].map(([options]) => options.title);
  return waitFor(() => expect(listTitles()).toContain(title));
}
