import type { BrowserContextOptions, Page } from 'playwright-core';
import { registerCleanup } from '../server/cleanup';
import { getBrowser } from './chromium';
import type { PreviewServer } from './previewServer';

const ACTION_TIMEOUT_MS = 30_000;

export type PhoneOptions = BrowserContextOptions & {
  /** A user from `createUser`, who starts signed in. */
  user?: { token: string };
  /** A path from the app's `linkConfig.ts`. */
  path?: string;
  /** Runs before the app loads, for example to intercept requests. */
  prepare?: (page: Page) => unknown;
};

/** Opens the app in a browser profile of its own, as on a separate phone. */
export async function openPhone(
  server: PreviewServer,
  { user, path = '/', prepare, ...contextOptions }: PhoneOptions = {},
) {
  const localStorage = user ? [{ name: 'session', value: JSON.stringify({ token: user.token, user }) }] : [];
  const context = await (
    await getBrowser()
  ).newContext({
    baseURL: server.previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: server.previewUrl, localStorage }] },
    ...contextOptions,
  });
  registerCleanup(() => context.close());
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(path);
  return page;
}

function isAppFile(url: URL) {
  return url.protocol === 'http:' && !/^\/(api|map)\//.test(url.pathname);
}

/** Cuts the network. The app's own files still load, as they do on a phone, so `restartApp` works. */
export async function enableAirplaneMode(page: Page) {
  await page.context().route(isAppFile, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}

export async function disableAirplaneMode(page: Page) {
  await page.context().setOffline(false);
  await page.context().unroute(isAppFile);
}

/** A cold start. Unlike a phone, the preview saves its database asynchronously, which a reload would abort. */
export async function restartApp(page: Page) {
  await page.evaluate(async () => {
    // This timer fires after the one that starts a save, and a read waits for every earlier write.
    await new Promise((resolve) => setTimeout(resolve));
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const count = request.result.transaction('keyval').objectStore('keyval').count();
    await new Promise((resolve) => count.addEventListener('success', resolve));
  });
  await page.reload();
}
