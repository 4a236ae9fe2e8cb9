import { readFile } from 'node:fs/promises';
import type { InferenceSession } from 'onnxruntime-web';

export const SEGMENTER_SIDE_PX = 320;

const PIXEL_COUNT = SEGMENTER_SIDE_PX ** 2;
/** The ImageNet statistics with which U²-Net was trained. */
const CHANNELS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

export interface Segmenter {
  /** Takes a square RGB image of SEGMENTER_SIDE_PX and returns each pixel's probability of being the product. */
  predictMask: (rgbPixels: Uint8Array) => Promise<Float32Array>;
}

function createInputData(rgbPixels: Uint8Array): Float32Array {
  const maxValue = rgbPixels.reduce((max, value) => Math.max(max, value), 1);
  const data = new Float32Array(rgbPixels.length);
  for (const [channelIndex, { mean, deviation }] of CHANNELS.entries()) {
    for (let index = 0; index < PIXEL_COUNT; index += 1) {
      const value = rgbPixels[index * CHANNELS.length + channelIndex] ?? 0;
      data[channelIndex * PIXEL_COUNT + index] = (value / maxValue - mean) / deviation;
    }
  }
  return data;
}

/** Runs the U²-Net model at `modelPath`, which is loaded by the first prediction. */
export function createSegmenter(modelPath: string): Segmenter {
  let session: InferenceSession | undefined;
  return {
    predictMask: async (rgbPixels) => {
      const runtime = await import('onnxruntime-web');
      session ??= await runtime.InferenceSession.create(await readFile(modelPath));
      // The first output fuses the six side outputs that follow it.
      const {
        inputNames: [inputName],
        outputNames: [outputName],
      } = session;
      if (!inputName || !outputName) {
        throw new Error(`the model at ${modelPath} has no input or no output`);
      }
      const input = new runtime.Tensor(createInputData(rgbPixels), [
        1,
        CHANNELS.length,
        SEGMENTER_SIDE_PX,
        SEGMENTER_SIDE_PX,
      ]);
      const mask = (await session.run({ [inputName]: input }, [outputName]))[outputName]?.data;
      if (!(mask instanceof Float32Array) || mask.length !== PIXEL_COUNT) {
        throw new Error(
          `output ${outputName} of ${modelPath} is not ${PIXEL_COUNT} float32 values`,
        );
      }
      return mask;
    },
  };
}
