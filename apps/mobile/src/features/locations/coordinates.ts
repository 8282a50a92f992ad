import { type Coordinates, coordinatesSchema } from '@trail-camera/contract/locations';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, optionally followed by minutes and seconds. */
const ANGLE = `[-+]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'?(?: ?${NUMBER} ?")?)?)?`;
// German writes O for east.
const PAIR_PATTERN = new RegExp(
  `^([NS] ?${ANGLE}|${ANGLE} ?[NS]?)[ ,;/]+([EOW] ?${ANGLE}|${ANGLE} ?[EOW]?)$`,
);

/** In a maps link, a dropped pin precedes the centre of the view. */
const LINK_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /[?&](?:q|query|ll|coordinate)=(-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i,
  /(?:@|geo:)(-?\d+\.\d+),(-?\d+\.\d+)/,
];

function normalizeText(text: string): string {
  const plainText = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();
  // Without any decimal point, a comma between digits is a decimal comma.
  return plainText.includes('.') ? plainText : plainText.replace(/(\d+),(\d+)/g, '$1.$2');
}

function parseAngle(text: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = text.match(new RegExp(NUMBER, 'g'))?.map(Number) ?? [];
  if (minutes >= 60 || seconds >= 60) {
    return NaN;
  }
  return (degrees + minutes / 60 + seconds / 3600) * (/[-SW]/.test(text) ? -1 : 1);
}

/** Reads latitude and longitude as decimal degrees, as degrees, minutes and seconds, or from a maps link. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const match =
    LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean) ??
    PAIR_PATTERN.exec(normalizeText(text));
  const [, latText = '', lngText = ''] = match ?? [];
  return coordinatesSchema.safeParse({ lat: parseAngle(latText), lng: parseAngle(lngText) }).data;
}

/** Five decimals are about a metre. Maps apps expect the decimal point in every language. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
