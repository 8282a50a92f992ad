import { MAX_IMAGE_BYTES } from '@trail-camera/contract/limits';
import { createBlankImage } from '@trail-camera/test/server/pictureFactories';
import { inspectImage } from './inspectImage';

test('reports the upright size of a rotated JPEG', async () => {
  const bytes = await createBlankImage({ width: 160, height: 120 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect(await inspectImage(bytes)).toMatchObject({ format: 'jpeg', width: 120, height: 160 });
});

test('recognises a PNG by its signature', async () => {
  expect((await inspectImage(await createBlankImage().png().toBuffer())).format).toBe('png');
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200"/>')],
  ['a JPEG signature without a header', Buffer.from('ffd8ffe00010', 'hex')],
])('refuses %s', async (_title, bytes) => {
  await expect(inspectImage(bytes)).rejects.toMatchObject({ code: 'image_invalid' });
});

describe('a PNG', () => {
  const createPng = (progressive: boolean) => createBlankImage().png({ progressive }).toBuffer();

  test('is accepted if it is interlaced and intact', async () => {
    expect(await inspectImage(await createPng(true))).toMatchObject({ format: 'png' });
  });

  test('is accepted if it is truncated but not interlaced', async () => {
    expect(await inspectImage((await createPng(false)).subarray(0, -40))).toMatchObject({ format: 'png' });
  });

  test.each([
    ['truncated', (bytes: Buffer) => bytes.subarray(0, -40)],
    ['truncated and padded', (bytes: Buffer) => bytes.fill(0, bytes.length - 40)],
    [
      'overwritten in its pixel data',
      (bytes: Buffer) => bytes.fill(85, bytes.length - 40, bytes.length - 30),
    ],
  ])('is refused if it is interlaced and %s', async (_description, damage) => {
    await expect(inspectImage(damage(await createPng(true)))).rejects.toMatchObject({
      code: 'image_invalid',
    });
  });
});

test('names the size of a file above 15 MB', async () => {
  await expect(inspectImage(Buffer.alloc(MAX_IMAGE_BYTES + 1))).rejects.toMatchObject({
    code: 'payload_too_large',
    message: expect.stringContaining(String(MAX_IMAGE_BYTES + 1)),
  });
});

test('refuses a header that declares more than 120 megapixels', async () => {
  const bytes = await createBlankImage().jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf('ffc0', 0, 'hex');
  bytes.writeUInt16BE(11_000, frameHeaderOffset + 5);
  bytes.writeUInt16BE(11_000, frameHeaderOffset + 7);

  await expect(inspectImage(bytes)).rejects.toThrow('11000 x 11000');
});
