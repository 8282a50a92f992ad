import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { ModelDescription } from './modelManifest';

export type ModelOutput = { values: Float32Array; dimensions: readonly number[] };

/** Takes `inputSize` × `inputSize` interleaved RGB pixels. Blocks the event loop while it runs. */
export type RunModel = (pixels: Buffer) => Promise<ModelOutput>;

export const CHANNEL_COUNT = 3;

function createInputTensor(pixels: Buffer, { inputSize, normalization }: ModelDescription): Tensor {
  const pixelCount = inputSize * inputSize;
  const values = new Float32Array(CHANNEL_COUNT * pixelCount);
  normalization.mean.forEach((mean, channel) => {
    const standardDeviation = normalization.standardDeviation[channel] ?? 1;
    for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
      const intensity = (pixels[pixelIndex * CHANNEL_COUNT + channel] ?? 0) / 255;
      values[channel * pixelCount + pixelIndex] = (intensity - mean) / standardDeviation;
    }
  });
  return new Tensor('float32', values, [1, CHANNEL_COUNT, inputSize, inputSize]);
}

export async function loadOnnxModel(description: ModelDescription, threadCount: number): Promise<RunModel> {
  const session = await InferenceSession.create(description.file, {
    intraOpNumThreads: threadCount,
    // By default idle threads busy-wait, on the cores that decoding and the API need.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  const [inputName = ''] = session.inputNames;
  const [outputName = ''] = session.outputNames;
  return async (pixels) => {
    const outputs = await session.run({ [inputName]: createInputTensor(pixels, description) });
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
