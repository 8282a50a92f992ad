import { openImage } from './openImage';

const SAMPLE_WIDTH = 64;
const SAMPLE_HEIGHT = 60;
/** 15 % of the rows at the top and at the bottom, where cameras print coloured logos. */
const IGNORED_ROW_COUNT = 9;
const CHANNEL_COUNT = 3;
const NIGHT_CHROMA_THRESHOLD = 5;

/** Returns true for an infrared image, which has almost no colour. */
export async function detectNight(bytes: Buffer): Promise<boolean> {
  const height = SAMPLE_HEIGHT - 2 * IGNORED_ROW_COUNT;
  const samples = await openImage(bytes)
    .resize(SAMPLE_WIDTH, SAMPLE_HEIGHT, { fit: 'fill' })
    .extract({ left: 0, top: IGNORED_ROW_COUNT, width: SAMPLE_WIDTH, height })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  let chromaSum = 0;
  for (let offset = 0; offset < samples.length; offset += CHANNEL_COUNT) {
    const red = samples.readUInt8(offset);
    const green = samples.readUInt8(offset + 1);
    const blue = samples.readUInt8(offset + 2);
    chromaSum += Math.max(red, green, blue) - Math.min(red, green, blue);
  }
  return chromaSum / (SAMPLE_WIDTH * height) < NIGHT_CHROMA_THRESHOLD;
}
