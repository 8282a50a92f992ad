import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { type MimeNode, Splitter, type SplitterChunk } from '@zone-eu/mailsplit';
import { decode as decodeBase64 } from 'libbase64';

/** One node of a MIME tree, with its transfer encoding removed. The first is the message itself. */
export type MimePart = {
  contentType: string;
  charset: string | null;
  fileName: string | null;
  bytes: Buffer;
  getHeader(name: string): string;
};

/** `encodedBody` has one Latin-1 character for each byte. */
type OpenPart = { node: MimeNode; encodedBody: string };

// "/9j/" and "iVBORw0KGgo" are the signatures of JPEG and PNG in base64.
const BASE64_IMAGE_PATTERN = /^\s*(?:\/9j\/|iVBORw0KGgo)/;

/** Reads a header's parameter also without the semicolon before it, which some firmware omits. */
function findHeaderParameter(header: string, name: string): string | undefined {
  const match = new RegExp(`\\b${name}=(?:"([^"]{1,255})"|([^\\s;"]{1,255}))`, 'i').exec(header);
  return match?.[1] ?? match?.[2];
}

async function decodeBody({ node, encodedBody }: OpenPart): Promise<Buffer> {
  // The node's stream decoder takes four times as long for base64.
  return node.encoding === 'base64'
    ? decodeBase64(encodedBody)
    : buffer(node.getDecoder().end(encodedBody, 'latin1'));
}

async function readBody(part: OpenPart): Promise<Buffer> {
  const bytes = await decodeBody(part);
  const isUndeclaredBase64 = BASE64_IMAGE_PATTERN.test(bytes.toString('latin1', 0, 16));
  return isUndeclaredBase64 ? decodeBase64(bytes.toString('latin1')) : bytes;
}

function createPart(node: MimeNode, bytes: Buffer): MimePart {
  const getHeader = (name: string): string => (node.headers ? node.headers.getFirst(name) : '');
  const fileName =
    node.filename ||
    findHeaderParameter(getHeader('content-disposition'), 'file_name') ||
    findHeaderParameter(getHeader('content-type'), 'name');
  return {
    contentType: node.contentType || '',
    charset: node.charset || null,
    fileName: fileName ?? null,
    bytes,
    getHeader,
  };
}

/**
 * Yields each part as soon as it is complete. An attached message stays one part. A multipart has bytes
 * only if its declared boundary split nothing.
 */
export async function* readMimeParts(source: Readable): AsyncGenerator<MimePart> {
  // An error of either stream destroys the splitter, and so reaches the loop below.
  const splitter = pipeline(source, new Splitter({ ignoreEmbedded: true }), () => undefined);
  let part: OpenPart | undefined;
  for await (const item of splitter as AsyncIterable<SplitterChunk>) {
    if (item.type === 'node') {
      if (part) {
        const isPreamble = item.parentNode === part.node;
        yield createPart(part.node, isPreamble ? Buffer.alloc(0) : await readBody(part));
      }
      part = { node: item, encodedBody: '' };
    } else if (item.node === part?.node) {
      part.encodedBody += item.value.toString('latin1');
    }
  }
  if (part) {
    yield createPart(part.node, await readBody(part));
  }
}
