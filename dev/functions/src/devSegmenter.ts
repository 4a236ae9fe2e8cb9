import type { Segmenter } from '@shelfgrade/backend/src/adapters/segmentation/segmenter';

export function createDevSegmenter(): Segmenter {
  return {};
}
