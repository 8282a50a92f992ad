import type { Locator } from 'playwright-core';
import { waitUntil } from '../server/waitUntil';

// Screens below the top one stay mounted but hidden, so only visible matches count.

/** Waits until at least one match of `locator` is visible. */
export async function expectVisible(locator: Locator) {
  await locator.filter({ visible: true }).first().waitFor();
}

/** Waits until no match of `locator` is visible. */
export function expectHidden(locator: Locator) {
  return expectCount(locator, 0);
}

/** Waits until exactly `expectedCount` matches of `locator` are visible. */
export async function expectCount(locator: Locator, expectedCount: number) {
  const visibleMatches = locator.filter({ visible: true });
  if (expectedCount > 0) {
    await visibleMatches.nth(expectedCount - 1).waitFor();
  }
  await visibleMatches.nth(expectedCount).waitFor({ state: 'detached' });
}

/** Waits until the only visible match of `locator` lies wholly on the screen, without scrolling to it. */
export async function expectInViewport(locator: Locator) {
  const viewport = locator.page().viewportSize();
  await waitUntil(async () => {
    const { x, y, width, height } = await locator.filter({ visible: true }).boundingBox();
    return x >= 0 && y >= 0 && x + width <= viewport.width && y + height <= viewport.height;
  });
}
