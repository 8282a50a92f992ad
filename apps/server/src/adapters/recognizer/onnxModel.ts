import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { ModelDescription } from './modelManifest';

export type ModelOutput = { values: Float32Array; dimensions: readonly number[] };

/** Takes `inputSize` × `inputSize` interleaved RGB pixels. Calls share one input tensor, so they must not overlap. */
export type RunModel = (pixels: Buffer) => Promise<ModelOutput>;

const CHANNEL_COUNT = 3;

function fillInputValues(
  values: Float32Array,
  pixels: Buffer,
  { inputSize, normalization }: ModelDescription,
): void {
  const pixelCount = inputSize * inputSize;
  normalization.mean.forEach((mean, channel) => {
    const standardDeviation = normalization.standardDeviation[channel] ?? 1;
    for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
      const intensity = (pixels[pixelIndex * CHANNEL_COUNT + channel] ?? 0) / 255;
      values[channel * pixelCount + pixelIndex] = (intensity - mean) / standardDeviation;
    }
  });
}

export async function loadOnnxModel(description: ModelDescription, threadCount: number): Promise<RunModel> {
  const session = await InferenceSession.create(description.file, {
    intraOpNumThreads: threadCount,
    // The pattern reserves a second copy of the intermediate tensors' memory, and saves no time.
    enableMemPattern: false,
    // By default idle threads busy-wait, on the cores that decoding and the API need.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  const [inputName = ''] = session.inputNames;
  const [outputName = ''] = session.outputNames;
  const { inputSize } = description;
  const inputValues = new Float32Array(CHANNEL_COUNT * inputSize * inputSize);
  const input = new Tensor('float32', inputValues, [1, CHANNEL_COUNT, inputSize, inputSize]);
  return async (pixels) => {
    fillInputValues(inputValues, pixels, description);
    const outputs = await session.run({ [inputName]: input });
    const output = outputs[outputName];
    if (!(output?.data instanceof Float32Array)) {
      throw new Error(
        `output "${outputName}" of ${description.file} must be float32, received ${output?.type}`,
      );
    }
    return { values: output.data, dimensions: output.dims };
  };
}

export function createBlackPixels({ inputSize }: ModelDescription): Buffer {
  return Buffer.alloc(CHANNEL_COUNT * inputSize * inputSize);
}
