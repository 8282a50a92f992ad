import type { Page } from 'playwright-core';

export function getTiles(page: Page) {
  return page.getByTestId('pictureTile');
}

/** Matches the tiles whose image has been downloaded. */
export function getTilesWithImage(page: Page) {
  return getTiles(page).filter({ has: page.locator('img[src^="blob:"]') });
}

/** The list keeps recycled tiles mounted off screen, so a tile is found by its label. */
export function getTile(page: Page, title: string) {
  return getTiles(page).filter({ has: page.getByLabel(new RegExp(`^${title},`)) });
}

export function scrollGallery(page: Page, offset: number) {
  return page
    .getByTestId('galleryGrid')
    .locator('> div')
    .first()
    .evaluate((element, top) => element.scrollTo({ top }), offset);
}
