import { randomUUID } from 'node:crypto';
import { createConnection } from 'node:net';
import { createInterface } from 'node:readline';

// A mail library would encode each picture anew, on the cores of the server that is being measured.

const BYTES_PER_BASE64_LINE = 57;

/** Pads `bytes` to whole base64 lines, so that each mail can append a line of its own. Decoders ignore both. */
export function encodeAttachment(bytes: Buffer) {
  const paddedLength = Math.ceil(bytes.length / BYTES_PER_BASE64_LINE) * BYTES_PER_BASE64_LINE;
  return Buffer.from(Buffer.concat([bytes], paddedLength).toString('base64').replace(/.{76}/g, '$&\r\n'));
}

function createMessage(address: string, attachment: Buffer, id: string) {
  const head = [
    'From: camera@example.com',
    `To: ${address}`,
    'Subject: Motion',
    `Message-ID: <${id}@example.com>`,
    'Content-Type: multipart/mixed; boundary=part',
    '',
    '--part',
    'Content-Type: text/plain',
    '',
    'Battery: 80%',
    '--part',
    'Content-Type: image/jpeg',
    `Content-Disposition: attachment; filename="${id}.jpg"`,
    'Content-Transfer-Encoding: base64',
    '',
    '',
  ];
  const tail = [Buffer.from(id).toString('base64'), '--part--', '.', ''];
  return Buffer.concat([Buffer.from(head.join('\r\n')), attachment, Buffer.from(tail.join('\r\n'))]);
}

/**
 * Delivers one distinct picture over a new connection, and rejects unless the server answers 250.
 * `dataEndMs` is on the scale of `performance.now()`.
 */
export async function deliverPicture(
  smtpPort: number,
  address: string,
  attachment: Buffer,
  id: string = randomUUID(),
) {
  const socket = createConnection({ host: '127.0.0.1', port: smtpPort, noDelay: true });
  const lines = createInterface({ input: socket })[Symbol.asyncIterator]();
  const send = (data: string | Buffer) => new Promise((resolve) => socket.write(data, resolve));
  const expectReply = async (code: number) => {
    const { value } = (await lines.next()) as { value?: string };
    if (!value?.startsWith(`${code} `)) {
      throw new Error(`expected SMTP reply ${code}, received "${value}"`);
    }
  };
  try {
    await expectReply(220);
    for (const command of ['HELO camera', 'MAIL FROM:<camera@example.com>', `RCPT TO:<${address}>`]) {
      await send(`${command}\r\n`);
      await expectReply(250);
    }
    await send('DATA\r\n');
    await expectReply(354);
    await send(createMessage(address, attachment, id));
    const dataEndMs = performance.now();
    await expectReply(250);
    return { fileName: `${id}.jpg`, dataEndMs };
  } finally {
    socket.on('error', () => {}).end('QUIT\r\n');
  }
}
