import type { Locator, Page } from 'playwright-core';
import { waitUntil } from '../server/waitUntil';

export function getTiles(page: Page) {
  return page.getByTestId('pictureTile');
}

/** Matches the tiles whose image has been downloaded. */
export function getTilesWithImage(page: Page) {
  return getTiles(page).filter({ has: page.locator('img[src^="blob:"]') });
}

export function getTile(page: Page, title: string) {
  return getTiles(page).filter({ has: page.getByLabel(new RegExp(`^${title},`)) });
}

/** Scrolls with the wheel, as the list tells a user's scrolling from its own, and waits for the movement. */
export async function scrollGallery(page: Page, distance: number) {
  const grid = page.getByTestId('galleryGrid');
  await grid.hover();
  await page.mouse.wheel(0, distance);
  await waitUntil(() =>
    grid.evaluate((element) => [...element.querySelectorAll('div')].some((child) => child.scrollTop > 0)),
  );
}

/** Holds `tile` until selection mode starts. A fixed delay would be a tap on a busy machine. */
export async function longPressTile(tile: Locator) {
  await tile.hover();
  await tile.page().mouse.down();
  await tile.getByRole('checkbox').waitFor();
  await tile.page().mouse.up();
}
