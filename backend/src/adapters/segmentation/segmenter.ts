export type Segmenter = object;

export function createSegmenter(modelPath: string): Segmenter {
  return { modelPath };
}
