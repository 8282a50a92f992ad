import { isUtf8 } from 'node:buffer';

// Reports are short, and converting a body of megabytes would block the event loop.
const MAX_TEXT_BYTES = 128 * 1024;

function getEncoding(bytes: Buffer, declaredCharset: string | null): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) {
    return 'utf-16le';
  }
  // Firmware declares "us-ascii" for anything, and other encodings are hardly ever valid UTF-8 by chance.
  if (isUtf8(bytes) && !/^utf-?16/i.test(declaredCharset ?? '')) {
    return 'utf-8';
  }
  return declaredCharset && !/^utf-?8$/i.test(declaredCharset) ? declaredCharset : 'windows-1252';
}

/** Returns the start of `bytes` as text, or null for a binary file. */
export function decodeText(bytes: Buffer, declaredCharset: string | null): string | null {
  const start = bytes.subarray(0, MAX_TEXT_BYTES);
  let text: string;
  try {
    text = new TextDecoder(getEncoding(bytes, declaredCharset)).decode(start);
  } catch {
    // TextDecoder does not know the declared charset.
    text = start.toString('latin1');
  }
  // Firmware pads text with NUL, so only the other control characters mark a binary file.
  const isBinary = text.startsWith('%PDF') || /[^\P{Cc}\0\t\n\f\r\x7f-\x9f]/u.test(text.slice(0, 64));
  return isBinary ? null : text.replaceAll('\0', '');
}

/** Shortens `text` and removes what PostgreSQL's `text` and `jsonb` cannot hold. */
export function toStorableText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\0\p{Surrogate}]/gu, '')
    .trim();
}
