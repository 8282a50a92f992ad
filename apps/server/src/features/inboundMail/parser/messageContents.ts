import path from 'node:path';
import { Readable } from 'node:stream';
import { MAX_FORWARDING_DEPTH, type MessageProblem } from '@trail-camera/contract/messageLog';
import libmime from 'libmime';
import { decodeText, toStorableText } from './decodeText';
import { detectFileType } from './fileSignatures';
import { findHeaderParameter, type MimePart, readMimeParts } from './mimeParts';
import type { PictureLink } from './pictureLinks';
import { readHtml } from './readHtml';

/** The words of one message: the received one, or one attached to it. */
export type MessageText = { subject: string; bodies: string[] };

export type ImageFile = { fileName: string; bytes: Buffer; origin: MessageText };

export type VideoFile = { fileName: string; bytes: Buffer; format: 'mp4' | 'avi' };

export type MessageContents = {
  messageId: string | null;
  /** The received message comes first. */
  texts: MessageText[];
  images: ImageFile[];
  videos: VideoFile[];
  imageLinks: PictureLink[];
  anchorUrls: string[];
  problems: MessageProblem[];
};

const MAX_HEADER_LENGTH = 255;
// Counted across attached messages, so that the work per message is bounded.
const MAX_PART_COUNT = 200;
const MAX_TOTAL_TEXT_LENGTH = 256 * 1024;
const HTML_PATTERN = /<(?:html|body|table|br|div|img)\b/i;

type Reader = { contents: MessageContents; partCount: number; textLength: number };

function decodeHeader(value: string): string {
  return toStorableText(libmime.decodeWords(value.slice(0, 4 * MAX_HEADER_LENGTH)), MAX_HEADER_LENGTH);
}

function addBody(reader: Reader, part: MimePart, origin: MessageText): void {
  const { contents } = reader;
  // SMIL is the slide layout of an MMS.
  if (reader.textLength >= MAX_TOTAL_TEXT_LENGTH || part.contentType.includes('smil')) {
    return;
  }
  const text = decodeText(part.bytes, part.charset) ?? '';
  reader.textLength += text.length;
  if (part.contentType.startsWith('text/html') || HTML_PATTERN.test(text)) {
    const html = readHtml(text);
    origin.bodies.push(html.text);
    contents.imageLinks.push(...html.imageLinks);
    contents.anchorUrls.push(...html.anchorUrls);
  } else if (text.trim()) {
    origin.bodies.push(text);
  }
}

/** The sender chooses the name, so the extension under which users save the file comes from its signature. */
function getVideoFileName(declaredName: string, format: VideoFile['format']): string {
  return `${path.parse(declaredName).name || 'video'}.${format}`;
}

function addPart(reader: Reader, part: MimePart, origin: MessageText): void {
  const { contents } = reader;
  const { bytes } = part;
  const fileType = detectFileType(bytes);
  const fileName = decodeHeader(part.fileName ?? '');
  if (fileType === 'image') {
    contents.images.push({ fileName, bytes, origin });
  } else if (fileType) {
    contents.videos.push({ fileName: getVideoFileName(fileName, fileType), bytes, format: fileType });
  } else if (/\.(?:jpe?g|png|hei[cf])$/i.test(fileName) || /^image\/(?:p?jpe?g|png)/.test(part.contentType)) {
    contents.problems.push({ code: 'image_unreadable', detail: fileName });
  } else {
    addBody(reader, part, origin);
  }
}

/** Returns the parts of a multipart whose header was too malformed to split it, as a message of their own. */
function repairMultipart(part: MimePart): Buffer | undefined {
  const boundary = findHeaderParameter(part.getHeader('content-type'), 'boundary');
  if (!boundary || !part.bytes.includes(`--${boundary}`)) {
    return undefined;
  }
  return Buffer.concat([
    Buffer.from(`Content-Type: multipart/mixed; boundary="${boundary}"\r\n\r\n`),
    part.bytes,
  ]);
}

function isAttachedMessage({ contentType, fileName, bytes }: MimePart): boolean {
  const isDeclared = /^message\/(?:rfc822|global)/.test(contentType) || /\.eml$/i.test(fileName ?? '');
  return isDeclared && !detectFileType(bytes);
}

async function readParts(
  reader: Reader,
  source: Readable,
  depth: number,
  parent?: MessageText,
): Promise<void> {
  const { contents } = reader;
  let origin = parent;
  for await (const part of readMimeParts(source)) {
    if (!origin) {
      origin = { subject: decodeHeader(part.getHeader('subject')), bodies: [] };
      contents.texts.push(origin);
      contents.messageId ??= decodeHeader(part.getHeader('message-id')) || null;
    }
    reader.partCount += 1;
    if (reader.partCount > MAX_PART_COUNT) {
      throw new RangeError(`message must have at most ${MAX_PART_COUNT} parts`);
    }
    const repairedMultipart = repairMultipart(part);
    if (!repairedMultipart && !isAttachedMessage(part)) {
      addPart(reader, part, origin);
    } else if (depth >= MAX_FORWARDING_DEPTH) {
      contents.problems.push({ code: 'forwarded_too_deeply', detail: decodeHeader(part.fileName ?? '') });
    } else {
      const nestedSource = Readable.from([repairedMultipart ?? part.bytes]);
      await readParts(reader, nestedSource, depth + 1, repairedMultipart && origin);
    }
  }
}

function isStructureLimitError(error: unknown): boolean {
  return error instanceof RangeError || (error as NodeJS.ErrnoException).code === 'EMAXLEN';
}

/** Sorts the parts of a raw message by what they hold. Rejects only if `source` fails. */
export async function readMessageContents(source: Readable): Promise<MessageContents> {
  const contents: MessageContents = {
    messageId: null,
    texts: [],
    images: [],
    videos: [],
    imageLinks: [],
    anchorUrls: [],
    problems: [],
  };
  try {
    await readParts({ contents, partCount: 0, textLength: 0 }, source, 0);
  } catch (error) {
    if (!isStructureLimitError(error)) {
      throw error;
    }
    contents.problems.push({ code: 'message_unreadable', detail: '' });
  }
  return contents;
}
