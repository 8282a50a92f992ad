import { pipeline, type Readable } from 'node:stream';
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

type BodyDecoder = { addChunk(chunk: Buffer): void; getBytes(): Promise<Buffer> };

type OpenPart = { node: MimeNode; decoder: BodyDecoder };

// "/9j/" and "iVBORw0KGgo" are the signatures of JPEG and PNG in base64.
const BASE64_IMAGE_PATTERN = /^\s*(?:\/9j\/|iVBORw0KGgo)/;

/** Reads a header's parameter also without the semicolon before it, which some firmware omits. */
function findHeaderParameter(header: string, name: string): string | undefined {
  const match = new RegExp(`\\b${name}=(?:"([^"]{1,255})"|([^\\s;"]{1,255}))`, 'i').exec(header);
  return match?.[1] ?? match?.[2];
}

/** Decodes in one native call, which is faster than the node's stream decoder. */
function createBase64Decoder(): BodyDecoder {
  // A string, because many large buffers make V8 start a full garbage collection.
  let text = '';
  return {
    addChunk: (chunk) => (text += chunk.toString('latin1')),
    // RFC 2045 ignores "-" and "_", which the decoder would read as digits of base64url.
    getBytes: async () => decodeBase64(text.replaceAll('-', '').replaceAll('_', '')),
  };
}

/** Decodes each chunk as it arrives: megabytes of quoted-printable at once would block the event loop. */
function createStreamDecoder(node: MimeNode): BodyDecoder {
  const stream = node.getDecoder();
  const decodedChunks = stream.toArray() as Promise<Buffer[]>;
  return {
    addChunk: (chunk) => stream.write(chunk),
    getBytes: async () => {
      stream.end();
      return Buffer.concat(await decodedChunks);
    },
  };
}

function openPart(node: MimeNode): OpenPart {
  return { node, decoder: node.encoding === 'base64' ? createBase64Decoder() : createStreamDecoder(node) };
}

async function readBody({ decoder }: OpenPart): Promise<Buffer> {
  const bytes = await decoder.getBytes();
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
      part = openPart(item);
    } else if (item.node === part?.node) {
      part.decoder.addChunk(item.value);
    }
  }
  if (part) {
    yield createPart(part.node, await readBody(part));
  }
}
