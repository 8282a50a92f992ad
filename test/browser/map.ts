import type { Page } from 'playwright-core';
import { expectVisible } from './expectations';

export function getLoadedMap(page: Page) {
  return page.locator('[data-testid=map][aria-busy=false]');
}

export function waitForMap(page: Page) {
  return expectVisible(getLoadedMap(page));
}

export function blockMapStyle(page: Page) {
  return page.route('**/map/style.json', (route) => route.abort());
}
