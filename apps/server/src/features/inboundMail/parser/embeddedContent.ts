import { MAX_PICTURE_COUNT_PER_MESSAGE } from '@trail-camera/contract/messageLog';
import { detectFileType } from './fileSignatures';
import type { MimePart } from './mimeParts';

type EmbeddedMessage = { bytes: Buffer; isForwarded: boolean };

const MAX_PREAMBLE_BYTES = 64 * 1024;
const FIRST_DELIMITER_PATTERN = /^--([^\s"][^\r\n"]{0,200})\r?\ncontent-/im;
const DATA_URL_PATTERN = /data:image\/\w{1,10};base64,([\w+/=\r\n]+)/gi;

/** Returns the parts of a multipart whose header is missing or malformed, under a valid header. */
function repairMultipart(bytes: Buffer): Buffer | undefined {
  const boundary = FIRST_DELIMITER_PATTERN.exec(bytes.toString('latin1', 0, MAX_PREAMBLE_BYTES))?.[1];
  return boundary === undefined
    ? undefined
    : Buffer.concat([Buffer.from(`Content-Type: multipart/mixed; boundary="${boundary}"\r\n\r\n`), bytes]);
}

/** Returns the MIME structure inside `part`: a forwarded message, or parts that were not split. */
export function findEmbeddedMessage({ contentType, fileName, bytes }: MimePart): EmbeddedMessage | undefined {
  if (detectFileType(bytes)) {
    return undefined;
  }
  if (/^message\/(?:rfc822|global)/.test(contentType) || /\.eml$/i.test(fileName ?? '')) {
    return { bytes, isForwarded: true };
  }
  const multipart = repairMultipart(bytes);
  return multipart && { bytes: multipart, isForwarded: false };
}

/** Takes the images out of HTML, where web mail puts a pasted picture as a `data:` URL. */
export function extractDataUrlImages(html: Buffer): { html: Buffer; images: Buffer[] } {
  const source = html.toString('latin1');
  const images: Buffer[] = [];
  let rest = '';
  let restOffset = 0;
  for (const match of source.matchAll(DATA_URL_PATTERN)) {
    if (images.length > MAX_PICTURE_COUNT_PER_MESSAGE) {
      break;
    }
    images.push(Buffer.from(match[1] ?? '', 'base64'));
    rest += source.slice(restOffset, match.index);
    restOffset = match.index + match[0].length;
  }
  return { html: Buffer.from(rest + source.slice(restOffset), 'latin1'), images };
}
