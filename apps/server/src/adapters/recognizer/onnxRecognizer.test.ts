import {
  createColorClassifier,
  createConstantDetector,
  createHangingDetector,
} from '@trail-camera/test/server/onnxGraphs';
import { FULL_FRAME_ROW, startTinyRecognizer } from '@trail-camera/test/server/recognitionFactories';
import sharp from 'sharp';

function createSolidImage(background: string, width = 200) {
  return sharp({ create: { width, height: 100, channels: 3, background } }).png();
}

async function createInput(image) {
  return { bytes: await image.toBuffer(), fileName: 'IMG_0001.JPG' };
}

/** 200 × 100 pixels: red on the left, green on the right. */
async function createSplitImage() {
  const input = await createSolidImage('lime', 100).toBuffer();
  return sharp(
    await createSolidImage('red')
      .composite([{ input, left: 100, top: 0 }])
      .toBuffer(),
  );
}

async function recognize(image, rows = [FULL_FRAME_ROW], models = {}) {
  const recognizer = await startTinyRecognizer({ detectorModel: createConstantDetector(rows), ...models });
  return recognizer.recognizeSpecies(await createInput(image));
}

describe('recognition', () => {
  test('classifies each animal from its own crop', async () => {
    const rows = [
      [0.25, 0.5, 0.25, 0.5, 0.9, 0],
      [0.75, 0.5, 0.5, 1, 0.8, 0],
    ];

    expect(await recognize(await createSplitImage(), rows)).toMatchObject([
      { species: 'fox', box: [0.125, 0.25, 0.25, 0.5] },
      { species: 'wild_boar', box: [0.5, 0, 0.5, 1] },
    ]);
  });

  test('maps pixel corners from the letterbox back to the image', async () => {
    const detector = { resizeMode: 'letterbox', outputLayout: 'pixelCorners' };

    const subjects = await recognize(await createSplitImage(), [[32, 16, 64, 48, 0.9, 0]], { detector });

    expect(subjects).toMatchObject([{ species: 'wild_boar', box: [0.5, 0, 0.5, 1] }]);
  });

  test('turns the image upright before it crops', async () => {
    const rotatedImage = (await createSplitImage()).jpeg().withMetadata({ orientation: 6 });

    const subjects = await recognize(rotatedImage, [[0.5, 0.75, 1, 0.5, 0.9, 0]]);

    expect(subjects).toMatchObject([{ species: 'wild_boar' }]);
  });

  test('applies the normalization and the softmax of the manifest', async () => {
    const [{ confidence }] = await recognize(createSolidImage('red'));

    expect(confidence).toBeCloseTo(Math.exp(2) / (Math.exp(2) + 2 * Math.exp(-2)), 3);
  });

  test('reads a single-channel image as three equal channels', async () => {
    const [{ confidence }] = await recognize(createSolidImage('gray').toColorspace('b-w').jpeg());

    expect(confidence).toBeCloseTo(1 / 3, 3);
  });

  test('labels a class without a species as unknown', async () => {
    expect(await recognize(createSolidImage('blue'))).toMatchObject([{ species: 'unknown' }]);
  });

  test('labels people and vehicles by the detector class', async () => {
    const rows = [
      [0.25, 0.5, 0.2, 0.5, 0.9, 1],
      [0.75, 0.5, 0.2, 0.5, 0.8, 2],
    ];

    expect(await recognize(createSolidImage('red'), rows)).toMatchObject([
      { species: 'human' },
      { species: 'vehicle' },
    ]);
  });

  test('classifies only the ten largest animals', async () => {
    const rows = Array.from({ length: 11 }, (_, index) => [
      (index + 0.5) / 11,
      0.5,
      0.05,
      0.1 + index / 20,
      0.9,
      0,
    ]);

    const subjects = await recognize(createSolidImage('red'), rows);

    expect(subjects.map(({ species }) => species)).toEqual(['unknown', ...Array(10).fill('fox')]);
  });
});

describe('processes', () => {
  test('answers more simultaneous requests than it has processes', async () => {
    const recognizer = await startTinyRecognizer({}, { processCount: 2 });
    const inputs = await Promise.all(
      ['red', 'lime', 'red'].map((color) => createInput(createSolidImage(color))),
    );

    const results = await Promise.all(inputs.map((input) => recognizer.recognizeSpecies(input)));

    expect(results.map(([{ species }]) => species)).toEqual(['fox', 'wild_boar', 'fox']);
  });

  test('rejects bytes that are no image', async () => {
    const recognizer = await startTinyRecognizer();

    await expect(
      recognizer.recognizeSpecies({ bytes: Buffer.from('text'), fileName: 'a.jpg' }),
    ).rejects.toThrow('unsupported image format');
  });

  test('replaces a process whose model exceeds the timeout', async () => {
    const detectorModel = createHangingDetector([FULL_FRAME_ROW]);
    const recognizer = await startTinyRecognizer({ detectorModel }, { timeoutMs: 1500 });
    await expect(recognizer.recognizeSpecies(await createInput(createSolidImage('red')))).rejects.toThrow(
      'timed out after 1500 ms',
    );

    const subjects = await recognizer.recognizeSpecies(await createInput(createSolidImage('black')));

    expect(subjects).toHaveLength(1);
  });
});

test.each([
  ['lacks a.onnx and b.onnx', { detector: { file: 'a.onnx' }, classifier: { file: 'b.onnx' } }],
  ['must be a species code, received "dodo"', { classifier: { speciesByClassIndex: { 0: 'dodo' } } }],
  ['invalid dimensions for input', { detector: { inputSize: 32 } }],
  [
    'must have 6 values a row, received the shape [1,1,4]',
    { detectorModel: createConstantDetector([[0, 0, 1, 1]]) },
  ],
  ['classCount is 38, but the model returns 3 values', { classifier: { classCount: 38 } }],
  ['activation must be "softmax"', { classifier: { activation: 'none' } }],
  ['activation must be "none"', { classifierModel: createColorClassifier('Softmax') }],
])('refuses to start with the message: %s', async (message, models) => {
  await expect(startTinyRecognizer(models)).rejects.toThrow(message);
});
