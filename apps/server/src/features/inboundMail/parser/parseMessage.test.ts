import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { MAX_IMAGE_BYTES } from '@trail-camera/contract/limits';
import { composeMail, getMailFixturePath, MAIL_FIXTURES } from '@trail-camera/test/server/mailFactories';
import { createBlankImage } from '@trail-camera/test/server/pictureFactories';
import fc from 'fast-check';
import { parseMessage } from './parseMessage';

const CONTEXT = { receivedAt: new Date('2026-12-06T20:00:00+01:00'), timezone: 'Europe/Berlin' };

function parse(raw: Buffer | string) {
  return parseMessage(Readable.from([Buffer.from(raw)]), CONTEXT);
}

async function parseMail(mail) {
  return parse(await composeMail(mail));
}

async function createAttachment(filename = 'picture.jpg', width = 320, height = 240) {
  return { filename, content: await createBlankImage({ width, height }).jpeg().toBuffer() };
}

async function forwardMail(raw: Buffer, count: number) {
  const attachments = [{ filename: 'original.eml', content: raw }];
  return count === 0 ? raw : forwardMail(await composeMail({ attachments }), count - 1);
}

/** Returns a JPEG whose header claims a size, without the memory that its pixels would take. */
async function createJpegClaiming(width: number, height: number) {
  const { content } = await createAttachment();
  const frameOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(height, frameOffset + 5);
  content.writeUInt16BE(width, frameOffset + 7);
  return content;
}

describe('finds a picture', () => {
  const BASE64 = 'Content-Transfer-Encoding: base64';

  test.each([
    ['after a line of dashes', `${BASE64}\r\n\r\n--_--\r\nDATA`],
    ['declared as text', `Content-Type: text/plain\r\n${BASE64}\r\n\r\nDATA`],
    ['without a content type', `Subject: x\r\n${BASE64}\r\n\r\nDATA`],
    ['whose encoding is not declared', 'Content-Type: image/jpeg\r\n\r\nDATA'],
    ['with bare line feeds', `Content-Type: multipart/mixed; boundary=b\n\n--b\n${BASE64}\n\nDATA\n--b--\n`],
    [
      'without a closing boundary',
      `Content-Type: multipart/mixed; boundary=b\r\n\r\n--b\r\n${BASE64}\r\n\r\nDATA`,
    ],
    [
      'in a multipart without the semicolon',
      `Content-Type: multipart/mixed\r\n\tboundary="b"\r\n\r\n--b\r\n${BASE64}\r\n\r\nDATA\r\n--b--\r\n`,
    ],
    [
      'in a multipart whose boundary is on an unindented line',
      `Content-Type: multipart/mixed;\r\nboundary="b"\r\n\r\n--b\r\n${BASE64}\r\n\r\nDATA\r\n--b--\r\n`,
    ],
    [
      'in a multipart that declares another boundary',
      `Content-Type: multipart/mixed; boundary="--b"\r\n\r\n--b\r\n${BASE64}\r\n\r\nDATA\r\n--b--\r\n`,
    ],
    ['in a multipart without a content type', `Subject: x\r\n\r\n--b\r\n${BASE64}\r\n\r\nDATA\r\n--b--\r\n`],
    ['declared as a multipart', `Content-Type: multipart/mixed\r\n${BASE64}\r\n\r\nDATA`],
    ['in a data URL', 'Content-Type: text/html\r\n\r\n<img src="data:image/jpeg;base64,DATA">'],
  ])('%s', async (_description, template) => {
    const { content } = await createAttachment();

    const { pictures } = await parse(template.replace('DATA', content.toString('base64')));

    expect(pictures.map(({ bytes }) => bytes.equals(content))).toEqual([true]);
  });

  test('that was encoded in padded blocks', async () => {
    const { content } = await createAttachment();
    const blocks = [content.subarray(0, 100), content.subarray(100)].map((block) => block.toString('base64'));

    const { pictures } = await parse(`${BASE64}\r\n\r\n${blocks.join('\r\n')}`);

    expect(pictures.map(({ bytes }) => bytes.equals(content))).toEqual([true]);
  });

  test('that was forwarded three times', async () => {
    const raw = await composeMail({ attachments: [await createAttachment()] });

    expect((await parse(await forwardMail(raw, 3))).pictures).toHaveLength(1);
  });
});

test('stops at the fourth level of forwarding', async () => {
  const raw = await composeMail({ attachments: [await createAttachment()] });

  expect(await parse(await forwardMail(raw, 4))).toMatchObject({
    pictures: [],
    problems: [{ code: 'forwarded_too_deeply' }],
  });
});

test.each([
  ['a lone image of 120 px', [120], [120]],
  ['no image below 120 px', [119], []],
  ['only the larger of two small images', [130, 200], [200]],
  ['every image from 240 px', [239, 240, 480], [240, 480]],
])('keeps %s', async (_description, sides, expectedSides) => {
  const attachments = await Promise.all(sides.map((side) => createAttachment(`${side}.jpg`, 640, side)));

  const { pictures } = await parseMail({ attachments });

  expect(pictures.map(({ fileName }) => parseInt(fileName))).toEqual(expectedSides);
});

test.each([
  [
    'image_too_large',
    async () => Buffer.concat([(await createAttachment()).content, Buffer.alloc(MAX_IMAGE_BYTES)]),
  ],
  ['image_too_many_pixels', () => createJpegClaiming(12_000, 10_001)],
  ['image_unreadable', async () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3])],
])('reports %s and keeps the good picture', async (code, createContent) => {
  const attachments = [
    { filename: 'bad.jpg', content: await createContent() },
    await createAttachment('good.jpg'),
  ];

  expect(await parseMail({ attachments })).toMatchObject({
    pictures: [{ fileName: 'good.jpg' }],
    problems: [{ code, detail: expect.stringContaining('bad.jpg') }],
  });
});

test('keeps the picture after an unreadable attached message', async () => {
  const attachments = [{ filename: 'bad.eml', content: 'a'.repeat(2_000_000) }, await createAttachment()];

  expect(await parseMail({ attachments })).toMatchObject({
    pictures: [{ fileName: 'picture.jpg' }],
    problems: [{ code: 'message_unreadable' }],
  });
});

test('keeps the first 20 pictures and reports the rest', async () => {
  const { pictures, problems } = await parseMail({ attachments: Array(21).fill(await createAttachment()) });

  expect(pictures).toHaveLength(20);
  expect(problems).toMatchObject([{ code: 'too_many_pictures' }]);
});

test('keeps the pictures before an excess of parts', async () => {
  const attachments = [await createAttachment(), ...Array(1100).fill({ content: 'x' })];

  expect(await parseMail({ attachments })).toMatchObject({
    pictures: [{ fileName: 'picture.jpg' }],
    problems: [{ code: 'message_unreadable' }],
  });
});

test("prefers the body's time to the subject's and the file name's", async () => {
  const attachments = [await createAttachment('20261206_120000.jpg')];

  const { pictures } = await parseMail({
    text: '06.12.2026 10:00',
    subject: '06.12.2026 11:00',
    attachments,
  });

  expect(pictures[0].capturedAt).toEqual(new Date('2026-12-06T10:00:00+01:00'));
});

test.each([
  ['Latin-1 declared as ASCII', Buffer.from('Temperatur: 5 °C', 'latin1'), 'text/plain; charset=us-ascii'],
  ['UTF-16', Buffer.from('\ufeffTemp: 5 °C', 'utf16le'), 'application/octet-stream'],
  ['GB2312', Buffer.from('Temp:5\xa1\xe6', 'latin1'), 'text/plain; charset=gb2312'],
  ['an unknown charset', Buffer.from('Temp: 5 °C', 'latin1'), 'text/plain; charset=modem'],
])('reads a report in %s', async (_description, content, contentType) => {
  const { temperatureC } = await parseMail({
    attachments: [{ filename: 'report.txt', content, contentType }],
  });

  expect(temperatureC).toBe(5);
});

test.each([
  [
    'a URL in plain text',
    { text: 'See https://vendor.example/a.jpg?key=1.' },
    ['https://vendor.example/a.jpg?key=1'],
  ],
  [
    'an anchor',
    { html: '<a href="https://vendor.example/a.JPG">Open</a>' },
    ['https://vendor.example/a.JPG'],
  ],
  [
    'an anchor beside an image on another host',
    { html: '<img src="https://www.example/top.jpg"><a href="https://vendor.example/a.jpg">Open</a>' },
    ['https://www.example/top.jpg', 'https://vendor.example/a.jpg'],
  ],
  [
    'an image but not the anchor around it',
    { html: '<a href="https://vendor.example/a.jpg"><img src="https://vendor.example/b.jpg"></a>' },
    ['https://vendor.example/b.jpg'],
  ],
  ['no styled tracking pixel', { html: '<img src="https://vendor.example/o" style="width:1px">' }, []],
  ['no unsubscribe link', { html: '<a href="https://vendor.example/unsubscribe">Stop</a>' }, []],
  ['no logo', { html: '<img src="https://vendor.example/logo.png">' }, []],
  ['no tracking pixel', { html: '<img src="https://vendor.example/o" width="1" height="1">' }, []],
])('takes %s as a picture link', async (_description, mail, expectedUrls) => {
  expect((await parseMail(mail)).links.map(({ url }) => url)).toEqual(expectedUrls);
});

test('shortens the text of a body of megabytes', async () => {
  const { text } = await parseMail({ html: '<div>word '.repeat(300_000) });

  expect(text.length).toBeLessThanOrEqual(4000);
});

test('never rejects a damaged message', async () => {
  const anyFixture = fc
    .constantFrom(...MAIL_FIXTURES)
    .map(({ fileName }) => readFileSync(getMailFixturePath(fileName)));

  await fc.assert(
    fc.asyncProperty(
      anyFixture,
      fc.nat(1500),
      fc.nat(200),
      fc.uint8Array(),
      async (raw, offset, cutLength, noise) => {
        await parse(Buffer.concat([raw.subarray(0, offset), noise, raw.subarray(offset + cutLength)]));
      },
    ),
    { numRuns: 200 },
  );
});
