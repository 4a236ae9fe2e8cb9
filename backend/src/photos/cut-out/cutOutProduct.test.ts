import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { createDevSegmenter } from '../../../../dev/functions/src/devSegmenter';
import { composeMainImage } from '../composeImages';
import { cutOutProduct } from './cutOutProduct';

const segmenter = createDevSegmenter();
const BOX = '<rect x="300" y="50" width="400" height="900" fill="#1565C0"/>';

function drawPhoto(shapes, background = '#D9C7A8') {
  return sharp(Buffer.from(`<svg width="1000" height="1000">${shapes}</svg>`))
    .flatten({ background })
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Multiplies the stand-in's probabilities in each row by `getFactor(rowRatio)`. */
function createFaultySegmenter(getFactor) {
  return {
    predictMask: async (pixels) =>
      (await segmenter.predictMask(pixels)).map(
        (value, index, mask) => value * getFactor(index / mask.length),
      ),
  };
}

it('puts the product in the centre of a square that is exactly white around it', async () => {
  const { product, warnings } = await cutOutProduct(segmenter, await drawPhoto(BOX));

  const { info } = await sharp(await composeMainImage(product))
    .trim({ background: 'white', threshold: 0, lineArt: true })
    .toBuffer({ resolveWithObject: true });

  expect(warnings).toEqual([]);
  // JPEG blocks are 8 px wide.
  expect(
    [-info.trimOffsetLeft, -info.trimOffsetTop, info.width, info.height].map(
      (value) => Math.round(value / 40) * 40,
    ),
  ).toEqual([480, 80, 640, 1440]);
});

it.each([
  ['drops a speck', '<circle cx="900" cy="500" r="20"/>', 400],
  ['keeps a second part', '<rect x="750" y="300" width="150" height="300"/>', 600],
])('%s beside the product', async (_, shape, expectedWidth) => {
  const { product } = await cutOutProduct(segmenter, await drawPhoto(BOX + shape));

  expect(product.width).toBeCloseTo(expectedWidth, -2);
});

it("recovers a handle in the product's colour that the model missed", async () => {
  const shapes =
    '<g fill="#1565C0"><rect x="300" y="90" width="400" height="860"/><rect x="480" y="50" width="40" height="40"/></g>';

  const { product } = await cutOutProduct(
    createFaultySegmenter((rowRatio) => Number(rowRatio >= 0.09)),
    await drawPhoto(shapes),
  );

  expect(product.height).toBeGreaterThan(890);
});

it('does not run the model on a white background', async () => {
  const predictMask = vi.fn();

  await cutOutProduct({ predictMask }, await drawPhoto(BOX, 'white'));

  expect(predictMask).not.toHaveBeenCalled();
});

it.each([
  ['uncertainMask', BOX, createFaultySegmenter((rowRatio) => (rowRatio > 0.7 ? 0.5 : 1))],
  ['productCropped', '<rect x="300" y="50" width="400" height="950"/>', segmenter],
  ['lowResolution', '<rect x="300" y="300" width="400" height="400"/>', segmenter],
])('warns of %s', async (expectedWarning, shapes, testSegmenter) => {
  expect((await cutOutProduct(testSegmenter, await drawPhoto(shapes))).warnings).toEqual([
    expectedWarning,
  ]);
});

it.each(['white', 'grey'])('finds no product in a plain %s photo', async (background) => {
  await expect(cutOutProduct(segmenter, await drawPhoto('', background))).rejects.toThrow(
    'photoWithoutProduct',
  );
});
