import path from 'node:path';
import { Readable } from 'node:stream';
import { MAX_FORWARDING_DEPTH, type MessageProblem } from '@trail-camera/contract/messageLog';
import libmime from 'libmime';
import { detectImageFormat } from '../../pictures';
import { decodeText, toStorableText } from './decodeText';
import { extractDataUrlImages, findEmbeddedMessage } from './embeddedContent';
import { detectFileType } from './fileSignatures';
import { type MimePart, readMimeParts } from './mimeParts';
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
const UNREADABLE_PROBLEM: MessageProblem = { code: 'message_unreadable', detail: '' };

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

function addHtmlPart(reader: Reader, part: MimePart, origin: MessageText): void {
  const { html, images } = extractDataUrlImages(part.bytes);
  reader.partCount += images.length;
  reader.contents.images.push(
    ...images.filter(detectImageFormat).map((bytes) => ({ fileName: '', bytes, origin })),
  );
  addBody(reader, { ...part, bytes: html }, origin);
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
  } else if (part.contentType.startsWith('text/html')) {
    addHtmlPart(reader, part, origin);
  } else {
    addBody(reader, part, origin);
  }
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
      contents.problems.push(UNREADABLE_PROBLEM);
      return;
    }
    const embedded = findEmbeddedMessage(part);
    if (!embedded) {
      addPart(reader, part, origin);
    } else if (depth >= MAX_FORWARDING_DEPTH) {
      contents.problems.push({ code: 'forwarded_too_deeply', detail: decodeHeader(part.fileName ?? '') });
    } else {
      const nestedParent = embedded.isForwarded ? undefined : origin;
      await readMessage(reader, Readable.from([embedded.bytes]), depth + 1, nestedParent);
    }
  }
}

/** A header past the splitter's limit ends only the message that has it, not the one around it. */
async function readMessage(
  reader: Reader,
  source: Readable,
  depth: number,
  parent?: MessageText,
): Promise<void> {
  try {
    await readParts(reader, source, depth, parent);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EMAXLEN') {
      throw error;
    }
    reader.contents.problems.push(UNREADABLE_PROBLEM);
  }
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
  await readMessage({ contents, partCount: 0, textLength: 0 }, source, 0);
  return contents;
}
