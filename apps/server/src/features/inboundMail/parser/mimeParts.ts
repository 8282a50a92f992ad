import { pipeline, type Readable } from 'node:stream';
import { type MimeNode, Splitter, type SplitterChunk } from '@zone-eu/mailsplit';

/** One node of a MIME tree, with its transfer encoding removed. The first is the message itself. */
export type MimePart = {
  contentType: string;
  charset: string | null;
  fileName: string | null;
  bytes: Buffer;
  getHeader(name: string): string;
};

// "/9j/" and "iVBORw0KGgo" are the signatures of JPEG and PNG in base64.
const BASE64_IMAGE_PATTERN = /^\s*(?:\/9j\/|iVBORw0KGgo)/;

/** Reads a header's parameter also without the semicolon before it, which some firmware omits. */
export function findHeaderParameter(header: string, name: string): string | undefined {
  const match = new RegExp(`\\b${name}=(?:"([^"]{1,255})"|([^\\s;"]{1,255}))`, 'i').exec(header);
  return match?.[1] ?? match?.[2];
}

/** Without its semicolon, the boundary parameter reads as a part of the type. */
function isUnsplitMultipart({ contentType }: MimeNode): boolean {
  return String(contentType).includes('boundary=');
}

async function decodeBody(node: MimeNode, chunks: Buffer[]): Promise<Buffer> {
  const decoder = node.getDecoder();
  chunks.splice(0).forEach((chunk) => decoder.write(chunk));
  const bytes = Buffer.concat((await decoder.end().toArray()) as Buffer[]);
  const isUndeclaredBase64 = BASE64_IMAGE_PATTERN.test(bytes.toString('latin1', 0, 16));
  return isUndeclaredBase64 ? Buffer.from(bytes.toString('latin1'), 'base64') : bytes;
}

async function createPart(node: MimeNode, chunks: Buffer[]): Promise<MimePart> {
  const getHeader = (name: string): string => (node.headers ? node.headers.getFirst(name) : '');
  const fileName =
    node.filename ||
    findHeaderParameter(getHeader('content-disposition'), 'file_name') ||
    findHeaderParameter(getHeader('content-type'), 'name');
  return {
    contentType: node.contentType || '',
    charset: node.charset || null,
    fileName: fileName ?? null,
    bytes: await decodeBody(node, chunks),
    getHeader,
  };
}

/** Yields each part as soon as it is complete. An attached message stays one part. */
export async function* readMimeParts(source: Readable): AsyncGenerator<MimePart> {
  // An error of either stream destroys the splitter, and so reaches the loop below.
  const splitter = pipeline(source, new Splitter({ ignoreEmbedded: true }), () => undefined);
  let node: MimeNode | undefined;
  const chunks: Buffer[] = [];
  for await (const item of splitter as AsyncIterable<SplitterChunk>) {
    if (item.type === 'node') {
      if (node) {
        yield await createPart(node, chunks);
      }
      node = item;
    } else if (item.type === 'body' || (item.node === node && isUnsplitMultipart(node))) {
      chunks.push(item.value);
    }
  }
  if (node) {
    yield await createPart(node, chunks);
  }
}
