import { DEMO_PICTURES, readDemoFile } from '@trail-camera/dev/demoPictures';
import { createBlankImage } from '@trail-camera/test/server/pictureFactories';
import { detectNight } from './detectNight';

test.each(DEMO_PICTURES)('gives $isNight for $fileName', async ({ fileName, isNight }) => {
  expect(await detectNight(await readDemoFile(fileName))).toBe(isNight);
});

test('ignores a coloured banner at the bottom', async () => {
  const image = createBlankImage({ height: 108, background: '#555' }).extend({
    bottom: 12,
    background: 'orange',
  });

  expect(await detectNight(await image.jpeg().toBuffer())).toBe(true);
});

test('accepts an image with a single channel', async () => {
  expect(await detectNight(await createBlankImage().toColourspace('b-w').jpeg().toBuffer())).toBe(true);
});

test('reads the colours of an image with an alpha channel', async () => {
  const bytes = await createBlankImage({ background: '#555' }).ensureAlpha().png().toBuffer();

  expect(await detectNight(bytes)).toBe(true);
});
