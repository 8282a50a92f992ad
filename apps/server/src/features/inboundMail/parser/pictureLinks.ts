/** `caption` holds the values of the element's `data-*` attributes, where some vendors put the capture time. */
export type PictureLink = { url: string; caption: string };

export const MIN_PICTURE_SIDE_PX = 120;

const PICTURE_PATH_PATTERN = /\.(?:jpe?g|png)$|\/getimage\//i;
const DECORATION_PATH_PATTERN =
  /\.(?:gif|svg|ico)$|(?<![a-z])(?:logo|icon|banner|badge|spacer|pixel|tracking|facebook|instagram|youtube)/i;

/** Returns null unless `url` is a web address. */
function getPath(url: string): string | null {
  return /^https?:\/\//i.test(url) && URL.canParse(url) ? new URL(url).pathname : null;
}

function isDeclaredSmall({ width, height, style = '' }: Record<string, string>): boolean {
  const styleSizes = [...style.matchAll(/(?<!-)(?:width|height): ?(\w+%?)/gi)].map(([, size]) => size);
  return [width, height, ...styleSizes].some(
    (size = '') => /^\d{1,3}(?:px)?$/.test(size) && parseInt(size, 10) < MIN_PICTURE_SIDE_PX,
  );
}

/** Returns the link of an `<img>`, unless its size or name shows that it is a logo or tracking pixel. */
export function findImageLink(attributes: Record<string, string>): PictureLink | undefined {
  const url = attributes.src?.trim() ?? '';
  const path = getPath(url);
  if (path === null || isDeclaredSmall(attributes)) {
    return undefined;
  }
  const caption = Object.entries(attributes)
    .filter(([name]) => name.startsWith('data-'))
    .map(([, value]) => value)
    .join('\n');
  return DECORATION_PATH_PATTERN.test(`${attributes.alt ?? ''} ${path}`) ? undefined : { url, caption };
}

/** Returns the URLs in `text` whose path names a picture. Others, such as unsubscribe links, are never opened. */
export function findTextLinks(text: string): PictureLink[] {
  return [...text.matchAll(/https?:\/\/[^\s<>"')\]]{1,2000}/gi)]
    .map(([url]) => url.replace(/[.,;]$/, ''))
    .filter((url) => {
      const path = getPath(url) ?? '';
      return PICTURE_PATH_PATTERN.test(path) && !DECORATION_PATH_PATTERN.test(path);
    })
    .map((url) => ({ url, caption: '' }));
}
