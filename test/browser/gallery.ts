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

/** Runs in the page. A scroll event precedes its frame, so the app has then seen the final offset. */
async function isScrolledAndAtRest(grid: Element) {
  const scrollView = [...grid.querySelectorAll('div')].find((child) => child.scrollTop > 0);
  const offset = scrollView?.scrollTop;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  return scrollView !== undefined && scrollView.scrollTop === offset;
}

/** Scrolls with the wheel, as the list tells a user's scrolling from its own, and waits for the movement to end. */
export async function scrollGallery(page: Page, distance: number) {
  const grid = page.getByTestId('galleryGrid');
  await grid.hover();
  await page.mouse.wheel(0, distance);
  await waitUntil(() => grid.evaluate(isScrolledAndAtRest));
}

/** Holds `tile` until selection mode starts. A fixed delay would be a tap on a busy machine. */
export async function longPressTile(tile: Locator) {
  await tile.hover();
  await tile.page().mouse.down();
  await tile.getByRole('checkbox').waitFor();
  await tile.page().mouse.up();
}

/** Records, in each frame from the app's start, how far the first tile is below the top of the grid. */
export function recordTileOffsets(page: Page) {
  return page.addInitScript(async () => {
    globalThis.tileOffsets = new Set();
    for (;;) {
      await new Promise(requestAnimationFrame);
      const grid = document.querySelector('[data-testid=galleryGrid]');
      const tile = grid?.querySelector('[data-testid=pictureTile]');
      if (tile?.checkVisibility({ opacityProperty: true })) {
        globalThis.tileOffsets.add(tile.getBoundingClientRect().y - grid.getBoundingClientRect().y);
      }
    }
  });
}

/** Returns the distinct offsets that `recordTileOffsets` has seen, once the tile is at rest. */
export async function getRecordedTileOffsets(page: Page) {
  const tile = await getTiles(page).first().elementHandle();
  await tile.waitForElementState('stable');
  return page.evaluate(() => [...globalThis.tileOffsets]);
}
